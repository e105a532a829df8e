import { expect, test } from 'vitest';

import { HOUR } from '@/lib/calendar/instant';
import { connectionsOf, draftFor, openShop, sourcesOf, todayOf } from '@/tests/support/shop';

import { memoryKeychain } from './keychain';

const fail = () => Promise.reject(new Error('errSecInteractionNotAllowed'));

/** Store 1 is connected, and the keychain's methods can be swapped. */
async function connected() {
  const shop = await openShop();
  const { id } = await shop.connect('1');
  const keychain = memoryKeychain(shop.device.keychainItems);
  const working = { ...keychain };
  return {
    ...shop,
    id,
    keychain,
    app: await shop.device.launch({ keychain }),
    lock: () => Object.assign(keychain, { read: fail, write: fail, remove: fail }),
    unlock: () => Object.assign(keychain, working),
    itemNames: () => [...shop.device.keychainItems.keys()],
  };
}

test('a locked keychain has its own message, keeps the figures, and passes by itself', async () => {
  const { app, device, lock, unlock } = await connected();
  device.now += HOUR;
  lock();
  await app.wake();
  expect(connectionsOf(app)[0].lastError.message).toContain('keychain is locked');
  await expect(app.addConnection('storefront', draftFor('2'))).rejects.toThrow(
    'keychain is locked'
  );
  expect(todayOf(app)).toBe(1000n);
  unlock();
  await app.wake();
  expect(connectionsOf(app).map(({ lastError }) => lastError)).toEqual([null]);
});

test('a deletion that the keychain ignored is reported, and finished on the next wake', async () => {
  const { app, id, keychain, unlock, itemNames } = await connected();
  await app.wake();
  keychain.remove = async () => {};
  await expect(app.deleteConnection(id)).rejects.toMatchObject({ kind: 'keychain' });
  unlock();
  await app.wake();
  expect([sourcesOf(app), itemNames()]).toEqual([[], []]);
});

test('keys that outlived a reinstall go at the first launch', async () => {
  const { device, itemNames } = await connected();
  device.stored.clear();
  await (await device.launch()).wake();
  expect(itemNames()).toEqual([]);
});

test('a source whose key is gone keeps its figures, asks for it, and takes it again', async () => {
  const { app, device, id } = await connected();
  device.keychainItems.clear();
  await app.wake();
  expect([connectionsOf(app)[0].lastError.kind, todayOf(app)]).toEqual(['keyMissing', 1000n]);
  await app.editConnection(id, draftFor('1'));
  expect(connectionsOf(app)[0].lastError).toBeNull();
});

test('a key left in a reused slot is never sent for the slot’s new owner', async () => {
  const { app, device, id, requests } = await connected();
  const leftover = device.keychainItems.get('connection.0');
  await app.deleteConnection(id);
  await app.addConnection('storefront', draftFor('2'));
  device.keychainItems.set('connection.0', leftover);
  requests.length = 0;
  await app.syncAll();
  expect([requests, connectionsOf(app)[0].lastError.kind]).toEqual([[], 'keyMissing']);
});

test('Delete all data empties the keychain, whatever its items hold', async () => {
  const { app, device, itemNames } = await connected();
  device.keychainItems.set('pending', '{"verifier":"a sign-in"}').set('connection.19', 'junk');
  await app.deleteAllData();
  expect([itemNames(), [...device.stored.keys()]]).toEqual([[], ['settings']]);
});
