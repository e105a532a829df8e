import type * as v from 'valibot';

import type { Day } from '@/lib/calendar/day';
import { type Instant, isWithin, type Span } from '@/lib/calendar/instant';
import { dayAt, dayNoon } from '@/lib/calendar/zone';
import { Fault } from '@/lib/faults/fault';
import type { EntryKind, RevenueEntry } from '@/lib/history/history';
import type { RefundTotal } from '@/lib/history/refund-book';
import { badReply } from '@/lib/http/faults';
import { FINE_PER_MINOR, type FineUnits, fromFine, majorToFine } from '@/lib/money/amount';
import { isCurrency } from '@/lib/money/currencies';
import type { Ratio } from '@/lib/money/ratio';

import type { Account, EntryBatch, SkipReason } from './adapter';
import { shaped } from './fields';

export const MAX_RECORDS = 100_000;

const MAX_WARNINGS = 10;
const LARGEST_AMOUNT = BigInt(Number.MAX_SAFE_INTEGER) * FINE_PER_MINOR;

/** In major units, with the provider's own currency code. */
export interface Money {
  readonly amount: Ratio;
  readonly currency: string;
}

type Dated = { readonly at: Instant } | { readonly date: Day };

/** Collects one sync's answer. It applies the window, the record limit and the skipping rules. */
export interface BatchBuilder {
  /** The row in the schema's shape. One that does not fit is counted as skipped, and gives null. */
  read<T>(schema: v.GenericSchema<unknown, T>, row: unknown): T | null;
  /** Books money with a time (`at`), or a whole day's total (`date`). Refunds are negative. */
  add(entry: Money & Dated & { readonly kind: EntryKind }): void;
  /** Gives an order's running refund total as a positive amount, or null for none. */
  setRefundTotal(ref: string, total: (Money & Pick<RefundTotal, 'at' | 'isFinal'>) | null): void;
  skip(reason: SkipReason): void;
  /** Shown on Source detail. A provider's own words go through `quoteSafely` first. */
  warn(text: string): void;
  finish(facts?: { readonly isTest?: boolean; readonly mayHoldAds?: boolean }): EntryBatch;
}

export function tooManyRecords(name: string): Fault {
  return new Fault('tooLarge', `${name} has more than 100,000 records for one sync, the limit.`);
}

/** When no row fits, the shape has changed, and that must not read as zero. */
export function noRowFits(name: string): Fault {
  return badReply(name, 'none of its rows has the expected shape');
}

/** `span` is exactly what was asked for. It is what the sync will replace. */
export function createBatch(name: string, account: Account, span: Span): BatchBuilder {
  const { timeZone } = account;
  const entries: RevenueEntry[] = [];
  const refundTotals = new Map<string, RefundTotal | null>();
  const skipped = { status: 0, currency: 0, unreadable: 0 };
  const warnings = new Set<string>();
  let records = 0;
  let rowsUnderstood = 0;

  function countRecord(): void {
    records += 1;
    if (records > MAX_RECORDS) throw tooManyRecords(name);
  }

  function skip(reason: SkipReason): null {
    countRecord();
    skipped[reason] += 1;
    return null;
  }

  function checked({ amount, currency: code }: Money): [FineUnits, string] | null {
    const currency = code.toUpperCase();
    if (!isCurrency(currency)) return skip('currency');
    const fine = majorToFine(amount, currency);
    return fine > LARGEST_AMOUNT || -fine > LARGEST_AMOUNT ? skip('unreadable') : [fine, currency];
  }

  return {
    read(schema, row) {
      const parsed = shaped(schema, row);
      if (parsed === null) return skip('unreadable');
      rowsUnderstood += 1;
      return parsed;
    },
    add(entry) {
      if (!isWithin('at' in entry ? entry.at : dayNoon(entry.date, timeZone), span)) return;
      const [fine, currency] = checked(entry) ?? [];
      if (fine === undefined || !currency) return;
      countRecord();
      const { amountMinor, fraction } = fromFine(fine);
      const at = 'at' in entry ? entry.at : null;
      const date = 'at' in entry ? dayAt(entry.at, timeZone) : entry.date;
      entries.push({ date, at, amountMinor, fraction, currency, kind: entry.kind });
    },
    setRefundTotal(ref, refund) {
      if (!refund) return void refundTotals.set(ref, null);
      const [total, currency] = checked(refund) ?? [];
      if (total === undefined || !currency) return;
      refundTotals.set(ref, { total, currency, at: refund.at, isFinal: refund.isFinal });
    },
    skip,
    warn(text) {
      if (warnings.size < MAX_WARNINGS) warnings.add(text);
    },
    finish({ isTest = false, mayHoldAds = false } = {}) {
      if (skipped.unreadable > 0 && rowsUnderstood === 0) throw noRowFits(name);
      const report = { skipped, warnings: [...warnings], mayHoldAds };
      return { account, timeZone, span, entries, refundTotals, isTest, report };
    },
  };
}
