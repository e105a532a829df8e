import { expect, test } from 'vitest';

import { formatAge, formatDay, formatDayRange } from './format';

test('dates are English, in the order of the region', () => {
  expect(formatDay('2027-01-06', 'en-US', 'full')).toBe('Jan 6, 2027');
  expect(formatDay('2027-01-06', 'ko-KR', 'full')).toBe('6 Jan 2027');
  expect(formatDayRange({ first: '2026-12-01', last: '2026-12-06' }, 'en-GB')).toBe(
    '1 Dec – 6 Dec'
  );
});

test.each([
  ['2027-01-06T11:59:30+09:00', 'just now'],
  ['2027-01-06T11:00:01+09:00', '59 min ago'],
  ['2027-01-06T00:05:00+09:00', '00:05'],
  ['2027-01-05T23:55:00+09:00', '5 Jan, 23:55'],
  ['2026-01-06T09:00:00+09:00', '6 Jan 2026, 09:00'],
  ['2027-01-08T09:00:00+09:00', '8 Jan, 09:00'],
])('at noon on 6 January in Seoul, %s is “%s”', (then, text) => {
  const here = { now: Date.parse('2027-01-06T03:00Z'), timeZone: 'Asia/Seoul', locale: 'en-GB' };
  expect(formatAge(Date.parse(then), here)).toBe(text);
});
