import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { DAY, HOUR, MINUTE } from '@/lib/calendar/instant';
import { dayAt } from '@/lib/calendar/zone';
import { formatMoney } from '@/lib/money/format';
import { caveatOf, DASH, figureText } from '@/lib/overview/wording';
import { BUNDLED_RATES } from '@/lib/rates/bundled-rates';
import { order } from '@/tests/fakes/lemon-squeezy';
import { AWKWARD_ZONES, anyZone, instantBetween } from '@/tests/support/property';
import { connectionsOf, keyOf, openShop } from '@/tests/support/shop';

import { buildSnapshot, watchCopy } from './build-snapshot';
import { pickFrame } from './pick-frame';
import { MAX_SNAPSHOT_BYTES } from './snapshot';

function snapshotOf(app, locale = 'en-US', changes = {}) {
  const { repository, bundledRates, clock } = app.core;
  const here = { now: clock.now(), timeZone: clock.timeZone(), locale };
  return buildSnapshot({ ...repository.current(), ...changes }, bundledRates, here);
}

function numbersIn(value): number[] {
  if (typeof value === 'number') return [value];
  return value && typeof value === 'object' ? Object.values(value).flatMap(numbersIn) : [];
}

describe('frames', () => {
  // Each span holds a month's end, and clock changes in several of the zones.
  const anyStart = fc.oneof(
    instantBetween('2027-03-08', '2027-04-05'),
    instantBetween('2027-10-24', '2027-11-08')
  );

  it('equal the Dashboard at any moment of the week after a sync', async () => {
    const cases = fc.sample(fc.tuple(anyStart, anyZone), { seed: 20270106, numRuns: 24 });
    for (const [start, timeZone] of cases) {
      const { app, device } = await openShop({
        now: new Date(start).toISOString(),
        timeZone,
        rates: BUNDLED_RATES,
      });
      await app.addSamples();
      // One source is ahead of the others, on what may be another day.
      device.now += 9 * HOUR;
      await app.syncOne(connectionsOf(app)[0].id);
      const snapshot = JSON.parse(JSON.stringify(snapshotOf(app)));

      const inWeek = fc.noBias(fc.integer({ min: device.now, max: snapshot.endsAt - 1 }));
      const midnights = snapshot.frames.slice(1).flatMap(({ from }) => [from - 1, from]);
      for (const moment of [...fc.sample(inWeek, { seed: start, numRuns: 28 }), ...midnights]) {
        device.now = moment;
        const { totals, view } = app.overview();
        const shown = pickFrame(snapshot, moment);
        expect(shown.day).toBe(view.today);
        for (const period of ['today', 'month', 'last28']) {
          expect(shown[period].full).toBe(figureText(totals[period], 'USD', 'en-US'));
          expect(shown[period].note).toBe(caveatOf(totals[period]));
        }
        expect(shown.mrr.full).toBe(formatMoney(totals.recurring.mrr.minor, 'USD', 'en-US'));
      }
    }
  }, 120_000);

  it.each(AWKWARD_ZONES)('begin exactly at midnight in %s', async (timeZone) => {
    const { app } = await openShop({ now: '2027-03-31T12:00Z', timeZone });
    await app.addSamples();
    const { frames } = snapshotOf(app);
    expect(frames).toHaveLength(8);
    for (const { from, day } of frames) {
      expect(dayAt(from, timeZone)).toBe(day);
      expect(dayAt(from - 1, timeZone) < day).toBe(true);
    }
  });

  it('show neither yesterday’s nor last month’s figure after a month ends', async () => {
    const orders = { 1: [order('2027-01-31T09:00Z', 4000), order('2027-01-10T09:00Z', 86_000)] };
    const { app, connect } = await openShop({ orders, now: '2027-01-31T23:50Z' });
    await connect('1');
    const snapshot = snapshotOf(app);
    expect(snapshot).toMatchObject({ todayMinor: 4000, monthMinor: 90_000, mrrMinor: null });
    expect(pickFrame(snapshot, Date.parse('2027-01-31T23:59Z'))).toMatchObject({
      today: { full: '$40.00', short: '$40' },
      age: '23:50',
    });
    const after = pickFrame(snapshot, Date.parse('2027-02-01T00:10Z'));
    expect(after).toMatchObject({
      today: { full: DASH, isKnown: false, spoken: 'Not synced yet' },
      month: { full: DASH },
      last28: { full: '$900.00' },
      age: 'Jan 31, 23:50',
    });
    expect(after.sparkline.points.slice(-3)).toEqual([0, 4, null]);
  });

  it('give way to dashes past their end, and before their start', async () => {
    const { app, device, connect } = await openShop();
    await connect('1');
    const snapshot = snapshotOf(app);
    expect(snapshot.endsAt).toBe(Date.parse('2027-01-14T00:00Z'));
    for (const moment of [snapshot.endsAt, device.now - DAY]) {
      const { today, month, last28, mrr, sparkline, age } = pickFrame(snapshot, moment);
      expect([today, month, last28, mrr].map(({ full }) => full)).toEqual(Array(4).fill(DASH));
      expect([sparkline.points, age]).toEqual([[], 'Jan 6, 2027']);
    }
  });

  it('turn stale three hours after the oldest sync', async () => {
    const { app, device, connect } = await openShop();
    await connect('1');
    const staleAt = device.now + 3 * HOUR;
    device.now += 10 * MINUTE;
    await connect('2');
    const snapshot = snapshotOf(app);
    expect([staleAt - 1, staleAt].map((it) => pickFrame(snapshot, it).isStale)).toEqual([
      false,
      true,
    ]);
  });
});

