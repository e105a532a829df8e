import { describe, expect, test, vi } from 'vitest';

import { HOUR } from '@/lib/calendar/instant';
import { answerIn } from '@/lib/oauth/links';
import type { SignInTarget } from '@/lib/oauth/pending';
import { challengeFor } from '@/lib/oauth/pkce';
import { createSignIn, type SignIn } from '@/lib/oauth/sign-in';
import { connectionItem, PENDING_ITEM } from '@/lib/secrets/items';

import { OTHER_PUB, PUB, REFRESH_TOKENS, REPORT } from '../fakes/google';
import { ADSENSE_SCOPE, fakeGoogleClient, googleError, REDIRECT_URI } from '../fakes/google-token';
import { createWorld, errorOf, sourcesOf, todayOf } from './world';

const ADSENSE: SignInTarget = { type: 'adsPlatform', label: 'Blog' };

/** Follows a link into the app, and gives the state in which that ends. */
async function follow(signIn: SignIn, link: string) {
  await signIn.receive(answerIn(link) ?? {});
  await vi.waitFor(() => expect(signIn.current().step).not.toBe('connecting'), { interval: 2 });
  return signIn.current();
}

async function setUp() {
  const world = await createWorld();
  const signIn = createSignIn(world.runtime);
  /** Gives the page that opens. */
  async function start(target = ADSENSE) {
    await signIn.start(target);
    return world.device.openedPages.at(-1) ?? '';
  }
  const agree = async (target = ADSENSE, consent = {}) => {
    return follow(signIn, world.tokens.consent(await start(target), consent));
  };
  return { ...world, signIn, start, agree };
}

const failure = (words: string) => ({ step: 'failed', error: expect.stringContaining(words) });

