import { afterAll, expect, test } from 'vitest';

import { probe, THROUGH_NPM } from '../probe-process';
import { serveOnLoopback } from '../support/loopback';
import { RECORDED_STORE, RECORDED_TOTALS, recordedStore } from './recorded-store';

const server = await serveOnLoopback(recordedStore);
afterAll(() => server.close());

test.each(RECORDED_TOTALS)('the recorded store at $now in $timeZone', async (row) => {
  const account = ['--account', RECORDED_STORE.id, '--currency', 'GBP'];
  const run = await probe(
    ['storefront', ...account, '--now', row.now, '--origin', server.origin, '--json'],
    { SOURCE_SECRET: RECORDED_STORE.key, TZ: row.timeZone },
    THROUGH_NPM
  );
  expect(JSON.parse(run.stdout)).toEqual({
    status: 'connected',
    error: null,
    currency: 'GBP',
    todayMinor: row.today,
    monthMinor: row.month,
    last28Minor: row.last28,
    tomorrowMinor: 0,
    mrrMinor: 0,
    subscribers: 0,
    notConverted: [],
  });
  expect(run.stderr).toContain('Test data');
  expect(run.status).toBe(0);
});
