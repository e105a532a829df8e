import { expect, test } from 'vitest';

import { adMobRow } from '../fakes/admob';
import { adSenseHeaders, adSenseRow } from '../fakes/adsense';
import { json } from '../fakes/fake-provider';
import { REFRESH_TOKENS, REPORT } from '../fakes/google';
import { createWorld, errorOf, monthOf, sourcesOf, todayOf } from './world';

const header = (currencyCode: string) => ({ header: { localizationSettings: { currencyCode } } });

test('an AdMob report is read as an array of parts', async () => {
  const { answers, connect, runtime } = await createWorld();
  const rows = [adMobRow('20270105', '2500000'), adMobRow('20270106', '1250000')];
  answers[REPORT] = () => json([header('USD'), ...rows, { footer: { matchingRowCount: '2' } }]);
  await connect('adNetwork');
  expect(sourcesOf(runtime)[0]?.history.entries.map((it) => it.amountMinor)).toEqual([250, 125]);
  expect(monthOf(runtime)).toBe(375n);
});

test('AdMob yen stay yen, whatever currency was asked for', async () => {
  const rates = { base: 'USD', rates: { '2027-01-01': { JPY: '150' } } };
  const { answers, connect, runtime } = await createWorld({}, { rates });
  answers[REPORT] = () => json([header('JPY'), adMobRow('20270106', '1500000000'), { footer: {} }]);
  await connect('adNetwork');
  expect(sourcesOf(runtime)[0]?.history.entries).toMatchObject([
    { amountMinor: 1500, currency: 'JPY' },
  ]);
  expect(todayOf(runtime)).toBe(1000n);
});

test('AdSense cells are read exactly, and its totals are no day', async () => {
  const { answers, connect, runtime, sentTo } = await createWorld();
  answers[REPORT] = () =>
    json({
      headers: adSenseHeaders('EUR'),
      rows: [adSenseRow('2027-01-06', '19.99')],
      totals: { cells: [{}, { value: '19.99' }] },
    });
  await connect('adsPlatform');
  expect(sentTo(REPORT)[0]?.url.searchParams.getAll('metrics')).toEqual(['ESTIMATED_EARNINGS']);
  expect(sourcesOf(runtime)[0]?.history.entries).toMatchObject([
    { date: '2027-01-06', amountMinor: 1999, fraction: 0, currency: 'EUR' },
  ]);
});

test.each(['adsPlatform', 'adNetwork'] as const)(
  'a used-up quota sent to %s as a 403 is a rate limit',
  async (type) => {
    const { answers, connect, device, runtime } = await createWorld({
      days: { '2027-01-06': '12.00' },
    });
    await connect(type);
    const errors = [{ domain: 'usageLimits', reason: 'dailyLimitExceeded' }];
    answers[REPORT] = () =>
      json({ error: { code: 403, message: 'Daily Limit Exceeded.', errors } }, 403);
    await runtime.syncAll();
    expect(errorOf(runtime)?.kind).toBe('rateLimited');
    expect(errorOf(runtime)?.message).not.toContain('Credentials rejected');
    expect(device.waits).toEqual([2000, 4000, 8000]);
    expect(todayOf(runtime)).toBe(1200n);
    expect([...device.keychainItems.values()].join()).toContain(REFRESH_TOKENS[type]);
  }
);

test('deleting AdMob leaves AdSense signed in', async () => {
  const { accounts, connect, device, runtime, sentTo } = await createWorld();
  accounts.adsPlatform[0].days = { '2027-01-06': '7.00' };
  const adMob = await connect('adNetwork');
  await connect('adsPlatform');
  expect(todayOf(runtime)).toBe(1200n);

  await runtime.deleteConnection(adMob.id);
  await runtime.syncAll();
  expect(sentTo('/revoke')).toEqual([]);
  expect([...device.keychainItems.values()].join()).not.toContain(REFRESH_TOKENS.adNetwork);
  expect(errorOf(runtime)).toBeNull();
  expect(todayOf(runtime)).toBe(700n);
});
