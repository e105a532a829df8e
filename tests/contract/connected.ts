import type { RequestListener } from 'node:http';

import { expect, onTestFinished } from 'vitest';

import type { Transport } from '@/lib/http/transport';
import { providerOf } from '@/lib/sources/registry';

import type { FakeApi, FakeReply, FakeRequest } from '../fakes/fake-provider';
import { createDevice } from '../support/device';
import { listenOnLoopback, type Loopback, serveOnLoopback } from '../support/loopback';
import type { Earning, Subject } from './subject';
import { SUBJECTS } from './subjects';

/** Still 6 January in Korea, and already so in California. */
export const NOW = '2027-01-06T14:00:00Z';
export const TODAY = '2027-01-06T12:00:00Z';
export const THIS_MONTH = '2027-01-03T12:00:00Z';
export const LAST_MONTH = '2026-12-20T12:00:00Z';

/** For `describe.each`. */
export const NAMED_SUBJECTS = SUBJECTS.map((it) => [providerOf(it.type).name, it] as const);

export function usd(at: string, amount: number, more: Partial<Earning> = {}): Earning {
  return { at, amount, currency: 'USD', ...more };
}

export async function closedAfterTest(opening: Promise<Loopback>): Promise<Loopback> {
  const server = await opening;
  onTestFinished(() => server.close());
  return server;
}

/** Answers in the provider's place. `usual` gives the reply that it would have sent. */
type Meddler = (
  request: FakeRequest,
  usual: () => Promise<FakeReply>
) => FakeReply | Promise<FakeReply>;

/** The app on a test device, and one provider's fake on loopback. Nothing is connected yet. */
export async function setUp(subject: Subject, earnings: Earning[], timeZone = 'UTC') {
  let api: FakeApi = subject.fake(earnings);
  let meddler: Meddler = (_request, usual) => usual();
  const server = await closedAfterTest(
    serveOnLoopback((request) => {
      const usual = async () => api(request);
      return subject.asksForRevenue(request) ? meddler(request, usual) : usual();
    })
  );
  const device = createDevice({ transport: server.transport, now: NOW, timeZone });
  const runtime = await device.launch(subject.edges);

  const app = {
    device,
    runtime,
    server,
    connect: (draft = subject.draft) => runtime.addConnection(subject.type, draft),
    source: () => runtime.core.repository.current().sources[0]!,
    error: () => app.source().connection.lastError,

    /** Today, this month and the last 28 days, in minor units. */
    figures() {
      const { today, month, last28 } = runtime.overview().totals;
      return [today, month, last28].map(({ isKnown, minor }) => (isKnown ? Number(minor) : null));
    },
    setEarnings(next: Earning[]) {
      api = subject.fake(next);
    },
    /** From now on, requests for revenue go to `next`. With none, the fake answers again. */
    meddle(next: Meddler = (_request, usual) => usual()) {
      meddler = next;
    },
    /** For what a finished reply cannot express: requests for revenue go to a bare server. */
    async divert(
      listener: RequestListener,
      through = (bare: Loopback): Transport => bare.transport
    ) {
      const diverted = through(await closedAfterTest(listenOnLoopback(listener)));
      device.transport = (request) => {
        const seen = { ...request, url: new URL(request.url), body: request.body ?? '' };
        return (subject.asksForRevenue(seen) ? diverted : server.transport)(request);
      };
    },
    expectNoSecret(...shown: unknown[]) {
      const text = JSON.stringify([shown, [...device.stored], runtime.core.repository.current()]);
      for (const secret of [subject.draft.secret, ...(subject.otherSecrets ?? [])]) {
        expect(text).not.toContain(secret.slice(0, 16));
        expect(text).not.toContain(secret.slice(-16));
      }
    },
  };
  return app;
}

export async function connected(subject: Subject, earnings: Earning[], timeZone?: string) {
  const app = await setUp(subject, earnings, timeZone);
  await app.connect();
  return app;
}

/** A source with saved figures, whose provider has since earned more. */
export async function behindItsProvider(subject: Subject) {
  const app = await connected(subject, [usd(TODAY, 12), usd(LAST_MONTH, 30)]);
  const before = app.source();
  app.setEarnings([usd(TODAY, 17), usd(LAST_MONTH, 30)]);
  app.device.now += 60_000;

  return {
    ...app,
    async expectFailure(kind: string, message: RegExp) {
      await app.runtime.syncAll();
      expect(app.error()).toMatchObject({ kind, message: expect.stringMatching(message) });
      expect(app.figures()).toEqual([1200, 1200, 4200]);
      expect(app.source().history).toEqual(before.history);
      expect(app.source().connection.lastSyncAt).toBe(before.connection.lastSyncAt);
      expect(app.device.keychainItems.size).toBe(1);
      app.expectNoSecret();
    },
    async expectSuccess() {
      await app.runtime.syncAll();
      expect(app.error()).toBeNull();
      expect(app.figures()).toEqual([1700, 1700, 4700]);
    },
  };
}
