import { describe, expect, it } from 'vitest';

import { sendWithAxios } from '@/lib/http/axios-transport';

import { type FakeReply, json } from '../fakes/fake-provider';
import { behindItsProvider, NAMED_SUBJECTS, setUp, TODAY, usd } from './connected';

const BACKOFF = [2000, 4000, 8000];
const HTML = { headers: { 'content-type': 'text/html' }, body: '<!doctype html><h1>Hello</h1>' };

function withRetryAfter(reply: FakeReply, value: string): FakeReply {
  return { ...reply, headers: { ...reply.headers, 'retry-after': value } };
}

describe.each(NAMED_SUBJECTS)('%s', (name, subject) => {
  const { draft, oddThrottle, paging } = subject;
  const throttle = subject.error(429, 'Too many requests');

  /** The provider gives this reply so many times, and then its usual one. */
  async function answering(reply: FakeReply, times = Infinity) {
    const app = await behindItsProvider(subject);
    let left = times;
    app.meddle((_request, usual) => ((left -= 1) >= 0 ? reply : usual()));
    return app;
  }

  it('saves nothing for a wrong key', async () => {
    const app = await setUp(subject, [usd(TODAY, 1)]);
    await expect(app.connect({ ...draft, secret: `${draft.secret}x` })).rejects.toThrow(
      /^(Credentials rejected|Sign in again)\./
    );
    expect(app.runtime.core.repository.current().sources).toEqual([]);
    expect(app.device.keychainItems.size).toBe(0);
  });

  it('refuses the same account a second time', async () => {
    const app = await behindItsProvider(subject);
    await expect(app.connect()).rejects.toThrow(/already connected/);
    expect(app.figures()).toEqual([1200, 1200, 4200]);
  });

  it.each([401, 403])('gives the provider’s words for a %i, with no retry', async (status) => {
    const app = await answering(subject.error(status, 'That key was withdrawn'));
    await app.expectFailure('rejected', /^Credentials rejected\. That key was withdrawn\./);
    expect(app.device.waits).toEqual([]);
  });

  it('clears the error once the provider answers again', async () => {
    const app = await answering(subject.error(400, 'Not now'));
    await app.expectFailure('refused', /HTTP 400.*Not now/);
    app.meddle();
    await app.expectSuccess();
  });

  it('gives up on a 429 after waits of 2, 4 and 8 s', async () => {
    const app = await answering(throttle);
    await app.expectFailure('rateLimited', /rate limit/);
    expect(app.device.waits).toEqual(BACKOFF);
  });

  it.each([429, 500])('succeeds on the last retry after three replies of %i', async (status) => {
    const app = await answering(subject.error(status, 'Wait'), 3);
    await app.expectSuccess();
    expect(app.device.waits).toEqual(BACKOFF);
  });

  if (oddThrottle) {
    it('retries its odd throttle, and never blames the credentials', async () => {
      const app = await answering(oddThrottle);
      const passing = expect.stringMatching(/^(rateLimited|unavailable)$/);
      await app.expectFailure(passing, /^(?!Credentials rejected).*Try again/);
      expect(app.device.waits).toEqual(BACKOFF);
    });
  }

  it.each([
    ['1', 2000],
    ['60', 60_000],
    ['Wed, 06 Jan 2027 14:01:30 GMT', 30_000],
    ['soon', 2000],
  ])('with Retry-After: %s, waits %i ms', async (value, wait) => {
    const app = await answering(withRetryAfter(throttle, value), 1);
    await app.expectSuccess();
    expect(app.device.waits).toEqual([wait]);
  });

  it('ends the sync at a Retry-After over 60 s, and says when to come back', async () => {
    const app = await answering(withRetryAfter(throttle, '61'));
    await app.expectFailure('rateLimited', /Try again after 14:03\./);
    expect(app.device.waits).toEqual([]);
    expect(app.error()?.retryAt).toBe(app.device.now + 61_000);
  });

  it.each([
    ['its own 500', subject.error(500, 'Broken')],
    ['a gateway’s 502 page', { status: 502, ...HTML }],
    ['an empty 503', { status: 503, body: '' }],
  ])('gives up on %s after three retries', async (_what, reply) => {
    const app = await answering(reply);
    await app.expectFailure('unavailable', /^[^<]* is unavailable \(HTTP 50\d\)[^<]*$/);
    expect(app.device.waits).toEqual(BACKOFF);
  });

  it('tells of a time-out', async () => {
    const app = await behindItsProvider(subject);
    await app.divert(
      () => undefined,
      (silent) => (request) => silent.transport({ ...request, timeoutMs: 30 })
    );
    await app.expectFailure('timeout', /took too long/);
  });

  it.each([
    ['an HTML page', { status: 200, ...HTML }],
    ['an empty body', { status: 200, body: '' }],
    ['null', json(null)],
    ['an empty object', json({})],
    ['a list of something else', json([{ name: 'other' }])],
    ['an error body', { ...subject.error(500, 'Broken'), status: 200 }],
  ])('does not read %s with status 200 as zero', async (_what, reply) => {
    const app = await answering(reply);
    await app.expectFailure('badReply', /^Could not read the reply/);
  });

  it('refuses a cut-off body', async () => {
    const app = await behindItsProvider(subject);
    app.meddle(async (_request, usual) => {
      const reply = await usual();
      return { ...reply, body: reply.body.slice(0, -1) };
    });
    await app.expectFailure('badReply', /cut off/);
  });

  it('tells of a connection that drops midway', async () => {
    const app = await behindItsProvider(subject);
    await app.divert((_request, response) => {
      response.writeHead(200, { 'content-length': 500 }).write('[]', () => response.destroy());
    });
    await app.expectFailure('unreachable', /Could not reach/);
  });

  if (paging) {
    it.each([
      ['refused', subject.error(400, 'Bad cursor')],
      ['unavailable', subject.error(500, 'Broken')],
    ])('saves no part of a window whose later page is %s', async (kind, reply) => {
      const app = await behindItsProvider(subject);
      app.meddle((request) => (paging.isLaterPage(request) ? reply : paging.endlessPage(1, TODAY)));
      await app.expectFailure(kind, /Bad cursor|Broken/);
    });
  }

  it.each([400, 401, 429, 500])('hides a secret that a %i echoes', async (status) => {
    const app = await behindItsProvider(subject);
    app.meddle(({ headers }) => {
      const sent = Object.values(headers).filter((value) => {
        return [draft.secret, ...(subject.otherSecrets ?? [])].some((it) => value?.includes(it));
      });
      return subject.error(status, `Bad key ${draft.secret} in ${sent.join()}`);
    });
    await app.runtime.syncAll();
    expect(app.error()?.message).toContain('Bad key [hidden] in');
    app.expectNoSecret();

    await app.runtime.deleteConnection(app.source().connection.id);
    const thrown = await app.connect().catch((error) => error);
    expect(thrown.message).toContain('Bad key [hidden] in');
    app.expectNoSecret(thrown, thrown.message, thrown.stack);
  });

  it('sends the user to the phone app or the probe where a browser is refused', async () => {
    const app = await behindItsProvider(subject);
    // To a page, a cross-origin refusal is a request that ends with no reply.
    await app.divert(
      (request) => request.destroy(),
      ({ origin }) =>
        (request) =>
          sendWithAxios({ ...request, url: origin }, 'browser')
    );
    await app.expectFailure('blockedByBrowser', /use the phone app or the probe/);
    expect(app.error()?.message).toContain(name);
  });
});
