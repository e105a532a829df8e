import type { Clock } from '@/lib/clock/clock';
import type { ConsentState } from '@/lib/consent/consent-state';

import { type AnalyticsEvent, MAX_EVENTS_IN_MEMORY } from './analytics';
import type { AnonymousId } from './anonymous-id';
import { type EventName, isEventName, listedProps, type Track } from './catalogue';

/** These come with nobody there. As activity, background syncs would keep one id alive for days. */
const UNATTENDED: readonly EventName[] = ['sync.finished', 'app.failed'];

interface GateParts {
  readonly clock: Pick<Clock, 'now'>;
  newId(): string;
  readonly anonymousId: AnonymousId;
  consent(): ConsentState;
  pass(event: AnalyticsEvent): void;
}

/** The one way in for every event. */
export interface Gate {
  readonly track: Track;
  /** Lets through what was recorded while consent was loading. */
  release(): void;
}

export function createGate({ clock, newId, anonymousId, consent, pass }: GateParts): Gate {
  const held: Pick<AnalyticsEvent, 'at' | 'name' | 'props'>[] = [];

  function release(): void {
    const { stage, installId } = consent();
    if (stage === 'loading') return;
    for (const event of held.splice(0)) {
      const idAt = UNATTENDED.includes(event.name) ? anonymousId.peek : anonymousId.stamp;
      pass({ ...event, uid: newId(), sessionId: idAt(event.at), installId });
    }
  }

  return {
    release,
    track(name, props) {
      try {
        if (!isEventName(name) || held.length >= MAX_EVENTS_IN_MEMORY) return;
        held.push({ at: Math.floor(clock.now()), name, props: listedProps(name, props) });
        release();
      } catch {
        // A lost event is better than a broken sync or purchase.
      }
    },
  };
}
