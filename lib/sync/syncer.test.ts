import { setImmediate as untilIdle } from 'node:timers/promises';

import { afterEach, expect, test, vi } from 'vitest';

import { DAY, MINUTE } from '@/lib/calendar/instant';
import { order } from '@/tests/fakes/lemon-squeezy';
import { connectionsOf, draftFor, openShop, sourcesOf, todayOf } from '@/tests/support/shop';

import { syncKey } from './syncer';

/** Both stores are connected for $12 today, and have since sold $30 and $4 more. */
async function withNewSales() {
  const shop = await openShop();
  const [first, second] = [await shop.connect('1'), await shop.connect('2')];
  shop.stores[0].orders.push(order('2027-01-06T11:00Z', 3000));
  shop.stores[1].orders.push(order('2027-01-06T11:00Z', 400));
  shop.requests.length = 0;
  const syncedStores = () =>
    shop.requests.flatMap(({ url }) => /stores\/(\d)/.exec(url)?.[1] ?? []);
  return { ...shop, first, second, syncedStores };
}

afterEach(() => vi.useRealTimers());

test('the 15-minute rule holds for each connection by itself', async () => {
  const { app, device, second, syncedStores } = await withNewSales();
  device.now += 10 * MINUTE;
  await app.wake();
  await app.syncOne(second.id);
  device.now += 6 * MINUTE;
  await app.wake();
  expect(syncedStores()).toEqual(['2', '1']);
});

test('a connection never syncs twice at once, and a slow one holds no other back', async () => {
  const { app, device, first, second, hold, syncedStores } = await withNewSales();
  const release = hold('1');
  const syncs = [app.syncAll(), app.syncOne(first.id), app.syncAll()];
  await untilIdle();
  const progress = [first, second].map(({ id }) => {
    return app.core.queries.isFetching({ queryKey: syncKey(id) });
  });
  expect([progress, todayOf(await device.launch())]).toEqual([[1, 0], 1600n]);
  syncs.push(app.syncOne(first.id));
  await untilIdle();
  release();
  await Promise.all(syncs);
  expect([syncedStores(), todayOf(app)]).toEqual([['1', '2'], 4600n]);
});

test.each([
  ['deleted', (app, id) => app.deleteConnection(id), []],
  ['erased with all data', (app) => app.deleteAllData(), []],
  ['disabled', (app, id) => app.setEnabled(id, false), [1000]],
  ['pointed at another store', (app, id) => app.editConnection(id, draftFor('2')), [200, 400]],
])('a result is dropped when its connection was %s meanwhile', async (_, change, amounts) => {
  const { app, device, first, second, hold, requests } = await withNewSales();
  await app.deleteConnection(second.id);
  const release = hold('1');
  const sync = app.syncAll();
  await untilIdle();
  await change(app, first.id);
  await sync;
  expect(requests[0].signal.aborted).toBe(true);
  release();
  await untilIdle();
  const sources = sourcesOf(await device.launch());
  const entries = sources.flatMap(({ history }) => history.entries);
  expect(entries.map(({ amountMinor }) => amountMinor)).toEqual(amounts);
  expect(sources.filter(({ connection }) => connection.lastError)).toEqual([]);
});

test('a disabled connection is skipped, and offline nothing is tried', async () => {
  const { app, device, first, syncedStores } = await withNewSales();
  await app.setEnabled(first.id, false);
  expect(await app.syncAll()).toBe('done');
  device.isOnline = false;
  expect(await app.syncAll()).toBe('offline');
  expect([syncedStores(), todayOf(app)]).toEqual([['2'], 600n]);
});

test('losing the network halfway is no error of the source', async () => {
  const { app, device } = await withNewSales();
  device.transport = async () => {
    device.isOnline = false;
    return 'unreachable';
  };
  await app.syncAll();
  expect(connectionsOf(app).map(({ lastError }) => lastError)).toEqual([null, null]);
});

test('a long Retry-After holds back automatic syncs, across a launch, until it is over', async () => {
  const { app, device } = await withNewSales();
  const working = device.transport;
  device.transport = async () => ({ status: 429, headers: { 'retry-after': '3600' }, body: '' });
  await app.syncAll();
  device.transport = working;
  const next = await device.launch();
  const figures = [];
  for (const minutes of [59, 1]) {
    device.now += minutes * MINUTE;
    await next.wake();
    figures.push(todayOf(next));
  }
  expect(figures).toEqual([1200n, 4600n]);
});

test('syncs go on after the device’s clock was turned back', async () => {
  const { app, stores } = await withNewSales();
  await app.syncAll();
  vi.setSystemTime(Date.now() - DAY);
  stores[0].orders.push(order('2027-01-06T11:30Z', 1));
  await app.syncAll();
  expect(todayOf(app)).toBe(4601n);
});
