import { expect, test } from 'vitest';

import { isDue } from './due';

test.each([
  ['exactly 15 minutes old', '2027-01-06T02:45:00Z', null, false],
  ['older than 15 minutes', '2027-01-06T02:44:59Z', null, true],
  ['made by a clock that ran ahead', '2027-01-06T03:00:01Z', null, true],
  ['old, while the provider asks to wait', '2027-01-05T00:00Z', '2027-01-06T03:01Z', false],
  ['old, and the wait is over', '2027-01-05T00:00Z', '2027-01-06T03:00Z', true],
  ['old, with a wait set by a clock that ran ahead', '2027-01-05T00:00Z', '2028-01-06', true],
])('a sync that is %s', (_, syncedAt, retryAt, expected) => {
  const lastError = retryAt && { kind: 'rateLimited', message: '', retryAt: Date.parse(retryAt) };
  const connection = { lastSyncAt: Date.parse(syncedAt), lastError };
  expect(isDue(connection, Date.parse('2027-01-06T03:00Z'), 'UTC')).toBe(expected);
});

test('a fresh sync is due again once local midnight has passed', () => {
  const connection = { lastSyncAt: Date.parse('2027-01-05T14:59Z'), lastError: null };
  const now = Date.parse('2027-01-05T15:01Z');
  expect(['Asia/Seoul', 'UTC'].map((zone) => isDue(connection, now, zone))).toEqual([true, false]);
});
