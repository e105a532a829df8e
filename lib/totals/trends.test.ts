import { expect, test } from 'vitest';

import { daysOf } from '@/lib/calendar/day';
import { formatPercent } from '@/lib/money/format';
import { earner, entry, span, viewOn } from '@/tests/support/earners';

import { totalsFor } from './totals';
import { trendsFor } from './trends';

/** A dollar a day in 2026, and two from then on. */
const steady = daysOf({ first: '2026-10-01', last: '2027-03-31' }).map((day) => {
  return entry(day, day < '2027' ? 100 : 200);
});

function trendsOn(today: string, ...earners) {
  const view = viewOn(today);
  return trendsFor(earners, totalsFor(earners, view), view);
}

const shown = (trends) => ['month', 'last28', 'week', 'monthEndMinor'].filter((it) => trends[it]);

test('each figure is compared with the same days before', () => {
  const { yesterday, month, last28, week } = trendsOn('2027-01-06', earner(steady));
  const told = [month, last28, week].map(({ against, differenceMinor, share }) => {
    return [against.first, against.last, differenceMinor, formatPercent(share, 'en')];
  });
  expect(yesterday.minor).toBe(200n);
  expect(told).toEqual([
    ['2026-12-01', '2026-12-06', 600n, '100%'],
    ['2026-11-12', '2026-12-09', 600n, '21.4%'],
    ['2026-12-23', '2026-12-29', 500n, '71.4%'],
  ]);
});

test('the 31st is compared with no more than the whole of a shorter month', () => {
  const { against } = trendsOn('2027-03-31', earner(steady)).month;
  expect(against).toEqual({ first: '2027-02-01', last: '2027-02-28' });
});

test.each([
  ['one sync', [span('2026-12-02', '2027-01-06T09:00Z')], ['week', 'monthEndMinor']],
  ['a day more', [span('2026-12-01', '2027-01-06T09:00Z')], ['month', 'week', 'monthEndMinor']],
  [
    'a gap in November',
    [span('2026-10-01', '2026-11-20'), span('2026-11-21', '2027-01-06T09:00Z')],
    ['month', 'week', 'monthEndMinor'],
  ],
  ['no sync yet today', [span('2026-10-01', '2027-01-05T23:00Z')], []],
])('with %s from one of two sources, only what both cover is compared', (_, covered, names) => {
  expect(shown(trendsOn('2027-01-06', earner(steady), earner(steady, { covered })))).toEqual(names);
});

test('a period that lacks a rate is not compared', () => {
  const entries = [...steady, entry('2026-12-03', 1, { currency: 'EUR' })];
  expect(shown(trendsOn('2027-01-06', earner(entries)))).toEqual(['week', 'monthEndMinor']);
});

test.each([0, -500])('growth from %d has an amount but no percentage', (earlier) => {
  const entries = [entry('2026-12-01', earlier), entry('2027-01-01', 100)];
  expect(trendsOn('2027-01-06', earner(entries)).month).toMatchObject({
    differenceMinor: BigInt(100 - earlier),
    share: null,
  });
});

test('the projection adds the recent daily average for each day left', () => {
  // $12 so far, and $33 in the last 28 full days for each of 25 days.
  expect(trendsOn('2027-01-06', earner(steady)).monthEndMinor).toBe(4146n);
  expect(trendsOn('2027-01-31', earner(steady)).monthEndMinor).toBeNull();
});
