import { type Instant, QUARTER_HOUR } from '@/lib/calendar/instant';
import { type FineUnits, fromFine, toFine } from '@/lib/money/amount';

import type { RevenueEntry } from './history';

/**
 * Merges entries of one kind and currency by UTC quarter-hour, which no midnight falls inside,
 * and those before `wholeDaysBefore` by day. So the size is bounded by time, not by sales.
 */
export function foldEntries(
  entries: readonly RevenueEntry[],
  wholeDaysBefore: Instant
): RevenueEntry[] {
  const folds = new Map<string, { entry: RevenueEntry; at: Instant | null; sum: FineUnits }>();
  for (const entry of entries) {
    const at =
      entry.at === null || entry.at < wholeDaysBefore
        ? null
        : Math.floor(entry.at / QUARTER_HOUR) * QUARTER_HOUR;
    const key = `${entry.kind}${entry.currency}${at ?? entry.date}`;
    const fold = folds.get(key);
    if (fold) fold.sum += toFine(entry);
    else folds.set(key, { entry, at, sum: toFine(entry) });
  }
  const folded: RevenueEntry[] = [];
  for (const { entry, at, sum } of folds.values()) {
    if (sum === 0n) continue;
    const { amountMinor, fraction } = fromFine(sum);
    const { date, currency, kind } = entry;
    folded.push({ date, at, amountMinor, fraction, currency, kind });
  }
  return folded;
}
