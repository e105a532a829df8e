import type { Day } from '@/lib/calendar/day';
import type { Instant } from '@/lib/calendar/instant';
import type { CurrencyCode } from '@/lib/money/currencies';

import type { RateTable } from './rate-table';

export interface FxRate {
  readonly base: CurrencyCode;
  readonly quote: CurrencyCode;
  readonly rate: string;
  readonly date: Day;
  readonly fetchedAt: Instant;
}

export interface RateSource {
  /** Each currency's latest rate on or before `date`. */
  getRates(base: CurrencyCode, date: Day): Promise<FxRate[]>;
}

export function tableRateSource(table: RateTable, fetchedAt: Instant): RateSource {
  const newestFirst = Object.entries(table.rates).sort(([a], [b]) => (a < b ? 1 : -1));
  const currencyCount = new Set(newestFirst.flatMap(([, rates]) => Object.keys(rates))).size;
  return {
    async getRates(base, on) {
      if (base !== table.base) throw new Error(`Its rates are against ${table.base}, not ${base}.`);
      const latest = new Map<CurrencyCode, FxRate>();
      for (const [date, rates] of newestFirst) {
        if (date > on) continue;
        for (const [quote, rate] of Object.entries(rates)) {
          if (!latest.has(quote)) latest.set(quote, { base, quote, rate, date, fetchedAt });
        }
        if (latest.size === currencyCount) break;
      }
      return [...latest.values()];
    },
  };
}
