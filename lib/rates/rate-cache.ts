import type { Day } from '@/lib/calendar/day';
import type { Instant } from '@/lib/calendar/instant';
import type { CurrencyCode } from '@/lib/money/currencies';

import type { TableOrigin } from './rate-book';
import type { RateSource } from './rate-source';
import type { RateTable } from './rate-table';

/** The rates that entries use, kept so that they outlive the table that they came from. */
export interface RateCache extends Readonly<Record<TableOrigin, RateTable['rates']>> {
  /** When the publisher's rate address last gave a rate that was new. */
  readonly fetchedAt: Instant | null;
}

export const EMPTY_RATE_CACHE: RateCache = { bundled: {}, address: {}, fetchedAt: null };

export interface RateNeeds {
  readonly currencies: ReadonlySet<CurrencyCode>;
  readonly dates: ReadonlySet<Day>;
}

/** Adds what `source` has for the needs. Returns `cached` itself when that adds nothing. */
export async function withNeededRates(
  cached: RateTable,
  source: RateSource,
  needs: RateNeeds
): Promise<RateTable['rates']> {
  let rates = cached.rates;
  for (const on of needs.dates) {
    for (const { quote, rate, date } of await source.getRates(cached.base, on)) {
      if (needs.currencies.has(quote) && rates[date]?.[quote] !== rate) {
        rates = { ...rates, [date]: { ...rates[date], [quote]: rate } };
      }
    }
  }
  return rates;
}

/** Drops days before `oldest`, except each currency's last, which later entries may still use. */
export function withoutUnusableRates(rates: RateTable['rates'], oldest: Day): RateTable['rates'] {
  const seen = new Set<CurrencyCode>();
  const kept = Object.entries(rates)
    .sort(([a], [b]) => (a < b ? 1 : -1))
    .filter(([date, quotes]) => {
      if (date > oldest) return true;
      const before = seen.size;
      Object.keys(quotes).forEach((currency) => seen.add(currency));
      return seen.size > before;
    });
  return kept.length === Object.keys(rates).length ? rates : Object.fromEntries(kept);
}
