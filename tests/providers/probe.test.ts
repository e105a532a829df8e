import { afterEach, describe, expect, it, vi } from 'vitest';

import { runProbe } from '@/scripts/probe/run-probe';

import { closedAfterTest, LAST_MONTH, NOW, TODAY, usd } from '../contract/connected';
import { freelancerSubject } from '../contract/subjects/freelancer';
import { lemonSqueezySubject } from '../contract/subjects/lemon-squeezy';
import { revenueCatSubject } from '../contract/subjects/revenuecat';
import { tossPaymentsSubject } from '../contract/subjects/toss-payments';
import type { Subject } from '../contract/subject';
import type { FakeApi } from '../fakes/fake-provider';
import { fakeRevenueCat } from '../fakes/revenuecat';
import { serveOnLoopback } from '../support/loopback';

afterEach(() => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
});

async function probe({ type, draft }: Subject, api: FakeApi, ...flags: string[]) {
  const { origin } = await closedAfterTest(serveOnLoopback(api));
  vi.stubEnv('SOURCE_SECRET', draft.secret);
  vi.stubEnv('TZ', 'UTC');
  const log = vi.spyOn(console, 'log').mockImplementation(() => undefined);
  const error = vi.spyOn(console, 'error').mockImplementation(() => undefined);
  const account = draft.accountRef ? ['--account', draft.accountRef] : [];
  const options = ['--origin', origin, '--now', NOW, '--currency', 'USD'];
  const status = await runProbe([type, ...account, ...options, ...flags]);
  return { status, out: log.mock.calls.join('\n'), err: error.mock.calls.join('\n') };
}

describe.each([lemonSqueezySubject, revenueCatSubject, tossPaymentsSubject, freelancerSubject])(
  '$type',
  (subject) => {
    const earnings = [usd(TODAY, 11.99), usd(LAST_MONTH, 48)];

    it('prints the figures as one JSON object', async () => {
      const { status, out } = await probe(subject, subject.fake(earnings), '--json');
      expect(status).toBe(0);
      expect(JSON.parse(out)).toEqual({
        status: 'connected',
        error: null,
        currency: 'USD',
        todayMinor: 1199,
        monthMinor: 1199,
        last28Minor: 5999,
        tomorrowMinor: 0,
        mrrMinor: 0,
        subscribers: 0,
        notConverted: [],
      });
    });

    it('prints them as text', async () => {
      const { out } = await probe(subject, subject.fake(earnings));
      expect(out).toMatch(/^Last 28 days .*59[.,]99/m);
    });

    it('exits with 1 on a rejected key, which it never prints', async () => {
      const api = () => subject.error(401, `No key ${subject.draft.secret}`);
      const { status, out, err } = await probe(subject, api, '--json');
      expect([status, err]).toEqual([1, '']);
      expect(JSON.parse(out)).toMatchObject({
        status: 'error',
        error: expect.stringMatching(/^Credentials rejected\. No key \[hidden\]\./),
      });
    });
  }
);

it('prints RevenueCat’s MRR and subscribers', async () => {
  const { accountRef: id, secret: key } = revenueCatSubject.draft;
  const api = fakeRevenueCat([{ id, key, metrics: { mrr: 1043, active_subscriptions: 212 } }]);
  const { out } = await probe(revenueCatSubject, api, '--json');
  expect(JSON.parse(out)).toMatchObject({ mrrMinor: 104_300, subscribers: 212 });
});
