import { describe, expect, test } from 'vitest';

import { HOUR } from '@/lib/calendar/instant';
import { order } from '@/tests/fakes/lemon-squeezy';
import { connectionsOf, draftFor, openShop, sourcesOf, todayOf } from '@/tests/support/shop';

import { memoryDisk } from './disk';

const OWN_RATE = { from: 'EUR', to: 'USD', rate: '1.1', date: '2027-01-01' };

const fail = () => Promise.reject(new Error('SQLITE_FULL'));
const damagedIn = (app) => app.core.repository.current().damaged;

/** Stores 1 and 2 are connected, for $10 and $2 today. Store 3 is not. */
async function connected() {
  const orders = { 1: [order('2027-01-06T09:00Z', 1000)], 2: [order('2027-01-06T09:00Z', 200)] };
  const shop = await openShop({ orders: { ...orders, 3: [] } });
  await shop.connect('1');
  await shop.connect('2');
  return { ...shop, disk: memoryDisk(shop.device.stored) };
}

describe.each([
  ['cut off', 'unreadable', (text) => text.slice(0, 99)],
  ['empty', 'unreadable', () => ''],
  ['without a version', 'unreadable', (text) => text.replace('"format":1,', '')],
  ['in an unknown currency', 'unreadable', (text) => text.replaceAll('USD', 'ZZZ')],
  ['with a broken amount', 'unreadable', (text) => text.replace('[1000]', '[10.5]')],
  ['with uneven columns', 'unreadable', (text) => text.replace('[1000]', '[1000,1]')],
  [
    'dated beyond any calendar',
    'unreadable',
    (text) => text.replace(/quarterHour(.+?)\[/, 'day$1[9'),
  ],
  ['from a newer app', 'newer', (text) => text.replace('"format":1', '"format":2')],
])('a record that is %s', (_, damage, spoil) => {
  async function spoiled() {
    const { device } = await connected();
    const text = spoil(device.stored.get('source.0'));
    device.stored.set('source.0', text);
    return { app: await device.launch(), device, text };
  }

  test('takes no other with it, and is kept with its key through all other work', async () => {
    const { app, device, text } = await spoiled();
    device.now += HOUR;
    await app.wake();
    await app.addConnection('storefront', draftFor('3'));
    expect(damagedIn(app)).toEqual([{ key: 'source.0', damage }]);
    expect([todayOf(app), app.overview().unreadable]).toEqual([200n, 1]);
    expect(device.stored.get('source.0')).toBe(text);
    expect(device.keychainItems.has('connection.0')).toBe(true);
  });

  test('goes, with its key, when the user says so', async () => {
    const { app, device } = await spoiled();
    await app.discardDamaged('source.0');
    await app.discardDamaged('source.1');
    expect([...device.stored.keys()]).toEqual(['settings', 'source.1']);
    expect([...device.keychainItems.keys()]).toEqual(['connection.1']);
  });
});

test('an unreadable document is not saved over until it is discarded', async () => {
  const { device } = await connected();
  device.stored.set('ownRates', '[');
  const app = await device.launch();
  await expect(app.saveOwnRate(OWN_RATE)).rejects.toThrow('unreadable data');
  expect(device.stored.get('ownRates')).toBe('[');
  await app.discardDamaged('ownRates');
  await app.saveOwnRate(OWN_RATE);
  expect((await device.launch()).core.repository.current().ownRates).toEqual([OWN_RATE]);
});

test('storage that was unreadable only at launch is read again on the next wake', async () => {
  const { device, disk } = await connected();
  const locked = { ...disk, read: fail };
  const app = await device.launch({ disk: locked });
  await app.wake();
  expect(device.keychainItems.size).toBe(2);
  locked.read = disk.read;
  await app.wake();
  expect([damagedIn(app), todayOf(app)]).toEqual([[], 1200n]);
});

test('what would not read back is never written', async () => {
  const { app, device } = await connected();
  await app.saveOwnRate(OWN_RATE);
  const before = new Map(device.stored);
  const [source] = sourcesOf(app);
  const broken = { ...source, connection: { ...source.connection, lastSyncAt: NaN } };
  const putBroken = app.core.repository.exclusively((writer) => writer.putSource(broken));
  await expect(putBroken).rejects.toThrow('not valid');
  await expect(app.saveOwnRate({ ...OWN_RATE, rate: '0' })).rejects.toThrow('not valid');
  expect(device.stored).toEqual(before);
});

describe('with storage full', () => {
  test('a sync says so and keeps the saved figures, and an add saves nothing', async () => {
    const { device, disk, stores } = await connected();
    const app = await device.launch({ disk: { ...disk, write: fail } });
    stores[0].orders.push(order('2027-01-06T11:00Z', 1));
    await app.syncAll();
    expect([connectionsOf(app)[0].lastError.kind, todayOf(app)]).toEqual(['storage', 1200n]);
    await expect(app.addConnection('storefront', draftFor('3'))).rejects.toThrow('may be full');
    expect(device.keychainItems.size).toBe(2);
  });

  test('Delete all data still works', async () => {
    const { device, disk } = await connected();
    await (await device.launch({ disk: { ...disk, write: fail } })).deleteAllData();
    expect([...device.stored.keys(), ...device.keychainItems.keys()]).toEqual(['settings']);
  });
});

test('where Delete all data can change nothing, the sources stay whole', async () => {
  const { device, disk } = await connected();
  const app = await device.launch({ disk: { ...disk, write: fail, remove: fail } });
  await expect(app.deleteAllData()).rejects.toMatchObject({ kind: 'storage' });
  expect([todayOf(app), device.keychainItems.size]).toEqual([1200n, 2]);
});

test('a source added after an unfinished Delete all data outlives the next launch', async () => {
  const { device, disk } = await connected();
  const failing = { ...disk, remove: fail };
  const app = await device.launch({ disk: failing });
  await expect(app.deleteAllData()).rejects.toMatchObject({ kind: 'storage' });
  failing.remove = disk.remove;
  await app.addConnection('storefront', draftFor('3'));
  expect(connectionsOf(await device.launch()).map(({ account }) => account.ref)).toEqual(['3']);
});

test('a change by another browser tab is picked up', async () => {
  const { app: other, device, disk } = await connected();
  const listeners = [];
  const app = await device.launch({
    disk: { ...disk, onOutsideChange: (it) => listeners.push(it) },
  });
  await other.deleteConnection(connectionsOf(other)[0].id);
  listeners.forEach((listener) => listener());
  await expect.poll(() => todayOf(app)).toBe(200n);
});
