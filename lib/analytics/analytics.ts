import type { Instant } from '@/lib/calendar/instant';

import type { EventName, Props } from './catalogue';

export const MAX_EVENTS_IN_MEMORY = 200;

export interface AnalyticsEvent {
  /** Stays the same in a resend, so that a collector can drop the duplicate. */
  readonly uid: string;
  readonly at: Instant;
  readonly name: EventName;
  readonly props: Props;
  /** The anonymous id. */
  readonly sessionId: string;
  /** Only while tracking is granted. */
  readonly installId: string | null;
}

/** Where events go. Only the gate hands it any. */
export interface Analytics {
  record(event: AnalyticsEvent): void;
  /** What it still holds, oldest first. */
  events(): readonly AnalyticsEvent[];
  /** Forgets every event that fails the test, at once. */
  keepOnly(isKept: (event: AnalyticsEvent) => boolean): void;
}

/** The default. It keeps the latest events, and they end with the process. */
export function createMemoryAnalytics(): Analytics {
  let events: AnalyticsEvent[] = [];
  return {
    record(event) {
      if (events.push(event) > MAX_EVENTS_IN_MEMORY) events.shift();
    },
    events: () => events,
    keepOnly: (isKept) => void (events = events.filter(isKept)),
  };
}
