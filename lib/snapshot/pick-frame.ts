import type { Day } from '@/lib/calendar/day';
import type { Instant } from '@/lib/calendar/instant';

import type { Figures, SnapshotContent } from './snapshot';

export interface Shown extends Figures {
  /** Null outside the frames, where every figure is a dash. */
  readonly day: Day | null;
  readonly isStale: boolean;
}

/** What a surface shows at a moment. The Swift core makes the same choice. */
export function pickFrame(snapshot: SnapshotContent, now: Instant): Shown {
  const { frames, endsAt, fallback, staleAt } = snapshot;
  const begun = endsAt !== null && now < endsAt ? frames.filter(({ from }) => from <= now) : [];
  const frame = begun[begun.length - 1];
  const { today, month, last28, mrr, sparkline, age } = frame ?? fallback;
  const isStale = staleAt !== null && now >= staleAt;
  return { today, month, last28, mrr, sparkline, age, day: frame?.day ?? null, isStale };
}
