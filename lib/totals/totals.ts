import { shiftDay, singleDay } from '@/lib/calendar/day';
import { type Period, rangeOf } from '@/lib/calendar/periods';
import type { CurrencyCode } from '@/lib/money/currencies';

import { type Figure, figureFor } from './figure';
import { type Recurring, recurringFor } from './recurring';
import { convertAndAdd, lotsOn, type Sum } from './sum';
import type { Earner, Viewpoint } from './viewpoint';

/** The headline figures, as the Dashboard and the probe both show them. */
export interface Totals extends Readonly<Record<Period, Figure>> {
  /** Earned already, on a provider's day that overlaps the local tomorrow most. */
  readonly tomorrow: Sum;
  readonly recurring: Recurring;
  /** Every currency left out of a figure above, sorted. */
  readonly notConverted: readonly CurrencyCode[];
}

export function totalsFor(earners: readonly Earner[], view: Viewpoint): Totals {
  const today = figureFor(earners, singleDay(view.today), view);
  const month = figureFor(earners, rangeOf('month', view.today), view);
  const last28 = figureFor(earners, rangeOf('last28', view.today), view);
  const tomorrow = convertAndAdd(lotsOn(earners, [shiftDay(view.today, 1)], view.timeZone), view);
  const recurring = recurringFor(earners, view);
  const leftOut = [month, last28, tomorrow, recurring.mrr].flatMap((sum) => sum.notConverted);
  return { today, month, last28, tomorrow, recurring, notConverted: [...new Set(leftOut)].sort() };
}
