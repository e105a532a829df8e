import type { Instant } from '@/lib/calendar/instant';
import { type FineUnits, fromFine, toFine } from '@/lib/money/amount';
import type { CurrencyCode } from '@/lib/money/currencies';

import type { BookedRefund } from './history';

/** All that has been refunded of one order so far, where a provider tells no more than that. */
export interface RefundTotal {
  readonly total: FineUnits;
  readonly currency: CurrencyCode;
  /** The provider's best date for the latest part. */
  readonly at: Instant;
  /** Nothing is left to refund, so the total and its date will not move again. */
  readonly isFinal: boolean;
}

/** By order. Null says that the order was seen and has no refund. */
export type RefundTotals = ReadonlyMap<string, RefundTotal | null>;

function rebook(ref: string, held: readonly BookedRefund[], seen: RefundTotal): BookedRefund[] {
  const parts: BookedRefund[] = [];
  let unbooked = seen.total;
  for (const part of held) {
    if (unbooked === 0n || part.currency !== seen.currency) break;
    const kept = toFine(part) < unbooked ? toFine(part) : unbooked;
    parts.push({ ...part, ...fromFine(kept) });
    unbooked -= kept;
  }
  const { at, currency, isFinal } = seen;
  if (unbooked > 0n) parts.push({ ref, at, currency, isWhole: false, ...fromFine(unbooked) });
  return parts.map((part) => ({
    ...part,
    isWhole: isFinal && parts.length === 1 && part.at === at,
  }));
}

interface Horizons {
  /** A whole refund need not be remembered once it is older than this. */
  readonly settledBefore: Instant;
  /** Nor any other that is finished or out of a sync's reach, once it is older than this. */
  readonly forgottenBefore: Instant;
}

/** Books what the totals hold beyond the book, so each part of a refund stays on its own day. */
export function updateRefundBook(
  book: readonly BookedRefund[],
  totals: RefundTotals,
  { settledBefore, forgottenBefore }: Horizons
): BookedRefund[] {
  const byOrder = new Map<string, BookedRefund[]>();
  for (const part of book) byOrder.set(part.ref, [...(byOrder.get(part.ref) ?? []), part]);
  for (const [ref, seen] of totals) {
    if (seen) byOrder.set(ref, rebook(ref, byOrder.get(ref) ?? [], seen));
    else byOrder.delete(ref);
  }
  return [...byOrder].flatMap(([ref, parts]) => {
    const seen = totals.get(ref);
    if (seen && !seen.isFinal) return parts;
    const isNeeded = parts.some((it) => it.at >= (it.isWhole ? settledBefore : forgottenBefore));
    return isNeeded ? parts : [];
  });
}
