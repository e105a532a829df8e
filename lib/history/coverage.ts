import type { Span } from '@/lib/calendar/instant';
import { dayAt, dayStart } from '@/lib/calendar/zone';

import type { History } from './history';

/** Adds a sync's span. Nothing can be known past its end, whatever an earlier clock claimed. */
export function extendCoverage(history: History, synced: Span): Span[] {
  const earlier = history.covered.filter((span) => span.from < synced.from);
  const latest = earlier.pop();
  if (!latest) return [synced];
  if (latest.to >= synced.from) return [...earlier, { from: latest.from, to: synced.to }];
  // A gap opens, so the source's day that was under way at the last sync stays unfinished.
  const finished = dayStart(dayAt(latest.to, history.timeZone), history.timeZone);
  return [...earlier, { from: latest.from, to: finished }, synced];
}

/** Whether syncs have covered all of `span`, with entries exact enough for any zone. */
export function covers(history: History, span: Span): boolean {
  return (
    span.from >= history.foldedBefore &&
    history.covered.some(({ from, to }) => from <= span.from && to >= span.to)
  );
}

/** Whether a sync has run since `span` began, and reached back to its start. */
export function hasSyncedIn(history: History, span: Span): boolean {
  return covers(history, { from: span.from, to: span.from });
}
