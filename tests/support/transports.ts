import type { Transport } from '@/lib/http/transport';

import type { FakeApi } from '../fakes/fake-provider';

/** Hands each request straight to the fake, with no socket. */
export function directTransport(api: FakeApi): Transport {
  return async ({ method, url, headers, body = '' }) => {
    const lowered = Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]);
    const reply = await api({
      method,
      url: new URL(url),
      headers: Object.fromEntries(lowered),
      body,
    });
    return { headers: {}, ...reply };
  };
}

/** Several fakes, each answering for its own host. */
export function byHost(apis: Record<string, FakeApi>): FakeApi {
  return (request) => apis[request.url.host]?.(request) ?? { status: 404, body: 'No such host' };
}
