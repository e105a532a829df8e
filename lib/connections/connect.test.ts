import { describe, expect, test } from 'vitest';

import { order } from '@/tests/fakes/lemon-squeezy';
import { fakeTossPayments, sale } from '@/tests/fakes/toss-payments';
import { connectionsOf, draftFor, keyOf, openShop, sourcesOf, todayOf } from '@/tests/support/shop';
import { directTransport } from '@/tests/support/transports';

const stores = (count: number) =>
  Object.fromEntries(Array.from({ length: count }, (_, index) => [index + 1, []]));

describe('adding', () => {
  test('saves the figures to storage, and the key to the keychain alone', async () => {
    const { app, device } = await openShop();
    await app.addConnection('storefront', {
      secret: ` ${keyOf('1')}\n`,
      accountRef: '#1',
      label: '',
    });
    expect(todayOf(await device.launch())).toBe(1000n);
    expect([...device.keychainItems.keys()]).toEqual(['connection.0']);
    expect(JSON.parse(device.keychainItems.get('connection.0')).value).toBe(keyOf('1'));
    expect([...device.stored.values()].join()).not.toContain(keyOf('1'));
  });

  test('saves nothing with a wrong key, offline, or once cancelled', async () => {
    const { app, device } = await openShop();
    const add = (draft, signal?) => app.addConnection('storefront', draft, signal);
    const wrong = { ...draftFor('1'), secret: 'wrong-key' };
    await expect(add(wrong)).rejects.toThrow('Credentials rejected. Unauthenticated.');
    await expect(add(draftFor('1'), AbortSignal.abort())).rejects.toThrow(/cancelled/i);
    device.isOnline = false;
    await expect(add(draftFor('1'))).rejects.toThrow('You are offline');
    expect([...device.stored.keys(), ...device.keychainItems.keys()]).toEqual(['settings']);
  });

  test('refuses the same account, or the same key, beside its field', async () => {
    const { app, connect } = await openShop();
    await connect('1', 'Icons');
    await expect(
      app.addConnection('storefront', { ...draftFor('2'), accountRef: '#01' })
    ).rejects.toMatchObject({ field: 'accountRef', message: expect.stringContaining('“Icons”') });
    await expect(
      app.addConnection('storefront', { ...draftFor('1'), accountRef: '2' })
    ).rejects.toMatchObject({ field: 'secret', message: expect.stringContaining('This key') });
  });

  test('twice at once, as a double tap does, saves one', async () => {
    const { app, connect } = await openShop();
    const results = await Promise.allSettled([connect('1'), connect('1')]);
    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
    expect(todayOf(app)).toBe(1000n);
  });

  test('refuses the 21st, even when it races the 20th, until one is deleted', async () => {
    const { app, connect } = await openShop({ orders: stores(21) });
    const results = await Promise.allSettled(Object.keys(stores(21)).map((id) => connect(id)));
    expect(results.flatMap(({ reason }) => reason?.message ?? [])).toEqual([
      'You have 20 sources, which is the limit. Delete one to add another.',
    ]);
    await app.deleteConnection(connectionsOf(app)[3].id);
    await connect('21');
    expect(sourcesOf(app)).toHaveLength(20);
  });

  test('a second unlabelled store gives it the store’s name', async () => {
    const { connect } = await openShop();
    expect([(await connect('1')).label, (await connect('2')).label]).toEqual(['', 'Store 2']);
  });

  test('two keys of a merchant with no sales yet does not count its first sale twice', async () => {
    const { app, device } = await openShop();
    const payments = [];
    const keys = ['live_sk_first0123456789', 'live_gsk_second0123456789'];
    device.transport = directTransport(fakeTossPayments(keys.map((key) => ({ key, payments }))));
    await app.setDisplayCurrency('KRW');
    for (const secret of keys) {
      await app.addConnection('krGateway', { secret, accountRef: '', label: '' });
    }
    payments.push(sale('2027-01-06T09:00Z', 15_000));
    await app.syncAll();
    expect(todayOf(app)).toBe(15_000n);
    expect(connectionsOf(app)[1].lastError.message).toContain('already connected');
  });
});

describe('editing', () => {
  async function withOldHistory() {
    const shop = await openShop({ now: '2027-01-06T12:00Z' });
    const { id } = await shop.connect('1');
    shop.device.now = Date.parse('2027-03-01T12:00Z');
    const amounts = () => sourcesOf(shop.app)[0].history.entries.map((it) => it.amountMinor);
    return { ...shop, id, amounts };
  }

  test('only the label needs no network', async () => {
    const { app, device, id } = await withOldHistory();
    device.isOnline = false;
    await app.editConnection(id, { secret: '', accountRef: '1', label: ' Icons ' });
    expect(connectionsOf(await device.launch())[0].label).toBe('Icons');
  });

  test('to a new key keeps the history, and drops the old key', async () => {
    const {
      app,
      device,
      stores: [store],
      id,
      amounts,
    } = await withOldHistory();
    store.key = 'the-new-key';
    await app.editConnection(id, { ...draftFor('1'), secret: store.key });
    expect(amounts()).toEqual([1000]);
    expect([...device.keychainItems.values()].map((it) => JSON.parse(it).value)).toEqual([
      store.key,
    ]);
  });

  test('to another account starts a new history', async () => {
    const shop = await withOldHistory();
    shop.stores[1].orders.push(order('2027-03-01T09:00Z', 7));
    await shop.app.editConnection(shop.id, draftFor('2'));
    expect(shop.amounts()).toEqual([7]);
  });
});

describe('test money', () => {
  const orders = {
    1: [order('2027-01-06T09:00Z', 1000)],
    2: [order('2027-01-06T09:00Z', 77, { test_mode: true })],
  };

  test('is labelled alone, and stays out beside a live source, even a disabled one', async () => {
    const { app, connect } = await openShop({ orders });
    await connect('2');
    expect([app.overview().mode, todayOf(app)]).toEqual(['test', 77n]);
    const live = await connect('1');
    expect([app.overview().mode, todayOf(app)]).toEqual(['live', 1000n]);
    await app.setEnabled(live.id, false);
    expect(app.overview().totals.today).toMatchObject({ isKnown: false, minor: 0n });
  });
});
