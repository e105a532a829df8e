import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

const LOOPBACK = '127.0.0.1';

export interface WebServer {
  readonly url: string;
  readonly server: Server;
}

/** Serves a web export to this computer alone. Any route of the app answers with its one page. */
export async function serveWeb(directory: string, port: number): Promise<WebServer> {
  if (!existsSync(path.join(directory, 'index.html'))) {
    throw new Error(`There is no web build in ${directory}. Run "npm run build -- web" first.`);
  }
  // `dev` reads the folder on each request, so a rebuild needs no restart.
  const server = createServer(sirv(directory, { single: true, dev: true, etag: true }));
  try {
    await once(server.listen(port, LOOPBACK), 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${port} is in use. Stop what is using it, or set PORT to another.`);
  }
  return { url: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`, server };
}
