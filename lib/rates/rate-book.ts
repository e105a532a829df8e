import type { Day } from '@/lib/calendar/day';
import type { CurrencyCode } from '@/lib/money/currencies';
import { divide, ONE, parseDecimal, type Ratio } from '@/lib/money/ratio';

import type { RateTable } from './rate-table';

export type TableOrigin = 'bundled' | 'address';
export type RateOrigin = TableOrigin | 'own';

/** The user's word that from `date` on, one `from` is worth `rate` of `to`. */
export interface OwnRate {
  readonly from: CurrencyCode;
  readonly to: CurrencyCode;
  readonly rate: string;
  readonly date: Day;
  /** The day that it was typed, where that is after `date`. Its age counts from then. */
  readonly enteredOn?: Day;
}

export interface Conversion {
  readonly from: CurrencyCode;
  readonly to: CurrencyCode;
  /** Major units of `to` for one of `from`, unrounded. */
  readonly rate: Ratio;
  /** Of the older of the two rates that it is made from. */
  readonly date: Day;
  readonly origin: RateOrigin;
}

export interface RateBook {
  /** Equal conversions are one object, so callers can group by it. */
  find(from: CurrencyCode, to: CurrencyCode, date: Day): Conversion | null;
}

export interface RateLayer {
  readonly origin: TableOrigin;
  readonly table: RateTable;
}

interface Quote {
  readonly date: Day;
  readonly rate: string;
  readonly origin: RateOrigin;
}

export function isSamePair(rate: OwnRate, a: CurrencyCode, b: CurrencyCode): boolean {
  return (rate.from === a && rate.to === b) || (rate.from === b && rate.to === a);
}

/** Of two with the same date, the later in the list wins. */
function latestOn<T extends { date: Day }>(list: readonly T[], date: Day): T | null {
  let latest: T | null = null;
  for (const item of list) {
    if (item.date <= date && (!latest || item.date >= latest.date)) latest = item;
  }
  return latest;
}

function exact(rate: string): Ratio {
  const ratio = parseDecimal(rate);
  if (!ratio) throw new RangeError(`Not a rate: ${rate}`);
  return ratio;
}

/** The layers share one base. Where they give the same day, the later layer wins. */
export function createRateBook(layers: readonly RateLayer[], own: readonly OwnRate[]): RateBook {
  const quotes = new Map<CurrencyCode, Quote[]>();
  const distinct = new Map<string, Conversion>();

  function perBase(currency: CurrencyCode, on: Day): Quote | 'base' | null {
    if (currency === layers[0]?.table.base) return 'base';
    let list = quotes.get(currency);
    if (!list) {
      list = layers.flatMap(({ origin, table }) =>
        Object.entries(table.rates).flatMap(([date, rates]) => {
          const rate = rates[currency];
          return rate ? [{ date, rate, origin }] : [];
        })
      );
      quotes.set(currency, list);
    }
    return latestOn(list, on);
  }

  function fromOwn(from: CurrencyCode, to: CurrencyCode, on: Day): Conversion | null {
    const typed = latestOn(
      own.filter((rate) => isSamePair(rate, from, to)),
      on
    );
    if (!typed) return null;
    const rate = typed.from === from ? exact(typed.rate) : divide(ONE, exact(typed.rate));
    return { from, to, rate, date: typed.enteredOn ?? typed.date, origin: 'own' };
  }

  function fromTables(from: CurrencyCode, to: CurrencyCode, on: Day): Conversion | null {
    const [a, b] = [perBase(from, on), perBase(to, on)];
    if (!a || !b) return null;
    const older = a === 'base' || (b !== 'base' && b.date < a.date) ? b : a;
    if (older === 'base') return null;
    const rate = divide(b === 'base' ? ONE : exact(b.rate), a === 'base' ? ONE : exact(a.rate));
    return { from, to, rate, date: older.date, origin: older.origin };
  }

  return {
    find(from, to, date) {
      const found = fromOwn(from, to, date) ?? fromTables(from, to, date);
      if (!found) return null;
      const { numerator, denominator } = found.rate;
      const key = `${from}${to}${found.date}${found.origin}${numerator}/${denominator}`;
      if (!distinct.has(key)) distinct.set(key, found);
      return distinct.get(key) ?? found;
    },
  };
}
