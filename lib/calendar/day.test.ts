import { afterEach, expect, test, vi } from 'vitest';

import { AWKWARD_ZONES } from '@/tests/support/property';

import { daysBetween, daysOf, isDay, lastOfMonth, shiftDay, shiftMonth } from './day';
import { DAY, parseInstant } from './instant';
import { rangeOf, syncWindowStart } from './periods';

afterEach(() => vi.unstubAllEnvs());

test.each(AWKWARD_ZONES)('counting days does not depend on the engine’s own zone: %s', (zone) => {
  vi.stubEnv('TZ', zone);
  const year = Array.from({ length: 366 }, (_, index) => {
    return new Date(Date.UTC(2026, 8, 6) + index * DAY).toISOString().slice(0, 10);
  });
  expect(daysOf({ first: year[0], last: year[365] })).toEqual(year);
  expect(year.slice(0, -1).map((day) => shiftDay(day, 1))).toEqual(year.slice(1));
  expect(year.map((day) => daysBetween(year[0], day))).toEqual([...year.keys()]);
});

test('months end where they should', () => {
  expect(shiftMonth('2027-03-31', -1)).toBe('2027-02-28');
  expect(lastOfMonth('2028-02-01')).toBe('2028-02-29');
});

test('only real dates in ISO form are days', () => {
  const texts = ['2028-02-29', '2027-02-29', '2027-1-6', '20270106', '2027-01-06T00:00'];
  expect(texts.filter(isDay)).toEqual(['2028-02-29']);
});

test('the periods and the sync window on 6 January', () => {
  expect(rangeOf('month', '2027-01-06')).toEqual({ first: '2027-01-01', last: '2027-01-06' });
  expect(rangeOf('last28', '2027-01-06')).toEqual({ first: '2026-12-10', last: '2027-01-06' });
  expect(syncWindowStart(Date.parse('2027-01-05T15:00Z'), 'Asia/Seoul')).toBe(
    Date.parse('2026-12-02T00:00+09:00')
  );
});

test.each([
  ['2027-01-05T23:59:59.999999Z', Date.UTC(2027, 0, 5, 23, 59, 59, 999)],
  ['2027-01-06T09:00:00.5+09:00', Date.UTC(2027, 0, 6, 0, 0, 0, 500)],
  ['2027-01-06T09:00:00', null],
  ['2027-13-06T09:00:00Z', null],
  ['', null],
])('the timestamp %j', (text, instant) => expect(parseInstant(text)).toBe(instant));
