import { expect, test } from 'vitest';

import { DAY, HOUR } from '@/lib/calendar/instant';
import { BUNDLED_RATES } from '@/lib/rates/bundled-rates';
import { SOURCE_TYPES } from '@/lib/sources/kit/adapter';
import { memoryDisk } from '@/lib/storage/disk';
import { splitByDay } from '@/lib/totals/breakdown';
import { isComplete } from '@/lib/totals/figure';
import { trendsFor } from '@/lib/totals/trends';
import { connectionsOf, draftFor, openShop, sourcesOf, todayOf } from '@/tests/support/shop';

const NEWEST_RATES = Object.values(BUNDLED_RATES.rates).at(-1);

async function withSamples(now?: string, timeZone?: string) {
  const rates = { base: BUNDLED_RATES.base, rates: { '2026-01-01': NEWEST_RATES } };
  const shop = await openShop({ now, timeZone, rates });
  await shop.app.addSamples();
  return shop;
}

function byDay(app) {
  const { earners, view } = app.overview();
  return splitByDay(earners, view).map(({ figure }) => figure.minor);
}

test.each([
  ['2027-01-06T12:00Z', 'UTC'],
  ['2027-01-30T15:00:01Z', 'Asia/Seoul'],
  ['2027-03-15T06:59Z', 'America/Los_Angeles'],
  ['2027-03-31T09:00Z', 'Pacific/Kiritimati'],
])('samples fill every figure believably at %s in %s', async (now, timeZone) => {
  const { app, device, requests } = await withSamples(now, timeZone);
  const { mode, totals, earners, view } = app.overview();
  const { month, last28, week } = trendsFor(earners, totals, view);
  expect(mode).toBe('sample');
  expect(connectionsOf(app).map(({ type }) => type)).toEqual(SOURCE_TYPES);
  expect([totals.today, totals.month, totals.last28].every(isComplete)).toBe(true);
  expect([month, last28, week, totals.recurring.earlier]).not.toContain(null);
  expect(byDay(app).filter((minor) => minor <= 0n || minor > 150_000n)).toEqual([]);
  expect(totals.tomorrow.minor).toBe(0n);
  expect([requests.length, device.keychainItems.size]).toEqual([0, 0]);
});

test('a later sync finds the same past, and more today', async () => {
  const { app, device } = await withSamples();
  const before = byDay(app);
  device.now += 10 * HOUR;
  await app.syncAll();
  expect(todayOf(app)).toBeGreaterThan(before[27]);
  device.now += DAY;
  await app.syncAll();
  expect(byDay(app).slice(0, 26)).toEqual(before.slice(1, 27));
});

test('samples go with one tap, or with the first real source, and never join one', async () => {
  const { app, device, connect } = await withSamples();
  await app.removeSamples();
  expect(sourcesOf(await device.launch())).toEqual([]);
  await app.addSamples();
  await connect('1');
  await app.addSamples();
  expect(connectionsOf(await device.launch()).map(({ mode }) => mode)).toEqual(['live']);
});

test('samples that could not be removed are in no total, and go at the next launch', async () => {
  const { device } = await withSamples();
  const disk = { ...memoryDisk(device.stored), remove: () => Promise.reject(new Error('busy')) };
  const app = await device.launch({ disk });
  await app.addConnection('storefront', draftFor('1'));
  expect([sourcesOf(app).length, todayOf(app)]).toEqual([7, 1000n]);
  const next = await device.launch();
  await next.wake();
  expect(sourcesOf(next)).toHaveLength(1);
});

test.each([
  [401, 'Credentials rejected', []],
  [403, 'Credentials rejected', []],
  [429, 'rate limit', [2000, 4000, 8000]],
  [503, 'unavailable (HTTP 503)', [2000, 4000, 8000]],
])('the stand-in answers %d on demand, and the figures stay', async (status, words, waits) => {
  const { app, device } = await withSamples();
  const [before, [{ id }]] = [byDay(app), connectionsOf(app)];
  await app.syncOne(id, status);
  expect(connectionsOf(app)[0].lastError.message).toContain(words);
  expect([device.waits, byDay(app)]).toEqual([waits, before]);
  await app.syncOne(id);
  expect(connectionsOf(app)[0].lastError).toBeNull();
});
