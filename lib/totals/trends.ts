import {
  type DayRange,
  daysBetween,
  daysEnding,
  firstOfMonth,
  lastOfMonth,
  shiftDay,
  shiftMonth,
  singleDay,
} from '@/lib/calendar/day';
import { add, divide, multiply, type Ratio, round, subtract, wholeRatio } from '@/lib/money/ratio';

import { type Figure, figureFor, isComplete } from './figure';
import type { Sum } from './sum';
import type { Totals } from './totals';
import type { Earner, Viewpoint } from './viewpoint';

export interface Change {
  readonly differenceMinor: bigint;
  /** The difference as a part of the earlier amount. Null unless that was above zero. */
  readonly share: Ratio | null;
}

export interface Comparison extends Change {
  readonly against: DayRange;
}

export interface Trends {
  readonly yesterday: Figure;
  /** Against the same days of last month. */
  readonly month: Comparison | null;
  /** Against the 28 days before. */
  readonly last28: Comparison | null;
  /** The last 7 full days against the 7 before, which one sync is enough for. */
  readonly week: Comparison | null;
  /** This month so far, plus the average of the last 28 full days for each day left. */
  readonly monthEndMinor: bigint | null;
}

export function changeBetween(earlier: Sum, later: Sum): Change {
  const difference = subtract(later.exact, earlier.exact);
  return {
    differenceMinor: round(difference),
    share: earlier.minor > 0n ? divide(difference, earlier.exact) : null,
  };
}

/** Compares only what is wholly known on both sides: a missing day would read as a fall. */
export function trendsFor(earners: readonly Earner[], totals: Totals, view: Viewpoint): Trends {
  const { today } = view;
  const figure = (range: DayRange): Figure => figureFor(earners, range, view);
  const compare = (current: Figure, against: DayRange): Comparison | null => {
    if (!isComplete(current)) return null;
    const earlier = figure(against);
    return isComplete(earlier) ? { against, ...changeBetween(earlier, current) } : null;
  };
  const isUpToDate = totals.today.waitingFor.length === 0;
  const lastMonthToday = shiftMonth(today, -1);
  const yesterday = shiftDay(today, -1);

  function monthEnd(): bigint | null {
    const daysLeft = daysBetween(today, lastOfMonth(today));
    const recent = figure(daysEnding(yesterday, 28));
    if (daysLeft === 0 || !isComplete(recent) || !isComplete(totals.month)) return null;
    const toCome = multiply(recent.exact, divide(wholeRatio(daysLeft), wholeRatio(28)));
    return round(add(totals.month.exact, toCome));
  }

  return {
    yesterday: figure(singleDay(yesterday)),
    month: isUpToDate
      ? compare(totals.month, { first: firstOfMonth(lastMonthToday), last: lastMonthToday })
      : null,
    last28: isUpToDate ? compare(totals.last28, daysEnding(shiftDay(today, -28), 28)) : null,
    week: compare(figure(daysEnding(yesterday, 7)), daysEnding(shiftDay(today, -8), 7)),
    monthEndMinor: monthEnd(),
  };
}
