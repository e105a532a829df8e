import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, describe, expect, test } from 'vitest';

import { json } from './fakes/fake-provider';
import { fakeLemonSqueezy, order } from './fakes/lemon-squeezy';
import { fakeRevenueCat } from './fakes/revenuecat';
import { probe } from './probe-process';
import { serveOnLoopback } from './support/loopback';

const KEY = 'sk_probeKey0123456789abcdef';
const ECHOED_KEY = 'sk_echoedKey0123456789abcdef';

const store = fakeLemonSqueezy([
  {
    id: '51385',
    key: KEY,
    name: 'Icons\u001b[2J',
    orders: [
      order('2027-01-05T15:30Z', 1000),
      order('2027-01-02T09:00Z', 2000, { currency: 'EUR' }),
      order('2026-12-20T09:00Z', 400),
      order('2027-01-03T09:00Z', 900, { currency: 'GBP' }),
    ],
  },
]);
const metrics = { mrr: 1043, active_subscriptions: 212 };
const revenue = { '2027-01-05': 39.98, '2027-01-06': 4.99 };
const project = fakeRevenueCat([{ id: 'proj1', key: KEY, revenue, metrics }]);

const server = await serveOnLoopback((request) => {
  const { authorization } = request.headers;
  if (authorization.includes(ECHOED_KEY)) {
    return json({ errors: [{ detail: `No such key: ${authorization}` }] }, 401);
  }
  return (request.url.pathname.startsWith('/v2') ? project : store)(request);
});
const folder = mkdtempSync(join(tmpdir(), 'probe-'));
const rates = join(folder, 'rates.json');
writeFileSync(rates, JSON.stringify({ base: 'USD', rates: { '2027-01-01': { EUR: '0.8' } } }));

afterAll(async () => {
  rmSync(folder, { recursive: true });
  await server.close();
});

const COMMON = ['--origin', server.origin, '--rates', rates, '--now', '2027-01-06T03:00Z'];
const STORE = ['storefront', '--account', '51385', '--currency', 'USD', ...COMMON];

describe.concurrent('the probe', () => {
  test('prints one JSON object, and its remarks apart from it', async () => {
    const run = await probe([...STORE, '--json'], { SOURCE_SECRET: KEY, TZ: 'Asia/Seoul' });
    expect(run.stdout).toBe(
      '{"status":"connected","error":null,"currency":"USD","todayMinor":1000,"monthMinor":3500,' +
        '"last28Minor":3900,"tomorrowMinor":0,"mrrMinor":0,"subscribers":0,"notConverted":["GBP"]}\n'
    );
    expect(run.stderr).toContain('Not converted, and left out: GBP.');
    expect(run.status).toBe(0);
  });

  test('gives MRR, and what counts toward tomorrow', async () => {
    const args = ['subscriptionAnalytics', '--account', 'proj1', ...COMMON, '--json'];
    const run = await probe(args, { SOURCE_SECRET: KEY, TZ: 'America/Los_Angeles' });
    expect(JSON.parse(run.stdout)).toMatchObject({
      todayMinor: 3998,
      tomorrowMinor: 499,
      mrrMinor: 104_300,
      subscribers: 212,
    });
  });

  test('takes values as people paste them, and prints text that cannot steer a terminal', async () => {
    const args = ['Storefront', '--account=#51385', '--currency', 'eur', ...COMMON];
    const run = await probe(args, { SOURCE_SECRET: ` "${KEY}"\r\n`, TZ: 'asia/seoul' });
    expect(run.stdout).toMatch(/Jan 6, 2027 in Asia\/Seoul\s+Today +€8\.00\s+This month +€28\.00/);
    expect(run.stdout).toContain('Lemon Squeezy · Icons[2J · 51385');
    expect(run.stdout + run.stderr).not.toContain(KEY);
    expect(run.status).toBe(0);
  });

  test('fails with the app’s message, with no figure and without the key', async () => {
    const run = await probe([...STORE, '--json'], { SOURCE_SECRET: ECHOED_KEY });
    expect(JSON.parse(run.stdout)).toMatchObject({
      status: 'error',
      error: 'Credentials rejected. No such key: Bearer [hidden].',
      todayMinor: null,
    });
    expect(run).toMatchObject({ status: 1, stderr: '' });
  });

  test('does not repeat a key that was typed as an argument', async () => {
    const run = await probe([...STORE, KEY], { SOURCE_SECRET: undefined });
    expect(run).toMatchObject({ status: 1, stdout: '' });
    expect(run.stderr).toContain('the key goes in SOURCE_SECRET');
    expect(run.stderr).not.toContain(KEY);
  });

  test('tells of a mistake in the command as JSON too', async () => {
    const run = await probe(['storefront', ...COMMON, '--json'], { SOURCE_SECRET: KEY });
    expect(JSON.parse(run.stdout).error).toBe('--account: Enter your store ID.');
    expect(run.status).toBe(1);
  });
});
