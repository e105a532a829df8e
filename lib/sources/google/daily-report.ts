import * as v from 'valibot';

import { type Day, type DayRange, isDay } from '@/lib/calendar/day';
import { spanOf } from '@/lib/calendar/zone';
import { badReply } from '@/lib/http/faults';
import { quoteSafely } from '@/lib/http/redact';
import { isCurrency } from '@/lib/money/currencies';
import type { Ratio } from '@/lib/money/ratio';

import type { Account, EntryBatch } from '../kit/adapter';
import { createBatch } from '../kit/batch';

/** AdMob writes `20270106` and AdSense `2027-01-06`. */
export const dayField = v.pipe(
  v.string(),
  v.transform((text) => text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')),
  v.check(isDay)
);

export function dateParts(day: Day): { year: number; month: number; day: number } {
  return {
    year: Number(day.slice(0, 4)),
    month: Number(day.slice(5, 7)),
    day: Number(day.slice(8)),
  };
}

export interface DailyReport {
  /** The dates that were asked for, in the account's zone. */
  readonly days: DayRange;
  readonly currency: string | null;
  readonly rows: readonly unknown[];
  /** Reads one of `rows`. Its amount is in major units. */
  readonly rowSchema: v.GenericSchema<unknown, { date: Day; amount: Ratio }>;
  readonly warnings: readonly string[];
}

/** A day with no row earned nothing. */
export function bookReport(
  name: string,
  account: Account,
  { days, currency, rows, rowSchema, warnings }: DailyReport,
  secrets: readonly string[]
): EntryBatch {
  const code = currency?.toUpperCase() ?? '';
  // Every row is in this currency, so skipping them would replace the window with zero.
  if (rows.length > 0 && !isCurrency(code)) throw badReply(name, 'its currency is not known');
  const described = { ...account, currency: isCurrency(code) ? code : null };
  const batch = createBatch(name, described, spanOf(days, account.timeZone));
  for (const row of rows) {
    const total = batch.read(rowSchema, row);
    if (total?.amount.numerator) batch.add({ ...total, currency: code, kind: 'adEarning' });
  }
  for (const words of warnings) batch.warn(`${name} says: ${quoteSafely(words, secrets)}`);
  return batch.finish();
}
