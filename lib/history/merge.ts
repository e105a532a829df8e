import { shiftDay } from '@/lib/calendar/day';
import { DAY, type Instant, isWithin, type Span } from '@/lib/calendar/instant';
import { dayAt, dayStart } from '@/lib/calendar/zone';
import { fromFine, toFine } from '@/lib/money/amount';

import { extendCoverage } from './coverage';
import { foldEntries } from './fold';
import {
  type BookedRefund,
  type History,
  instantOf,
  type RevenueEntry,
  type SubscriptionSnapshot,
} from './history';
import { type RefundTotals, updateRefundBook } from './refund-book';

export const KEPT_DAYS = 400;

/** The furthest that a figure looks back is the first of last month: 61 days, plus zones. */
export const TIMED_DAYS = 65;

/** One sync's answer: everything that the source holds for `span`. */
export interface SyncedWindow {
  readonly timeZone: string;
  readonly span: Span;
  readonly entries: readonly RevenueEntry[];
  readonly refundTotals: RefundTotals;
}

function refundEntry(part: BookedRefund, timeZone: string): RevenueEntry {
  const { at, currency } = part;
  return { date: dayAt(at, timeZone), at, currency, kind: 'refund', ...fromFine(-toFine(part)) };
}

/** Replaces the window whole, and leaves every date outside it as it was. */
export function mergeWindow(history: History, window: SyncedWindow, now: Instant): History {
  const { timeZone, span } = window;
  const daysAgo = (days: number): Instant => {
    return dayStart(shiftDay(dayAt(now, timeZone), -days), timeZone);
  };
  const keptFrom = daysAgo(KEPT_DAYS);
  const foldedBefore = daysAgo(TIMED_DAYS);

  const refundBook = updateRefundBook(history.refundBook, window.refundTotals, {
    settledBefore: foldedBefore,
    forgottenBefore: keptFrom,
  });
  const outside = history.entries.filter((entry) => {
    const at = instantOf(entry, timeZone);
    return at >= keptFrom && !isWithin(at, span);
  });
  const refunds = refundBook
    .filter((part) => isWithin(part.at, span))
    .map((part) => refundEntry(part, timeZone));

  return {
    ...history,
    timeZone,
    entries: foldEntries(outside.concat(window.entries, refunds), foldedBefore),
    refundBook,
    covered: extendCoverage(history, { from: span.from, to: Math.min(span.to, now) }).filter(
      ({ to }) => to > keptFrom
    ),
    // After the clock was turned back, days once folded stay so until a window replaces them.
    foldedBefore: Math.max(foldedBefore, Math.min(history.foldedBefore, span.from)),
  };
}

/** Keeps each day's last snapshot. One from a clock that ran ahead would hide every later one. */
export function addSnapshot(history: History, snapshot: SubscriptionSnapshot): History {
  const startOfUtcDay = Math.floor(snapshot.takenAt / DAY) * DAY;
  const kept = { from: startOfUtcDay - KEPT_DAYS * DAY, to: startOfUtcDay };
  const earlier = history.snapshots.filter(({ takenAt }) => isWithin(takenAt, kept));
  return { ...history, snapshots: [...earlier, snapshot] };
}
