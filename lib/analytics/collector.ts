import { MINUTE, SECOND } from '@/lib/calendar/instant';
import type { HttpEdges } from '@/lib/http/client';
import type { Connectivity } from '@/lib/network/connectivity';

import type { Analytics, AnalyticsEvent } from './analytics';
import { type AppBuild, encodeLogs, verdictOn } from './otlp';
import type { Outbox } from './outbox';

const BATCH_SIZE = 50;
const SEND_AT_COUNT = 20;
const SEND_AFTER = 30 * SECOND;
const TIMEOUT = 15 * SECOND;
const FIRST_BACKOFF = 5 * SECOND;
const LONGEST_BACKOFF = 5 * MINUTE;

interface CollectorParts extends HttpEdges {
  readonly url: string;
  readonly build: AppBuild;
  readonly connectivity: Connectivity;
  readonly outbox: Outbox;
  /** Runs before each request, so that a withdrawal made outside the app is never missed. */
  confirmConsent(): Promise<void>;
  onDelivery(): void;
}

/** Since the launch. */
export interface Tally {
  readonly accepted: number;
  readonly rejected: number;
}

export interface CollectorAnalytics extends Analytics {
  /** Sends what waits, without gathering more. It never cuts a backoff short. */
  flush(): void;
  tally(): Tally;
}

/** The jitter keeps every install from coming back at once after an outage. */
function backoff(failures: number): number {
  return Math.min(FIRST_BACKOFF * 2 ** failures, LONGEST_BACKOFF) * (1 - Math.random() / 2);
}

/** Sends the outbox to a publisher's own collector, one request at a time. */
export function createCollectorAnalytics(parts: CollectorParts): CollectorAnalytics {
  const { url, build, outbox, clock, transport, connectivity } = parts;
  /** Set while the sender runs. Aborting it ends the wait for more events. */
  let gathering: AbortController | null = null;
  let inFlight: { readonly batch: AnalyticsEvent[]; readonly call: AbortController } | null = null;
  let tally: Tally = { accepted: 0, rejected: 0 };

  /** Resolves to the least wait before another try, or to null where none is needed. */
  async function sendBatch(): Promise<number | null> {
    const isOnline = await connectivity.isOnline();
    if (isOnline) await parts.confirmConsent();
    outbox.dropExpired();
    if (!isOnline) return 0;
    // A request that held two ids would link them.
    const batch = outbox
      .events()
      .filter(({ sessionId }, _index, [first]) => sessionId === first?.sessionId)
      .slice(0, BATCH_SIZE);
    if (batch.length === 0) return null;

    inFlight = { batch, call: new AbortController() };
    const reply = await transport({
      method: 'POST',
      url,
      headers: { 'Content-Type': 'application/json' },
      body: encodeLogs(batch, build),
      timeoutMs: TIMEOUT,
      signal: inFlight.call.signal,
    });
    inFlight = null;
    const verdict = verdictOn(reply, batch.length, clock.now());
    if ('retryAfter' in verdict) return verdict.retryAfter;

    outbox.keepOnly((event) => !batch.includes(event));
    tally = {
      accepted: tally.accepted + batch.length - verdict.rejected,
      rejected: tally.rejected + verdict.rejected,
    };
    parts.onDelivery();
    return null;
  }

  async function drain(): Promise<void> {
    gathering = new AbortController();
    await clock.sleep(SEND_AFTER, gathering.signal);
    let failures = 0;
    while (outbox.events().length > 0) {
      const wait = await sendBatch().catch(() => 0);
      if (wait === null) failures = 0;
      else await clock.sleep(Math.max(wait, backoff(failures++)), new AbortController().signal);
    }
    gathering = null;
  }

  function send(isUrgent: boolean): void {
    if (!gathering && outbox.events().length > 0) void drain();
    if (isUrgent) gathering?.abort();
  }

  return {
    events: outbox.events,
    tally: () => tally,
    flush: () => send(true),
    record(event) {
      outbox.record(event);
      send(outbox.events().length >= SEND_AT_COUNT);
    },
    keepOnly(isKept) {
      outbox.keepOnly(isKept);
      if (inFlight && !inFlight.batch.every(isKept)) inFlight.call.abort();
    },
  };
}
