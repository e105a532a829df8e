import { type DayRange, daysOf } from '@/lib/calendar/day';
import { fineToMinor } from '@/lib/money/amount';
import type { CurrencyCode } from '@/lib/money/currencies';
import { round } from '@/lib/money/ratio';

import type { Lot } from './local-days';
import { convertAndAdd, lotsOn, type Sum } from './sum';
import type { Earner, Viewpoint } from './viewpoint';

/** What one source took in one currency. Amounts are minor units of that currency. */
export interface CurrencyStatement {
  readonly currency: CurrencyCode;
  readonly earnedMinor: bigint;
  readonly refundedMinor: bigint;
  /** The part of `earnedMinor` that is ad income. */
  readonly adsMinor: bigint;
  readonly netMinor: bigint;
  readonly converted: Sum;
}

function nativeMinor(lots: readonly Lot[]): bigint {
  return round(fineToMinor(lots.reduce((sum, lot) => sum + lot.amount, 0n)));
}

/** One statement for each currency, the largest first. */
export function statementsFor(
  earner: Earner,
  range: DayRange,
  view: Viewpoint
): CurrencyStatement[] {
  const all = lotsOn([earner], daysOf(range), view.timeZone);
  return [...new Set(all.map((lot) => lot.currency))]
    .sort()
    .map((currency) => {
      const lots = all.filter((lot) => lot.currency === currency);
      return {
        currency,
        earnedMinor: nativeMinor(lots.filter((lot) => lot.kind !== 'refund')),
        refundedMinor: nativeMinor(lots.filter((lot) => lot.kind === 'refund')),
        adsMinor: nativeMinor(lots.filter((lot) => lot.kind === 'adEarning')),
        netMinor: nativeMinor(lots),
        converted: convertAndAdd(lots, view),
      };
    })
    .sort((a, b) => Number(b.converted.minor - a.converted.minor));
}
