import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { confirmed } from '@/lib/billing/premium-state';
import { DAY, HOUR, MINUTE, SECOND } from '@/lib/calendar/instant';
import { memoryDisk } from '@/lib/storage/disk';
import { order } from '@/tests/fakes/lemon-squeezy';
import { openShop } from '@/tests/support/shop';

import { followChanges } from './follow-changes';
import { createPublisher } from './publisher';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const pass = (milliseconds = 2 * SECOND) => vi.advanceTimersByTimeAsync(milliseconds);
const refuse = () => Promise.reject(new Error('Refused'));

const setPremium = (app, isActive) =>
  app.core.repository.exclusively((it) => it.put('premium', confirmed({ isActive, checkedAt: 1 })));

/** A running app with one store and premium, whose first snapshot has been published. */
async function start() {
  const shop = await openShop();
  const { device } = shop;
  const sent = [];
  const deliver = vi.fn(async (widgets, watch) => void sent.push({ widgets, watch }));
  function attach(app) {
    const publisher = createPublisher(app, deliver, () => 'en-US');
    return { app, publisher, follower: followChanges(app.core, publisher) };
  }
  let running = attach(shop.app);
  await shop.connect('1');
  await setPremium(shop.app, true);
  await pass();
  return {
    ...shop,
    ...running,
    sent,
    deliver,
    last: () => sent.at(-1).widgets,
    /** A new process that listens before it reads, as at a real launch. Its disk may have faults. */
    async relaunch(faults = {}) {
      running.follower.stop();
      const disk = { ...memoryDisk(device.stored), ...faults };
      // The test device reads as it launches, so that first read is refused.
      let read = refuse;
      const app = await device.launch({ disk: { ...disk, read: (key) => read(key) } });
      read = disk.read;
      running = attach(app);
      await app.reload();
      await pass();
      return running;
    },
  };
}

function expectRising(sent) {
  sent.slice(1).forEach(({ watch }, index) => {
    const before = sent[index].watch;
    expect(
      watch.installedAt - before.installedAt || watch.counter - before.counter
    ).toBeGreaterThan(0);
  });
}

describe('when it publishes', () => {
  it('follows each change of sources, figures, currency, rates, zone and premium', async () => {
    const { app, device, stores, connect, follower, sent, last } = await start();
    const today = async () => (await pass(), last().frames[0].today.full);
    expect(await today()).toBe('$10.00');

    const second = await connect('2');
    expect(await today()).toBe('$12.00');
    stores[0].orders.push(order('2027-01-06T11:30Z', 500));
    await app.syncAll();
    expect(await today()).toBe('$17.00');
    await app.deleteConnection(second.id);
    expect(await today()).toBe('$15.00');
    await app.setDisplayCurrency('EUR');
    expect(await today()).toBe('€0.00');
    expect(last().frames[0].today.isIncomplete).toBe(true);
    await app.saveOwnRate({ from: 'USD', to: 'EUR', rate: '2', date: '2027-01-01' });
    expect(await today()).toBe('€30.00');
    device.timeZone = 'Pacific/Auckland';
    follower.soon();
    expect(await today()).toBe('€10.00');

    await setPremium(app, false);
    await pass();
    expect(last().premium).toBe(false);
    expect(sent.at(-1).watch).toMatchObject({ state: 'locked', frames: [], todayMinor: null });
    expectRising(sent);
  });

  it('merges a sync of several sources into one', async () => {
    const { app, stores, connect, hold, sent, last } = await start();
    await connect('2');
    await pass();
    sent.length = 0;
    stores.forEach(({ orders }) => orders.push(order('2027-01-06T11:30Z', 100)));
    const release = hold('2');
    const syncing = app.syncAll();
    await pass(5 * SECOND);
    release();
    await syncing;
    await pass();
    expect([sent.length, last().todayMinor]).toEqual([1, 1400]);
  });

  it('waits no longer than ten seconds for a slow source', async () => {
    const { app, stores, connect, hold, last } = await start();
    await connect('2');
    await pass();
    stores[0].orders.push(order('2027-01-06T11:30Z', 100));
    hold('2');
    void app.syncAll();
    await pass(11 * SECOND);
    expect(last().todayMinor).toBe(1300);
  });

  it('tries a failed publish again, also after a relaunch', async () => {
    const { app, deliver, connect, last, relaunch } = await start();
    deliver.mockImplementationOnce(refuse).mockImplementationOnce(refuse);
    await connect('2');
    await pass(10 * SECOND);
    expect(last().todayMinor).toBe(1000);
    await pass(30 * SECOND);
    expect(last().todayMinor).toBe(1200);

    deliver.mockImplementationOnce(refuse);
    await setPremium(app, false);
    await pass();
    await relaunch();
    expect(last().premium).toBe(false);
  });
});