test('the challenge matches the example in RFC 7636', async () => {
  const edges = fakeGoogleClient(() => {}).signIn!;
  expect(await challengeFor(edges, 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk')).toBe(
    'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM'
  );
});

test('only the return link has an answer', () => {
  for (const start of [REDIRECT_URI, 'app://oauthredirect', '/oauthredirect/']) {
    expect(answerIn(`${start}?state=s&code=4%2Fa#`)).toEqual({
      state: 's',
      code: '4/a',
      error: null,
    });
  }
  expect(answerIn('app://sources?next=/oauthredirect')).toBeNull();
  expect(answerIn('app://oauthredirects?code=1')).toBeNull();
});

describe('adding a source', () => {
  test.each(['adNetwork', 'adsPlatform'] as const)(
    'connects %s, and syncs after a restart',
    async (type) => {
      const { agree, device, runtime } = await setUp();
      expect(await agree({ type, label: 'Mine' })).toEqual({ step: 'connected' });
      expect(sourcesOf(runtime)).toMatchObject([
        { connection: { label: 'Mine', account: { ref: PUB } } },
      ]);
      expect(todayOf(runtime)).toBe(500n);
      expect([...device.keychainItems.keys()]).toEqual([connectionItem(0)]);
      expect([...device.stored.values()].join()).not.toMatch(/1\/\/|ya29/);

      const restarted = await device.launch();
      await restarted.syncAll();
      expect(errorOf(restarted)).toBeNull();
    }
  );

  test('asks for one scope, and keeps the verifier out of the browser and off the disk', async () => {
    const { device, start } = await setUp();
    const page = await start();
    const { verifier } = JSON.parse(device.keychainItems.get(PENDING_ITEM) ?? '');
    expect(new URL(page).searchParams.get('scope')).toBe(ADSENSE_SCOPE);
    expect([page, ...device.stored.values()].join()).not.toContain(verifier);
  });

  test('finishes after a cold start, with the typed label', async () => {
    const { device, start, tokens } = await setUp();
    const link = tokens.consent(await start());
    const runtime = await device.launch();
    await runtime.wake();
    expect(await follow(createSignIn(runtime), link)).toEqual({ step: 'connected' });
    expect(sourcesOf(runtime)[0]?.connection.label).toBe('Blog');
  });

  test('takes a label that was changed while waiting', async () => {
    const { runtime, signIn, start, tokens } = await setUp();
    const link = tokens.consent(await start());
    signIn.relabel('Recipes');
    await follow(signIn, link);
    expect(sourcesOf(runtime)[0]?.connection.label).toBe('Recipes');
  });

  test('records when a time-limited grant ends', async () => {
    const { agree, device, runtime } = await setUp();
    await agree(ADSENSE, { lastsFor: 7200 });
    const secret = await runtime.core.vault.read(sourcesOf(runtime)[0]!);
    expect(secret).toMatchObject({ kind: 'oauthRefresh', expiresAt: device.now + 2 * HOUR });
  });

  test('asks only where there are several accounts, and lets a taken one be corrected', async () => {
    const { accounts, agree, connect, runtime, signIn } = await setUp();
    await connect('adsPlatform');
    accounts.adsPlatform.push({ id: OTHER_PUB, days: { '2027-01-06': '9.00' } });
    expect(await agree()).toMatchObject({
      choice: { accounts: [{ ref: PUB }, { ref: OTHER_PUB }] },
    });
    await signIn.choose(PUB);
    expect(signIn.current()).toMatchObject({
      step: 'choosing',
      error: expect.stringContaining('already connected'),
    });
    await signIn.choose(OTHER_PUB);
    expect(todayOf(runtime)).toBe(1400n);
  });

  test.each([
    ['the scope is left unticked', ADSENSE, { scopes: ['openid'] }, 'tick its box'],
    ['the user has no AdSense', ADSENSE, { user: 'stranger' }, 'has no AdSense account'],
    [
      'the user has no AdMob',
      { type: 'adNetwork', label: '' },
      { user: 'stranger' },
      'Use a Google account that can see',
    ],
  ] as const)('saves and revokes nothing where %s', async (_, target, consent, words) => {
    const { agree, device, runtime, sentTo } = await setUp();
    expect(await agree(target, consent)).toEqual(failure(words));
    expect([sourcesOf(runtime), [...device.keychainItems], sentTo('/revoke')]).toEqual([
      [],
      [],
      [],
    ]);
  });

  test('opens no browser where the source could not be saved', async () => {
    const { device, signIn } = await setUp();
    await signIn.start({ ...ADSENSE, label: 'x'.repeat(41) });
    expect(signIn.current()).toEqual(failure('40 characters'));
    device.isOnline = false;
    await signIn.start(ADSENSE);
    expect(signIn.current()).toEqual(failure('offline'));
    const unset = createSignIn(await device.launch({ google: null }));
    await unset.start(ADSENSE);
    expect(unset.current()).toEqual(failure('not set up'));
    expect(device.openedPages).toEqual([]);
  });

  test('says so where no browser opens', async () => {
    const { device } = await setUp();
    const google = fakeGoogleClient(() => {
      throw new Error('No activity found');
    });
    const signIn = createSignIn(await device.launch({ google }));
    await signIn.start(ADSENSE);
    expect(signIn.current()).toEqual(failure('Could not open a browser'));
  });

  test('does not overwrite a secret that a kill left staged', async () => {
    const { connect, device, runtime, start } = await setUp();
    await connect('adNetwork');
    device.keychainItems.set(PENDING_ITEM, device.keychainItems.get(connectionItem(0)) ?? '');
    device.keychainItems.delete(connectionItem(0));
    await start();
    expect((await runtime.core.vault.read(sourcesOf(runtime)[0]!))?.value).toBe(
      REFRESH_TOKENS.adNetwork
    );
  });
});

describe('the return link', () => {
  test('is ignored with another state, and the right one still works', async () => {
    const { requests, signIn, start, tokens } = await setUp();
    const link = tokens.consent(await start());
    for (const query of ['state=other&code=1', 'code=1', 'state=&error=access_denied']) {
      expect(await follow(signIn, `${REDIRECT_URI}?${query}`)).toEqual({ step: 'waiting' });
    }
    expect(requests).toEqual([]);
    expect(await follow(signIn, link)).toEqual({ step: 'connected' });
  });

  test('works once, however often it arrives', async () => {
    const { device, runtime, sentTo, signIn, start, tokens } = await setUp();
    const link = tokens.consent(await start());
    await Promise.all([follow(signIn, link), follow(signIn, link)]);
    expect(await createSignIn(await device.launch()).receive(answerIn(link)!)).toBeNull();
    expect(sentTo('/token')).toHaveLength(1);
    expect(sourcesOf(runtime)).toHaveLength(1);
  });

  test('cannot bring the code of another sign-in, whose challenge differs', async () => {
    const { runtime, signIn, start, tokens } = await setUp();
    const { code } = answerIn(tokens.consent(await start()))!;
    const state = new URL(await start()).searchParams.get('state');
    const link = `${REDIRECT_URI}?state=${state}&code=${code}`;
    expect(await follow(signIn, link)).toEqual(failure('Invalid code verifier'));
    expect(sourcesOf(runtime)).toEqual([]);
  });

  test.each([
    ['access_denied', 'did not give access to AdSense'],
    ['admin_policy_enforced', '(admin_policy_enforced)'],
    ['Call this number now', 'finish the sign-in. Try again.'],
  ])('explains the error “%s”', async (error, words) => {
    const { device, signIn, start, tokens } = await setUp();
    expect(await follow(signIn, tokens.refuse(await start(), error))).toEqual(failure(words));
    expect(device.keychainItems.size).toBe(0);
  });

  test('is refused once the sign-in has expired', async () => {
    const { device, requests, signIn, start, tokens } = await setUp();
    const link = tokens.consent(await start());
    device.now += HOUR;
    expect(await follow(signIn, link)).toEqual(failure('expired'));
    expect(requests).toEqual([]);
  });
});

describe('giving up', () => {
  test('a second try replaces one that never came back', async () => {
    const { signIn, start, tokens } = await setUp();
    const [first, second] = [await start(), await start()];
    expect(await follow(signIn, tokens.consent(first))).toEqual({ step: 'waiting' });
    expect(await follow(signIn, tokens.consent(second))).toEqual({ step: 'connected' });
  });

  test('an abandoned sign-in leaves the keychain at a later launch', async () => {
    const { device, start } = await setUp();
    await start();
    device.now += HOUR;
    await (await device.launch()).wake();
    expect(device.keychainItems.size).toBe(0);
  });

  test('cancelling while waiting voids the link', async () => {
    const { device, signIn, start, tokens } = await setUp();
    const link = tokens.consent(await start());
    await signIn.cancel();
    expect(device.keychainItems.size).toBe(0);
    expect(await follow(signIn, link)).toEqual({ step: 'idle' });
  });

  test('a link still resumes a sign-in whose form was destroyed', async () => {
    const { signIn, start, tokens } = await setUp();
    const link = tokens.consent(await start());
    signIn.leave();
    expect(await follow(signIn, link)).toEqual({ step: 'connected' });
  });

  test('cancelling at once opens no browser', async () => {
    const { device, signIn } = await setUp();
    await Promise.all([signIn.start(ADSENSE), signIn.cancel()]);
    expect([device.openedPages, [...device.keychainItems]]).toEqual([[], []]);
  });

  test('cancelling during the first fetch saves nothing', async () => {
    const { accounts, agree, answers, device, runtime, signIn } = await setUp();
    accounts.adsPlatform.push({ id: OTHER_PUB });
    await agree();
    answers[REPORT] = () => signIn.cancel();
    await signIn.choose(PUB);
    expect(signIn.current()).toEqual({ step: 'idle' });
    expect([sourcesOf(runtime), [...device.keychainItems]]).toEqual([[], []]);
  });
});

describe('signing in again', () => {
  /** A connection whose grant is dead, with a day that has since left the sync window. */
  async function signedOut(type: 'adNetwork' | 'adsPlatform') {
    const world = await setUp();
    const { id } = await world.connect(type);
    world.device.now += 40 * 24 * HOUR;
    world.tokens.revoke('owner');
    await world.runtime.syncAll();
    return { ...world, target: { type, label: '', editingId: id } };
  }

  test.each(['adNetwork', 'adsPlatform'] as const)(
    'keeps the %s account and history, unasked',
    async (type) => {
      const { accounts, agree, runtime, target } = await signedOut(type);
      accounts[type].unshift({ id: OTHER_PUB });
      expect(await agree(target)).toEqual({ step: 'connected' });
      expect(sourcesOf(runtime)).toMatchObject([
        {
          connection: { id: target.editingId, account: { ref: PUB }, lastError: null },
          history: { entries: [{ amountMinor: 500 }] },
        },
      ]);
    }
  );

  test('asks before another account takes its place', async () => {
    const { accounts, agree, runtime, signIn, target } = await signedOut('adNetwork');
    accounts.adNetwork.push({ id: OTHER_PUB, users: ['other'] });
    expect(await agree(target, { user: 'other' })).toMatchObject({ choice: { replaces: PUB } });
    expect(sourcesOf(runtime)[0]?.connection.account.ref).toBe(PUB);
    await signIn.choose(OTHER_PUB);
    expect(sourcesOf(runtime)).toMatchObject([
      { connection: { account: { ref: OTHER_PUB } }, history: { entries: [] } },
    ]);
  });

  test('does not take an outage for a lost account', async () => {
    const { accounts, agree, answers, target } = await signedOut('adNetwork');
    accounts.adNetwork.unshift({ id: OTHER_PUB });
    answers[PUB] = () => googleError(503, 'UNAVAILABLE', 'Down.');
    expect(await agree(target)).toEqual(failure('unavailable'));
  });
});
