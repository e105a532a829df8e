import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { anyZone, AWKWARD_ZONES, holds, instantBetween } from '@/tests/support/property';

import { daysOf, singleDay } from './day';
import { formatClock } from './format';
import { HOUR } from './instant';
import { dayAt, dayNoon, dayStart, isTimeZone, spanOf } from './zone';

const STYLE = { dateStyle: 'short', timeStyle: 'short' } as const;
const formatters = new Map(
  AWKWARD_ZONES.map((zone) => [
    zone,
    new Intl.DateTimeFormat('sv-SE', { ...STYLE, timeZone: zone }),
  ])
);
const byIntl = (instant: number, zone: string) => formatters.get(zone).format(instant);

test('the date and time of any instant agree with Intl', () => {
  holds(
    fc.property(instantBetween('2015-01-01', '2037-01-01'), anyZone, (instant, zone) => {
      expect(`${dayAt(instant, zone)} ${formatClock(instant, zone)}`).toBe(byIntl(instant, zone));
    }),
    2000
  );
});

test.each(AWKWARD_ZONES)(
  'each day of a year starts and has its noon where Intl says: %s',
  (zone) => {
    const wrong = daysOf({ first: '2026-07-01', last: '2027-06-30' }).filter((day) => {
      const start = dayStart(day, zone);
      const startsThere = byIntl(start, zone).startsWith(day) && byIntl(start - 1, zone) < day;
      return !startsThere || byIntl(dayNoon(day, zone), zone) !== `${day} 12:00`;
    });
    expect(wrong).toEqual([]);
  }
);

test.each([
  ['America/Santiago', '2026-09-06', 23],
  ['America/Havana', '2026-11-01', 25],
  ['Australia/Lord_Howe', '2026-10-04', 23.5],
  ['Pacific/Apia', '2011-12-30', 0],
])('in %s, %s lasts %d hours', (zone, day, hours) => {
  const { from, to } = spanOf(singleDay(day), zone);
  expect((to - from) / HOUR).toBe(hours);
});

test('only real zones are zones', () => {
  expect(['Europe/Kyiv', 'Mars/Olympus', ''].map(isTimeZone)).toEqual([true, false, false]);
});
