import { type DayRange, daysOf } from '@/lib/calendar/day';
import { spanOf } from '@/lib/calendar/zone';
import { covers, hasSyncedIn } from '@/lib/history/coverage';

import { convertAndAdd, lotsOn, type Sum } from './sum';
import type { Earner, Viewpoint } from './viewpoint';

export interface Figure extends Sum {
  /** False when no source has synced in the period. It then shows as a dash, never as zero. */
  readonly isKnown: boolean;
  /** Sources whose part of the period is missing or, for a period that is over, cut short. */
  readonly waitingFor: readonly string[];
}

export function isComplete(figure: Figure): boolean {
  return figure.isKnown && figure.waitingFor.length === 0 && figure.notConverted.length === 0;
}

export function figureFor(earners: readonly Earner[], range: DayRange, view: Viewpoint): Figure {
  const span = spanOf(range, view.timeZone);
  const isOver = range.last < view.today;
  const days = range.first === range.last ? [range.first] : daysOf(range);
  return {
    ...convertAndAdd(lotsOn(earners, days, view.timeZone), view),
    isKnown: earners.some(({ history }) => hasSyncedIn(history, span)),
    waitingFor: earners
      .filter(({ history }) => !(isOver ? covers : hasSyncedIn)(history, span))
      .map(({ id }) => id),
  };
}