describe('what a snapshot says', () => {
  it('is in the display currency, whatever the locale', async () => {
    const orders = { 1: [order('2027-01-06T09:00Z', 4250, { currency: 'EUR' })] };
    const { app, connect } = await openShop({ orders });
    await connect('1');
    await app.setDisplayCurrency('EUR');
    expect(snapshotOf(app).frames[0].today).toMatchObject({ full: '€42.50', short: '€42.50' });
  });

  it('keeps the figures after a failed sync, with their time and a warning', async () => {
    const { app, device, stores, connect } = await openShop();
    await connect('1');
    stores[0].key = 'revoked';
    device.now += 30 * MINUTE;
    await app.syncAll();
    const { warning, frames } = snapshotOf(app);
    expect([frames[0].today.full, frames[0].age, warning]).toEqual([
      '$10.00',
      '12:00',
      'Sync failed',
    ]);
  });

  it('marks a figure that lacks a currency, or a source that cannot be read', async () => {
    const orders = {
      1: [order('2027-01-06T09:00Z', 1000), order('2027-01-06T09:00Z', 500, { currency: 'EUR' })],
    };
    const { app, connect } = await openShop({ orders });
    await connect('1');
    const damaged = [{ key: 'source-5', damage: 'unreadable' }];
    expect(snapshotOf(app, 'en-US', { damaged }).frames[0].today).toMatchObject({
      full: '$10.00',
      isIncomplete: true,
      spoken: '$10.00, Incomplete, EUR not converted',
    });
  });

  it('shows dashes, not zero, with every source disabled', async () => {
    const { app, connect } = await openShop();
    await app.setEnabled((await connect('1')).id, false);
    const { warning, todayMinor, frames } = snapshotOf(app);
    expect([warning, todayMinor, frames[0].month.full]).toEqual(['Sources disabled', null, DASH]);
  });

  it('labels sample data', async () => {
    const { app } = await openShop();
    await app.addSamples();
    expect(snapshotOf(app).dataLabel).toBe('Sample data');
  });
});

describe('what a snapshot holds', () => {
  it('is no label, account id, key or provider message', async () => {
    const { app, stores, connect } = await openShop({
      orders: { 7700771: [order('2027-01-06T09:00Z', 1000)] },
    });
    const { id } = await connect('7700771', 'MARKED-LABEL');
    stores[0].key = 'revoked';
    await app.syncAll();
    const json = JSON.stringify(snapshotOf(app));
    expect(json).toContain('$10.00');
    for (const mark of ['MARKED-LABEL', '7700771', keyOf('7700771'), id, 'Unauthenticated']) {
      expect(json).not.toContain(mark);
    }
  });

  it('is no amount and no time, in the watch’s copy without premium', async () => {
    const { app, connect } = await openShop();
    await connect('1');
    const snapshot = snapshotOf(app);
    expect(watchCopy(snapshot).state).toBe('locked');
    expect(JSON.stringify(watchCopy(snapshot)).replaceAll('last28', '')).not.toMatch(/\d\d|USD/);
    const bought = { ...snapshot, premium: true };
    expect(watchCopy(bought)).toEqual(bought);
  });

  it.each(['en-US', 'ar-EG', 'fa-IR', 'bn-BD', 'my-MM', 'fr-FR'])(
    'stays under the size limit, in exact integers, with any amounts in %s',
    async (locale) => {
      const { app } = await openShop();
      await app.addSamples();
      const saved = app.core.repository.current();
      const damaged = [{ key: 'source-19', damage: 'unreadable' }];
      const premium = { ...saved.premium, isActive: true };
      for (let zeros = 0; zeros < 36; zeros += 1) {
        const ownRates = [
          { from: 'USD', to: 'KWD', rate: `7${'0'.repeat(zeros)}`, date: '2020-01-01' },
        ];
        const settings = { displayCurrency: 'KWD' };
        const content = snapshotOf(app, locale, { damaged, premium, ownRates, settings });
        const snapshot = { installedAt: Date.now(), counter: Date.now(), ...content };
        expect(Buffer.byteLength(JSON.stringify(snapshot))).toBeLessThan(MAX_SNAPSHOT_BYTES);
        expect(numbersIn(snapshot).every(Number.isSafeInteger)).toBe(true);
        if (zeros === 35) expect(content.frames[0].month.note).toBe('Too large to show');
      }
    }
  );
});
