import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { daysOf } from '@/lib/calendar/day';
import { rangeOf } from '@/lib/calendar/periods';
import { fromFine, toFine } from '@/lib/money/amount';
import { DISPLAY_CURRENCIES } from '@/lib/money/currencies';
import { formatPercent } from '@/lib/money/format';
import { add, round } from '@/lib/money/ratio';
import { earner, entry, span, viewOn } from '@/tests/support/earners';
import { anyZone, holds, instantBetween } from '@/tests/support/property';

import { splitByDay, splitBySource } from './breakdown';
import { statementsFor } from './statement';
import { totalsFor } from './totals';
import { trendsFor } from './trends';

const TODAY = '2027-01-06';
const rates = {
  '2026-12-01': { EUR: '0.8571', KRW: '1358.19', KWD: '0.3071' },
  '2027-01-03': { EUR: '0.9', KRW: '1400.07' },
};

const anyEntries = fc.array(
  fc
    .tuple(
      instantBetween('2026-12-05', '2027-01-08'),
      fc.integer({ min: -99_999, max: 999_999 }),
      fc.record({ fraction: fc.nat(999_999_999), currency: fc.constantFrom('USD', 'EUR', 'KRW') })
    )
    .map((parts) => entry(...parts)),
  { minLength: 10, maxLength: 60 }
);
const anyView = fc
  .record({ timeZone: anyZone, currency: fc.constantFrom('USD', 'KRW', 'KWD') })
  .map((place) => viewOn(TODAY, { ...place, rates }));

function figures(earners, view) {
  const { today, month, last28, tomorrow } = totalsFor(earners, view);
  return [today, month, last28, tomorrow].map(({ minor }) => minor);
}

test('the order of entries, and which source holds them, never change a total', () => {
  const dealt = anyEntries.chain((all) =>
    fc.tuple(fc.constant(all), fc.shuffledSubarray(all, { minLength: all.length }), fc.nat(10))
  );
  holds(
    fc.property(dealt, anyView, ([all, shuffled, cut], view) => {
      const two = [earner(shuffled.slice(0, cut)), earner(shuffled.slice(cut))];
      expect(figures(two, view)).toEqual(figures([earner(all)], view));
    })
  );
});

test('splitting entries never changes a total', () => {
  holds(
    fc.property(anyEntries, fc.bigInt(2n, 99n), anyView, (entries, divisor, view) => {
      const parts = entries.flatMap((it) => {
        const part = toFine(it) / divisor;
        return [part, toFine(it) - part].map((fine) => ({ ...it, ...fromFine(fine) }));
      });
      expect(figures([earner(parts)], view)).toEqual(figures([earner(entries)], view));
    })
  );
});

test('the chart’s days add up to the 28 days, and the last is today', () => {
  holds(
    fc.property(anyEntries, anyView, (entries, view) => {
      const days = splitByDay([earner(entries)], view).map(({ figure }) => figure);
      const { today, last28 } = totalsFor([earner(entries)], view);
      expect(round(days.map(({ exact }) => exact).reduce(add))).toBe(last28.minor);
      expect(days[27].minor).toBe(today.minor);
    }),
    50
  );
});

test('a figure is rounded once, not entry by entry', () => {
  const crumbs = Array(5).fill(entry(TODAY, 0, { fraction: 300_000_000 }));
  expect(totalsFor([earner(crumbs)], viewOn(TODAY)).today.minor).toBe(2n);
});

test('with every currency at a new rate each day, no number outgrows a phone’s BigInt', () => {
  const days = daysOf({ first: '2026-11-12', last: TODAY });
  const foreign = DISPLAY_CURRENCIES.filter((code) => code !== 'USD');
  const daily = days.map((day, row) => {
    const quotes = foreign.map((code, column) => [code, `1${row}.${10_000_001 + 2 * column}`]);
    return [day, Object.fromEntries(quotes)];
  });
  const view = viewOn(TODAY, { rates: Object.fromEntries(daily) });
  const entries = days.flatMap((day) => foreign.map((currency) => entry(day, 999, { currency })));
  const earners = [earner(entries)];
  const { share } = trendsFor(earners, totalsFor(earners, view), view).last28;
  // Hermes stops at 65,536 bits, and a comparison multiplies two such numbers.
  expect(share.denominator.toString(2).length).toBeLessThan(65_536 / 2);
});

test('a period is a dash until a source has synced in it, and incomplete until all have', () => {
  const stale = earner([], { covered: [span('2026-12-01', '2027-01-05T23:59Z')] }, 'stale');
  const alone = totalsFor([stale], viewOn(TODAY));
  expect([alone.today.isKnown, alone.month.isKnown]).toEqual([false, true]);
  const { today } = totalsFor([stale, earner([entry(TODAY, 5)])], viewOn(TODAY));
  expect(today).toMatchObject({ isKnown: true, minor: 5n, waitingFor: ['stale'] });
});

test('ad income that another source counts stays out', () => {
  const mixed = earner([entry(TODAY, 700), entry(TODAY, 30, { kind: 'adEarning' })]);
  expect(totalsFor([mixed], viewOn(TODAY)).today.minor).toBe(730n);
  expect(totalsFor([{ ...mixed, withoutAds: true }], viewOn(TODAY)).today.minor).toBe(700n);
});

test('shares are of what was gained, with the largest first and the unsynced last', () => {
  const earners = [
    earner([], { covered: [] }, 'unsynced'),
    ...[-50, 100, 300].map((minor) => earner([entry(TODAY, minor)], {}, String(minor))),
  ];
  const parts = splitBySource(earners, rangeOf('today', TODAY), viewOn(TODAY));
  expect(parts.map(({ id, share }) => [id, share && formatPercent(share, 'en')])).toEqual([
    ['300', '75%'],
    ['100', '25%'],
    ['-50', null],
    ['unsynced', null],
  ]);
});

test('a statement keeps each currency, and its sales and refunds, apart', () => {
  const source = earner([
    entry(TODAY, 500, { currency: 'GBP' }),
    entry(TODAY, 1000, { currency: 'EUR' }),
    entry(TODAY, -100, { currency: 'EUR', kind: 'refund' }),
  ]);
  expect(statementsFor(source, rangeOf('today', TODAY), viewOn(TODAY, { rates }))).toMatchObject([
    { currency: 'EUR', earnedMinor: 1000n, refundedMinor: -100n, converted: { minor: 1000n } },
    { currency: 'GBP', netMinor: 500n, converted: { minor: 0n, notConverted: ['GBP'] } },
  ]);
});
