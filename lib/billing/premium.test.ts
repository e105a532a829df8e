import { expect, test, vi } from 'vitest';

import { DAY } from '@/lib/calendar/instant';
import { sleep } from '@/lib/clock/clock';
import { memoryDisk } from '@/lib/storage/disk';
import { createDevice } from '@/tests/support/device';

import { createLocalBilling } from './local-billing';
import { buyPremium, checkPremium, restorePremium } from './premium';
import { createStoreBilling } from './store-billing';

async function setUp() {
  const device = createDevice({ transport: async () => 'unreachable' });
  const clock = { now: () => device.now, timeZone: () => 'UTC', sleep };
  const billing = createLocalBilling(clock);
  const launch = (more = {}) => device.launch({ clock, ...more });
  /** Whether the app is premium after a fresh launch has asked the store. */
  async function isPremiumAfterLaunch(store = billing) {
    const { core } = await launch();
    await checkPremium(core, store);
    return core.repository.current().premium.isActive;
  }
  return { device, clock, billing, launch, isPremiumAfterLaunch };
}

async function withPurchase() {
  const world = await setUp();
  await buyPremium((await world.launch()).core, world.billing);
  return world;
}

test.each(['cancelled', 'failed', 'pending', 'unreachable'])(
  'a purchase that ends as %s changes nothing',
  async (outcome) => {
    const { device, billing, launch } = await setUp();
    const { core } = await launch();
    billing.force(outcome);
    expect(await buyPremium(core, billing)).toBe(outcome);
    expect(core.repository.current().premium.isActive).toBe(false);
    expect(device.stored.size).toBe(0);
  }
);

test('with the store unreachable, premium lasts 7 days and not a millisecond more', async () => {
  const { device, billing, isPremiumAfterLaunch } = await withPurchase();
  billing.force('unreachable');
  device.now += 7 * DAY;
  expect(await isPremiumAfterLaunch()).toBe(true);
  device.now += 1;
  expect(await isPremiumAfterLaunch()).toBe(false);
  billing.force('purchased');
  expect(await isPremiumAfterLaunch()).toBe(true);
});

test('each answer from the store starts the 7 days again', async () => {
  const { device, billing, isPremiumAfterLaunch } = await withPurchase();
  device.now += 6 * DAY;
  await isPremiumAfterLaunch();
  billing.force('unreachable');
  device.now += 6 * DAY;
  expect(await isPremiumAfterLaunch()).toBe(true);
});

test('turning the clock back neither extends the 7 days nor brings them back', async () => {
  const { device, billing, isPremiumAfterLaunch } = await withPurchase();
  billing.force('unreachable');
  const seen = [];
  for (const days of [6, -30, 0.5, 1, -5]) {
    device.now += days * DAY;
    seen.push(await isPremiumAfterLaunch());
  }
  expect(seen).toEqual([true, true, true, false, false]);
});

test('a refund ends premium at the next check', async () => {
  const { billing, isPremiumAfterLaunch } = await withPurchase();
  billing.setOwned(false);
  expect(await isPremiumAfterLaunch()).toBe(false);
});

test('a failed query, a missing module and a silent store never mean "not owned"', async () => {
  const { clock, billing, launch, isPremiumAfterLaunch } = await withPurchase();
  const failing = {
    isOwned: () => Promise.reject(new Error()),
    restore: () => Promise.reject(new Error()),
  };
  for (const store of [
    createStoreBilling(failing, 'premium', clock),
    createStoreBilling(null, 'premium', clock),
  ]) {
    expect(await isPremiumAfterLaunch(store)).toBe(true);
    expect(await restorePremium((await launch()).core, store)).toBe('unreachable');
  }

  vi.useFakeTimers();
  const checked = isPremiumAfterLaunch({ ...billing, getEntitlement: () => new Promise(() => {}) });
  await vi.runAllTimersAsync();
  vi.useRealTimers();
  expect(await checked).toBe(true);
});

test('a slow "not owned" from before a purchase does not undo it', async () => {
  const { billing, launch } = await setUp();
  const { core } = await launch();
  let answer;
  const slow = { ...billing, getEntitlement: () => new Promise((resolve) => (answer = resolve)) };
  const checking = checkPremium(core, slow);
  await buyPremium(core, billing);
  answer({ isActive: false, checkedAt: 0 });
  await checking;
  expect(core.repository.current().premium.isActive).toBe(true);
});

test('Delete all data keeps the purchase, even with the store unreachable', async () => {
  const { billing, launch, isPremiumAfterLaunch } = await withPurchase();
  billing.force('unreachable');
  await (await launch()).deleteAllData();
  expect(await isPremiumAfterLaunch()).toBe(true);
});

test('a purchase unlocks even with storage full', async () => {
  const { billing, launch } = await setUp();
  const { core } = await launch({
    disk: { ...memoryDisk(), write: () => Promise.reject(new Error()) },
  });
  await buyPremium(core, billing);
  expect(core.repository.current().premium.isActive).toBe(true);
});