describe('reloads', () => {
  it('spends none on an unchanged picture, also across a relaunch', async () => {
    const { app, device, sent, relaunch } = await start();
    device.now += HOUR;
    await app.setDisplayCurrency('USD');
    await pass();
    await relaunch();
    expect(sent).toHaveLength(1);
  });

  it('spends at most 48 a day on the sync time, which never runs ahead', async () => {
    const { app, device, sent, last } = await start();
    for (const end = device.now + DAY; device.now < end;) {
      device.now += 15 * MINUTE;
      await app.syncAll();
      await pass();
      expect(device.now - last().updatedAt).toBeGreaterThanOrEqual(0);
      expect(device.now - last().updatedAt).toBeLessThan(30 * MINUTE);
    }
    expect(sent.length - 1).toBeLessThanOrEqual(48);
  });

  it('gives the exact time when asked for it', async () => {
    const { app, device, follower, last } = await start();
    device.now += 5 * MINUTE;
    await app.syncAll();
    await pass();
    expect(last().frames[0].age).toBe('12:00');
    await follower.now({ exactAge: true });
    expect(last().frames[0].age).toBe('12:05');
  });
});

describe('Delete all data', () => {
  it('erases both copies at once, and they stay so until there is a source', async () => {
    const { app, device, sent, last, relaunch } = await start();
    await app.deleteAllData();
    await pass(0);
    expect(sent.at(-1)).toMatchObject({ widgets: { state: 'erased' }, watch: { state: 'erased' } });
    expect(JSON.stringify([sent.at(-1), ...device.stored])).not.toContain('$');

    const next = await relaunch();
    expect(sent).toHaveLength(2);
    await next.app.addSamples();
    await pass();
    await next.app.removeSamples();
    await pass();
    expect(last().state).toBe('noSources');
    expect(new Set(sent.map(({ watch }) => watch.installedAt)).size).toBe(1);
    expectRising(sent);
  });

  it('is published by the next launch where the app was killed midway', async () => {
    const { device, follower, last, relaunch } = await start();
    follower.stop();
    const dying = await device.launch({ disk: { ...memoryDisk(device.stored), remove: refuse } });
    await expect(dying.deleteAllData()).rejects.toThrow();
    expect(last().state).toBe('ready');
    await relaunch();
    expect(last().state).toBe('erased');
  });
});

describe('storage that fails', () => {
  it('publishes nothing while it is locked, and carries on once it opens', async () => {
    const { device, sent, stores, last, relaunch } = await start();
    let isLocked = true;
    const { read } = memoryDisk(device.stored);
    const { app } = await relaunch({ read: (key) => (isLocked ? refuse() : read(key)) });
    expect(sent).toHaveLength(1);

    isLocked = false;
    device.now += HOUR;
    stores[0].orders.push(order('2027-01-06T12:30Z', 500));
    await app.wake();
    await pass();
    expect(last()).toMatchObject({ todayMinor: 1500, installedAt: sent[0].watch.installedAt });
  });

  it('keeps the order rising while it is full, and when the clock is turned back', async () => {
    const { app, device, sent, relaunch } = await start();
    device.now -= HOUR;
    await app.setDisplayCurrency('EUR');
    await pass();
    device.now += DAY;
    for (let launch = 0; launch < 2; launch += 1) {
      device.now += DAY;
      await relaunch({ write: refuse });
    }
    expect(sent).toHaveLength(4);
    expectRising(sent);
  });

  it('replaces an unreadable order with a later one, but only once that is saved', async () => {
    const { device, sent, relaunch } = await start();
    device.stored.set('publishing', '{"format":1,"da');
    device.now += MINUTE;
    await relaunch({ write: refuse });
    expect(sent).toHaveLength(1);
    await relaunch();
    expect(sent).toHaveLength(2);
    expectRising(sent);
  });

  it('leaves alone the order of a newer app', async () => {
    const { device, relaunch } = await start();
    device.stored.set('publishing', '{"format":99}');
    const { publisher } = await relaunch();
    await expect(publisher.publish()).rejects.toThrow('newer version');
    expect(device.stored.get('publishing')).toBe('{"format":99}');
  });
});
