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
  const { base } = table;
  const newestFirst = Object.keys(table.rates).sort().reverse();
  // Every date up to the table's next day has the same answer.
  const answers = new Map<Day | undefined, FxRate[]>();

  function latestOn(on: Day): FxRate[] {
    const latest = new Map<CurrencyCode, FxRate>();
    for (const date of newestFirst.filter((it) => it <= on)) {
      const rates = table.rates[date] ?? {};
      for (const quote in rates) {
        const rate = latest.has(quote) ? undefined : rates[quote];
        if (rate) latest.set(quote, { base, quote, rate, date, fetchedAt });
      }
    }
    return [...latest.values()];
  }

  return {
    async getRates(wanted, on) {
      if (wanted !== base) throw new Error(`Its rates are against ${base}, not ${wanted}.`);
      const day = newestFirst.find((it) => it <= on);
      const answer = answers.get(day) ?? latestOn(on);
      answers.set(day, answer);
      return answer;
    },
  };
}
