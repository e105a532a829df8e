import * as v from 'valibot';

import { type Day, isDay } from '@/lib/calendar/day';
import type { CurrencyCode } from '@/lib/money/currencies';
import { parseDecimal } from '@/lib/money/ratio';

/** Each value is units of that currency for one unit of the base, as a decimal string. */
export interface RateTable {
  readonly base: CurrencyCode;
  readonly rates: Readonly<Record<Day, Readonly<Record<CurrencyCode, string>>>>;
}

export const daySchema = v.pipe(v.string(), v.check(isDay, 'not a date like 2027-01-06'));

export const rateSchema = v.pipe(
  v.string('not a decimal in quotes'),
  v.check((text) => (parseDecimal(text)?.numerator ?? 0n) > 0n, 'not a decimal above zero')
);

const codeSchema = v.pipe(v.string(), v.regex(/^[A-Z]{3}$/, 'not a code like USD'));

export const rateTableSchema = v.object({
  base: codeSchema,
  rates: v.record(daySchema, v.record(codeSchema, rateSchema)),
});
