import type { Day } from '@/lib/calendar/day';
import type { Instant, Span } from '@/lib/calendar/instant';
import { dayNoon } from '@/lib/calendar/zone';
import type { Amount } from '@/lib/money/amount';
import type { CurrencyCode } from '@/lib/money/currencies';

export const ENTRY_KINDS = ['sale', 'adEarning', 'subscription', 'refund', 'payout'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

export interface RevenueEntry extends Amount {
  /** The date in the source's own zone. It picks the exchange rate. */
  readonly date: Day;
  /** When it happened, or null for a total of the whole `date`. */
  readonly at: Instant | null;
  readonly currency: CurrencyCode;
  readonly kind: EntryKind;
}

export interface SubscriptionSnapshot {
  readonly takenAt: Instant;
  readonly mrr: Amount;
  readonly currency: CurrencyCode;
  readonly activeSubscribers: number;
  readonly activeTrials: number;
  /** Subscribers lost over 28 days, and how many there were at the start. Null where unknown. */
  readonly churn: { readonly lost: number; readonly outOf: number } | null;
}

/** A part of one order's running refund total, on the day that it was first seen to happen. */
export interface BookedRefund extends Amount {
  readonly ref: string;
  readonly at: Instant;
  readonly currency: CurrencyCode;
  /** The whole order, refunded at once. The provider's total alone would book it the same again. */
  readonly isWhole: boolean;
}

/** All that one connection has earned, as far as it is known. */
export interface History {
  readonly timeZone: string;
  readonly entries: readonly RevenueEntry[];
  readonly snapshots: readonly SubscriptionSnapshot[];
  readonly refundBook: readonly BookedRefund[];
  /** What syncs have covered, in order. Time outside these is unknown, not zero. */
  readonly covered: readonly Span[];
  /** Entries before this were folded to whole days, so they no longer fit every zone exactly. */
  readonly foldedBefore: Instant;
}

export const EMPTY_HISTORY: History = {
  timeZone: 'UTC',
  entries: [],
  snapshots: [],
  refundBook: [],
  covered: [],
  foldedBefore: 0,
};

/** A whole day's total counts at its noon, which lies in the local day that it overlaps most. */
export function instantOf(entry: RevenueEntry, sourceZone: string): Instant {
  return entry.at ?? dayNoon(entry.date, sourceZone);
}
