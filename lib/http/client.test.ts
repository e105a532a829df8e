import * as v from 'valibot';
import { expect, it, vi } from 'vitest';

import { createHttpClient } from './client';
import type { Transport } from './transport';

function clientWith(signal = new AbortController().signal) {
  const transport = vi.fn<Transport>(async () => ({ status: 200, headers: {}, body: '\uFEFF1' }));
  const clock = { now: () => 0, timeZone: () => 'UTC', sleep: async () => undefined };
  const service = { name: 'Shop', hosts: ['api.shop.test'] };
  return { transport, http: createHttpClient(service, { transport, clock }, signal) };
}

it.each([
  'http://api.shop.test/orders',
  'https://other.test/orders',
  'https://api.shop.test.other.test/orders',
  'https://api.shop.test@other.test/orders',
  'https://api.shop.test:8443/orders',
])('sends nothing to %s', async (url) => {
  const { http, transport } = clientWith();
  await expect(http.json({ url }, v.unknown())).rejects.toThrow('is not an HTTPS address of Shop');
  expect(transport).not.toHaveBeenCalled();
});

it('encodes the query, and reads a reply that starts with a byte order mark', async () => {
  const { http, transport } = clientWith();
  const request = { url: 'https://api.shop.test/orders', query: { 'ids[]': 'a&b=c' } };
  expect(await http.json(request, v.number())).toBe(1);
  expect(transport.mock.calls[0]?.[0].url).toBe('https://api.shop.test/orders?ids%5B%5D=a%26b%3Dc');
});

it('sends nothing once cancelled', async () => {
  const { http, transport } = clientWith(AbortSignal.abort());
  await expect(http.json({ url: 'https://api.shop.test/' }, v.unknown())).rejects.toThrow('cancel');
  expect(transport).not.toHaveBeenCalled();
});
