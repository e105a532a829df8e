import { afterEach, describe, expect, test, vi } from 'vitest';

import { DAY, HOUR } from '@/lib/calendar/instant';
import { json } from '@/tests/fakes/fake-provider';
import { order } from '@/tests/fakes/lemon-squeezy';
import { openShop, todayOf } from '@/tests/support/shop';

import { withoutUnusableRates } from './rate-cache';

const table = (rates) => ({ base: 'USD', rates });
const euros = (at: string) => order(at, 1000, { currency: 'EUR' });
const rates = table({ '2026-12-01': { EUR: '0.5', GBP: '0.75' } });

afterEach(() => vi.useRealTimers());

test('cached rates outlive a newer table that has dropped their days', async () => {
  const orders = { 1: [euros('2026-12-20T09:00Z'), euros('2027-01-06T09:00Z')] };
  const { app, device, connect } = await openShop({ orders, rates });
  await connect('1');
  await app.wake();

  const updated = await device.launch({ bundledRates: table({ '2027-01-05': { EUR: '0.8' } }) });
  await updated.wake();
  expect(updated.overview().totals.last28).toMatchObject({ minor: 3250n, notConverted: [] });
  expect(device.stored.get('rateCache')).not.toContain('GBP');
});

test('of the days too old for any entry, only each currency’s last is kept', () => {
  const cached = {
    '2025-01-01': { EUR: '1' },
    '2025-02-01': { KRW: '2' },
    '2025-03-01': { EUR: '3' },
    '2026-06-01': { EUR: '4', KRW: '5' },
  };
  const kept = Object.keys(withoutUnusableRates(cached, '2026-01-01')).sort();
  expect(kept).toEqual(['2025-02-01', '2025-03-01', '2026-06-01']);
});

test('an own rate replaces the same day’s reverse one, and can be removed', async () => {
  const { app, connect } = await openShop({ orders: { 1: [euros('2027-01-06T09:00Z')] }, rates });
  await connect('1');
  const typed = { from: 'USD', to: 'EUR', rate: '4', date: '2027-01-06' };
  await app.saveOwnRate({ ...typed, from: 'EUR', to: 'USD' });
  await app.saveOwnRate(typed);
  expect(todayOf(app)).toBe(250n);
  await app.removeOwnRate(typed);
  expect(todayOf(app)).toBe(2000n);
});

describe('the rate address', () => {
  async function withAddress(rateAddress = 'https://rates.example/table.json') {
    const orders = { 1: [euros('2027-01-06T09:00Z')] };
    const { app: first, device, connect } = await openShop({ orders, rates });
    await connect('1');
    await first.wake();
    const server = { reply: json(table({ '2027-01-06': { EUR: '0.8' } })), requests: [] };
    const store = device.transport;
    device.transport = async (request) => {
      if (!request.url.includes('rates.example')) return store(request);
      server.requests.push(request);
      return { headers: {}, ...server.reply };
    };
    return { app: await device.launch({ rateAddress }), device, server };
  }

  test('is asked for its whole table, and its rates then work offline', async () => {
    const { app, device, server } = await withAddress();
    await app.wake();
    expect(server.requests.map(({ url, headers }) => [url, Object.keys(headers)])).toEqual([
      ['https://rates.example/table.json', ['Accept']],
    ]);
    device.isOnline = false;
    expect(todayOf(await device.launch())).toBe(1250n);
  });

  test('is asked again after six hours, or on demand', async () => {
    const { app, device, server } = await withAddress();
    const counts = [];
    for (const hours of [0, 5, 2]) {
      device.now += hours * HOUR;
      await app.wake();
      counts.push(server.requests.length);
    }
    await app.fetchRates();
    expect([...counts, server.requests.length]).toEqual([1, 1, 2, 3]);
  });

  test('is still asked on demand after the clock was turned back', async () => {
    const { app, server } = await withAddress();
    await app.fetchRates();
    vi.setSystemTime(Date.now() - DAY);
    await app.fetchRates();
    expect(server.requests).toHaveLength(2);
  });

  test('must be HTTPS', async () => {
    const { app, server } = await withAddress('http://rates.example/table.json');
    await expect(app.fetchRates()).rejects.toThrow('not an HTTPS address');
    expect(server.requests).toEqual([]);
  });

  test('is not asked offline, and asking on demand says so', async () => {
    const { app, device, server } = await withAddress();
    device.isOnline = false;
    await app.wake();
    await expect(app.fetchRates()).rejects.toMatchObject({ kind: 'offline' });
    expect(server.requests).toEqual([]);
  });

  test.each([
    [json({ base: 'EUR', rates: { '2027-01-06': { EUR: '1' } } }), 'against EUR, not USD'],
    [json(table({ '2027-01-06': { EUR: '0' } })), 'rates.2027-01-06.EUR'],
    [json(table({ '2027-01-06': { EUR: 0.8 } })), 'rates.2027-01-06.EUR'],
    [json(table({ '06/01/2027': { EUR: '0.8' } })), 'rates.06/01/2027'],
    [{ status: 200, body: '<html>' }, 'not JSON'],
    [json({}, 404), 'HTTP 404'],
  ])('changes no figure when its answer is bad: %#', async (reply, words) => {
    const { app, server } = await withAddress();
    server.reply = reply;
    await app.wake();
    await expect(app.fetchRates()).rejects.toThrow(words);
    expect(todayOf(app)).toBe(2000n);
  });
});
