import { afterAll, describe, expect, test } from 'vitest';

import { type AdType, fakeGoogle, OTHER_PUB, PUB, REFRESH_TOKENS } from '../fakes/google';
import { CLIENT_ID } from '../fakes/google-token';
import { probe } from '../probe-process';
import { serveOnLoopback } from '../support/loopback';

const google = fakeGoogle({
  days: { '2026-12-20': '1.00', '2027-01-05': '2.50', '2027-01-06': '1.25' },
});
google.accounts.adsPlatform.push({ id: OTHER_PUB });
const server = await serveOnLoopback(google.api);
afterAll(() => server.close());

async function run(type: AdType, args: string[] = [], env = {}) {
  const { status, stdout, stderr } = await probe(
    [
      type,
      ...args,
      '--origin',
      server.origin,
      '--currency',
      'USD',
      '--now',
      '2027-01-06T12:00:00Z',
      '--json',
    ],
    { SOURCE_SECRET: REFRESH_TOKENS[type], GOOGLE_CLIENT_ID: CLIENT_ID, ...env }
  );
  expect(stdout + stderr).not.toMatch(/1\/\/|ya29/);
  return { exit: status, ...JSON.parse(stdout) };
}

describe('the probe', { timeout: 120_000 }, () => {
  const figures = {
    exit: 0,
    status: 'connected',
    todayMinor: 125,
    monthMinor: 375,
    last28Minor: 475,
  };

  test('finds the one AdMob account by itself', async () => {
    expect(await run('adNetwork')).toMatchObject(figures);
  });

  test('names several AdSense accounts, and reads the one that is given', async () => {
    const error = expect.stringMatching(new RegExp(`^--account: .*${PUB}, ${OTHER_PUB}`));
    expect(await run('adsPlatform')).toMatchObject({ exit: 1, error });
    expect(await run('adsPlatform', ['--account', `ca-${PUB}`])).toMatchObject(figures);
  });

  test('asks for a missing client id', async () => {
    const error = expect.stringContaining('GOOGLE_CLIENT_ID');
    expect(await run('adNetwork', [], { GOOGLE_CLIENT_ID: '' })).toMatchObject({ exit: 1, error });
  });

  test('reports a dead refresh token', async () => {
    const error = expect.stringMatching(/^Sign in again/);
    expect(await run('adNetwork', [], { SOURCE_SECRET: '1//dead' })).toMatchObject({
      exit: 1,
      error,
    });
  });
});
