import { type Day, type DayRange, daysOf, singleDay } from '@/lib/calendar/day';
import { rangeOf } from '@/lib/calendar/periods';
import { add, divide, type Ratio, wholeRatio } from '@/lib/money/ratio';

import { type Figure, figureFor } from './figure';
import type { Earner, Viewpoint } from './viewpoint';

export interface SourcePart {
  readonly id: string;
  readonly figure: Figure;
  /** Its part of what the gaining sources earned. Null for one that earned nothing or lost. */
  readonly share: Ratio | null;
}

export interface DayFigure {
  readonly day: Day;
  readonly figure: Figure;
}

function hasGained(figure: Figure): boolean {
  return figure.isKnown && figure.minor > 0n;
}

/** Largest first, with sources that have not synced in the period last. */
export function splitBySource(
  earners: readonly Earner[],
  range: DayRange,
  view: Viewpoint
): SourcePart[] {
  const parts = earners.map((it) => ({ id: it.id, figure: figureFor([it], range, view) }));
  const gained = parts
    .filter(({ figure }) => hasGained(figure))
    .reduce((sum, { figure }) => add(sum, wholeRatio(figure.minor)), wholeRatio(0));
  return parts
    .map(({ id, figure }) => {
      const share = hasGained(figure) ? divide(wholeRatio(figure.minor), gained) : null;
      return { id, figure, share };
    })
    .sort(
      ({ figure: a }, { figure: b }) =>
        Number(b.isKnown) - Number(a.isKnown) || Number(b.minor - a.minor)
    );
}

export function splitByDay(earners: readonly Earner[], view: Viewpoint): DayFigure[] {
  return daysOf(rangeOf('last28', view.today)).map((day) => {
    return { day, figure: figureFor(earners, singleDay(day), view) };
  });
}
