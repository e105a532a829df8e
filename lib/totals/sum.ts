import type { Day } from '@/lib/calendar/day';
import { fineToMinor, type FineUnits } from '@/lib/money/amount';
import type { CurrencyCode } from '@/lib/money/currencies';
import { addAll, multiply, type Ratio, round, wholeRatio } from '@/lib/money/ratio';
import type { Conversion } from '@/lib/rates/rate-book';

import { type Lot, lotsByLocalDay } from './local-days';
import { type Earner, minorRate, type Viewpoint } from './viewpoint';

export interface Sum {
  /** In minor units of the display currency, before rounding. */
  readonly exact: Ratio;
  readonly minor: bigint;
  /** Currencies left out for want of a rate, sorted. */
  readonly notConverted: readonly CurrencyCode[];
  readonly conversions: readonly Conversion[];
}

export type DatedAmount = Pick<Lot, 'date' | 'currency' | 'amount'>;

/** Adds what shares a rate first, converts each such sum exactly, and rounds once at the end. */
export function convertAndAdd(amounts: readonly DatedAmount[], view: Viewpoint): Sum {
  let unconverted: FineUnits = 0n;
  const byRate = new Map<Conversion, FineUnits>();
  const notConverted = new Set<CurrencyCode>();
  for (const { date, currency, amount } of amounts) {
    if (currency === view.currency) unconverted += amount;
    else if (amount !== 0n) {
      const conversion = view.conversion(currency, date);
      if (conversion) byRate.set(conversion, (byRate.get(conversion) ?? 0n) + amount);
      else notConverted.add(currency);
    }
  }
  const converted = [...byRate].map(([conversion, amount]) => {
    return multiply(wholeRatio(amount), minorRate(conversion));
  });
  const exact = multiply(addAll([wholeRatio(unconverted), ...converted]), fineToMinor(1n));
  return {
    exact,
    minor: round(exact),
    notConverted: [...notConverted].sort(),
    conversions: [...byRate.keys()],
  };
}

export function lotsOn(earners: readonly Earner[], days: readonly Day[], timeZone: string): Lot[] {
  const found: Lot[] = [];
  for (const { history, withoutAds } of earners) {
    const byDay = lotsByLocalDay(history, timeZone);
    for (const day of days) {
      for (const lot of byDay.get(day) ?? []) {
        if (!withoutAds || lot.kind !== 'adEarning') found.push(lot);
      }
    }
  }
  return found;
}
