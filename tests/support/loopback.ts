import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { sendWithAxios } from '@/lib/http/axios-transport';
import type { Transport } from '@/lib/http/transport';

import type { FakeApi } from '../fakes/fake-provider';

export interface Loopback {
  origin: string;
  /** The app's real transport, with scheme and host replaced as the probe's `--origin` does. */
  transport: Transport;
  close(): Promise<void>;
}

export async function listenOnLoopback(listener: RequestListener): Promise<Loopback> {
  const server = createServer(listener);
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    origin,
    transport: (request) =>
      sendWithAxios({ ...request, url: request.url.replace(/^https:\/\/[^/]+/, origin) }, 'node'),
    close() {
      server.closeAllConnections();
      return new Promise((resolve) => server.close(() => resolve()));
    },
  };
}

export function serveOnLoopback(api: FakeApi): Promise<Loopback> {
  return listenOnLoopback(async (request, response) => {
    const reply = await api({
      method: request.method ?? 'GET',
      url: new URL(request.url ?? '/', `http://${request.headers.host}`),
      headers: request.headers as Record<string, string>,
      body: await text(request),
    });
    response.writeHead(reply.status, reply.headers).end(reply.body);
  });
}
