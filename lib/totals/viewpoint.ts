import type { Day } from '@/lib/calendar/day';
import type { History } from '@/lib/history/history';
import { type CurrencyCode, exponentOf } from '@/lib/money/currencies';
import { multiply, powerOfTen, type Ratio } from '@/lib/money/ratio';
import type { Conversion, RateBook } from '@/lib/rates/rate-book';

/** A history as it enters a total. */
export interface Earner {
  readonly id: string;
  readonly history: History;
  /** Its ad income is counted through another source. */
  readonly withoutAds?: boolean;
}

/** Where and when figures are read, and in what currency. */
export interface Viewpoint {
  readonly today: Day;
  readonly timeZone: string;
  readonly currency: CurrencyCode;
  /** How to turn `from` into the display currency on a date. Null where there is no rate. */
  conversion(from: CurrencyCode, date: Day): Conversion | null;
}

export function createViewpoint(place: Omit<Viewpoint, 'conversion'>, rates: RateBook): Viewpoint {
  const found = new Map<CurrencyCode, Map<Day, Conversion | null>>();
  return {
    ...place,
    conversion(from, date) {
      let byDate = found.get(from);
      if (!byDate) found.set(from, (byDate = new Map()));
      let conversion = byDate.get(date);
      if (conversion === undefined) {
        byDate.set(date, (conversion = rates.find(from, place.currency, date)));
      }
      return conversion;
    },
  };
}

/** The conversion's rate between minor units, which differ in size from one currency to another. */
export function minorRate({ from, to, rate }: Conversion): Ratio {
  return multiply(rate, powerOfTen(exponentOf(to) - exponentOf(from)));
}
