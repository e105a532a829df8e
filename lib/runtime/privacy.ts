import { type AnalyticsEvent, createMemoryAnalytics } from '@/lib/analytics/analytics';
import { createAnonymousId } from '@/lib/analytics/anonymous-id';
import type { Track } from '@/lib/analytics/catalogue';
import { createCollectorAnalytics, type Tally } from '@/lib/analytics/collector';
import { createGate } from '@/lib/analytics/gate';
import { logsUrlOf } from '@/lib/analytics/otlp';
import { createOutbox } from '@/lib/analytics/outbox';
import { type Consent, createConsent } from '@/lib/consent/consent';

import type { Edges } from './edges';

/** What analytics holds right now, for the user to see. */
export interface Activity {
  /** The id that the next event would carry. */
  readonly id: string;
  /** Newest first. */
  readonly events: readonly AnalyticsEvent[];
  readonly waiting: readonly AnalyticsEvent[];
  readonly tally: Tally | undefined;
}

/** Consent and analytics, wired so that the second follows the first at once. */
export interface Privacy {
  readonly consent: Omit<Consent, 'renewInstallId' | 'erase'>;
  readonly track: Track;
  /** Null in a build with no collector. */
  readonly collectorHost: string | null;
  activity(): Activity;
  /** Tells of each change of consent, and each event recorded or delivered. */
  subscribe(listener: () => void): () => void;
  resetId(): Promise<void>;
  /** For when the process may end: starts sending, and resolves once the queue is saved. */
  flush(): Promise<void>;
  erase(): Promise<void>;
}

export function createPrivacy(edges: Edges): Privacy {
  const { clock, newId } = edges;
  const url = edges.analyticsAddress ? logsUrlOf(edges.analyticsAddress) : null;
  const listeners = new Set<() => void>();
  const notify = (): void => listeners.forEach((listener) => listener());

  const consent = createConsent({ ...edges, analyticsAddress: url }, followConsent);
  const anonymousId = createAnonymousId(newId);
  const memory = createMemoryAnalytics();
  const outbox = createOutbox(edges.disk, clock);
  const hooks = { confirmConsent: consent.refresh, onDelivery: notify };
  const collector = url ? createCollectorAnalytics({ ...edges, ...hooks, url, outbox }) : null;
  const gate = createGate({
    clock,
    newId,
    anonymousId,
    consent: consent.current,
    pass(event) {
      memory.record(event);
      collector?.record(event);
      notify();
    },
  });
  let followed = consent.current();

  const hasNoOldId = ({ installId }: AnalyticsEvent): boolean =>
    installId === null || installId === consent.current().installId;

  function followConsent(): void {
    const before = followed;
    followed = consent.current();
    const { stage, installId, sharingPermit } = followed;
    // While consent is unreadable the stored queue is left alone: it may yet turn out to be allowed.
    const isNewSharing =
      stage === 'ready' && (before.stage !== 'ready' || sharingPermit !== before.sharingPermit);
    const isNewId = installId !== before.installId;

    if (isNewSharing || isNewId) anonymousId.renew();
    // It opens first, so that nothing is written over a backlog that has not been read.
    if (isNewSharing) void outbox.open(sharingPermit, hasNoOldId).then(collector?.flush);
    else if (isNewId && before.installId) outbox.overwrite();
    collector?.keepOnly((event) => !isNewSharing && hasNoOldId(event));
    memory.keepOnly(hasNoOldId);
    gate.release();
    notify();
  }

  return {
    consent,
    track: gate.track,
    collectorHost: url && new URL(url).host,
    activity() {
      const waiting = [...outbox.events()];
      const recent = new Set(memory.events());
      return {
        id: consent.current().installId ?? anonymousId.peek(clock.now()),
        events: [...waiting.filter((event) => !recent.has(event)), ...recent].reverse(),
        waiting,
        tally: collector?.tally(),
      };
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    resetId() {
      anonymousId.renew();
      notify();
      return consent.renewInstallId();
    },
    flush() {
      collector?.flush();
      return outbox.save();
    },
    async erase() {
      try {
        await consent.erase();
      } finally {
        memory.keepOnly(() => false);
        anonymousId.renew();
        notify();
        await outbox.save();
      }
    },
  };
}
