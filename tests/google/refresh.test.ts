import { expect, test } from 'vitest';

import { HOUR } from '@/lib/calendar/instant';

import { json } from '../fakes/fake-provider';
import { REFRESH_TOKENS, REPORT } from '../fakes/google';
import { googleError } from '../fakes/google-token';
import { createWorld, errorOf, todayOf } from './world';

const SECRET = REFRESH_TOKENS.adNetwork;

async function connected() {
  const world = await createWorld();
  await world.connect('adNetwork');
  world.requests.length = 0;
  return world;
}

test('an access token is reused until it expires, and is never stored', async () => {
  const { device, runtime, sentTo } = await connected();
  await runtime.syncAll();
  expect(sentTo('/token')).toHaveLength(0);
  device.now += HOUR;
  await runtime.syncAll();
  expect(sentTo('/token')).toHaveLength(1);
  expect(sentTo(REPORT)).toHaveLength(2);
  expect([...device.stored.values(), ...device.keychainItems.values()].join()).not.toContain(
    'ya29.'
  );
});

test('the refresh token goes only to the token host', async () => {
  const { connect, requests } = await createWorld();
  await connect('adNetwork');
  const carriers = requests.filter((request) => {
    return decodeURIComponent(JSON.stringify(request)).includes(SECRET);
  });
  expect(carriers.map(({ url }) => url.href)).toEqual(['https://oauth2.googleapis.com/token']);
});

test('a 401 is cured by one silent refresh', async () => {
  const { runtime, sentTo, tokens } = await connected();
  tokens.accessTokens.clear();
  await runtime.syncAll();
  expect(errorOf(runtime)).toBeNull();
  expect(sentTo('/token')).toHaveLength(1);
});

test.each([
  [401, 1],
  [403, 0],
])('a lasting %i is rejected after %i refreshes', async (status, refreshes) => {
  const { answers, runtime, sentTo } = await connected();
  answers[REPORT] = ({ headers }) => googleError(status, 'DENIED', `No: ${headers.authorization}`);
  await runtime.syncAll();
  expect(errorOf(runtime)?.message).toMatch(/^Credentials rejected\. No: Bearer \[hidden]/);
  expect(sentTo('/token')).toHaveLength(refreshes);
  expect(sentTo(REPORT)).toHaveLength(refreshes + 1);
});

test('a dead grant asks for a new sign-in, with no retry, and keeps the figures', async () => {
  const { runtime, sentTo, tokens } = await connected();
  tokens.revoke('owner');
  await runtime.syncAll();
  expect(errorOf(runtime)).toMatchObject({
    kind: 'signInAgain',
    message: 'Sign in again. Token has been expired or revoked.',
  });
  expect(sentTo('/token')).toHaveLength(1);
  expect(todayOf(runtime)).toBe(500n);
});

test.each([
  ['a 429', json({ error: 'slow_down' }, 429), 'rateLimited'],
  ['a throttle sent as 403', json({ error: 'rate_limit_exceeded' }, 403), 'rateLimited'],
  ['a 503, whatever it says', json({ error: 'invalid_grant' }, 503), 'unavailable'],
  ['a captive portal', { status: 200, body: '<html>Log in</html>' }, 'badReply'],
  ['no token', json({ expires_in: 3599 }), 'badReply'],
])('the sign-in outlives %s from the token endpoint', async (_, reply, kind) => {
  const { answers, device, runtime } = await connected();
  device.now += HOUR;
  answers['/token'] = () => reply;
  await runtime.syncAll();
  expect(errorOf(runtime)?.kind).toBe(kind);
  delete answers['/token'];
  await runtime.syncAll();
  expect(errorOf(runtime)).toBeNull();
});

test('the sign-in outlives a dead network', async () => {
  const { device, runtime } = await connected();
  const { transport } = device;
  device.now += HOUR;
  device.transport = async () => 'unreachable';
  await runtime.syncAll();
  expect(errorOf(runtime)?.kind).toBe('unreachable');
  device.transport = transport;
  await runtime.syncAll();
  expect(errorOf(runtime)).toBeNull();
});

test('an error that echoes the form shows no refresh token', async () => {
  const { answers, connect } = await createWorld();
  answers['/token'] = ({ body }) =>
    json({ error: 'invalid_request', error_description: body }, 400);
  await expect(connect('adNetwork')).rejects.toThrow(/refresh_token=\[hidden]&/);
});

test('callers of one refresh token share one refresh', async () => {
  const { runtime, sentTo } = await createWorld();
  const { signal } = new AbortController();
  const { get } = runtime.core.accessTokens;
  const [first, second] = await Promise.all([get(SECRET, signal), get(SECRET, signal)]);
  await Promise.all([get(SECRET, signal, first), get(SECRET, signal, second)]);
  expect(second).toBe(first);
  expect(sentTo('/token')).toHaveLength(2);
});

test('a cancelled caller does not fail another that shares its refresh', async () => {
  const { runtime } = await createWorld();
  const { get } = runtime.core.accessTokens;
  const outcomes = await Promise.allSettled([
    get(SECRET, AbortSignal.abort()),
    get(SECRET, new AbortController().signal),
  ]);
  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

test('a build with no client id says so', async () => {
  const { device } = await connected();
  const runtime = await device.launch({ google: null });
  await runtime.syncAll();
  expect(errorOf(runtime)?.message).toContain('not set up');
});
