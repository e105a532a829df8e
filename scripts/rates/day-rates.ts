import { Big } from 'big.js';
import { parse } from 'lossless-json';
import * as v from 'valibot';

import { isCurrency } from '@/lib/money/currencies';
import { daySchema, rateSchema } from '@/lib/rates/rate-table';

export const BASE = 'USD';

export interface DayRates {
  readonly date: string;
  readonly rates: Readonly<Record<string, string>>;
}

const publishedDay = v.object({ date: daySchema, usd: v.record(v.string(), v.unknown()) });

const keptRates = v.pipe(v.record(v.string(), rateSchema), v.minEntries(1));

/** Reads one day's usd.min.json. Its numbers never pass through a double, so no digit changes. */
export function readDayRates(text: string): DayRates {
  const { date, usd } = v.parse(
    publishedDay,
    parse(text, null, (digits) => new Big(digits).toFixed())
  );
  const rates = Object.entries(usd)
    .map(([code, rate]) => [code.toUpperCase(), rate] as const)
    .filter(([code]) => code !== BASE && isCurrency(code))
    .sort(([a], [b]) => a.localeCompare(b));
  return { date, rates: v.parse(keptRates, Object.fromEntries(rates)) };
}
