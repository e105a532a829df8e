import type { Overview } from '@/lib/overview/overview';
import { splitByDay } from '@/lib/totals/breakdown';

import { type Sparkline, SPARKLINE_TOP } from './snapshot';

export const NO_SPARKLINE: Sparkline = { points: [], zero: 0 };

/** The Dashboard's 28 days, scaled to fill the height with zero always in view. */
export function sparklineOf({ earners, view }: Overview): Sparkline {
  const days = splitByDay(earners, view).map(({ figure }) =>
    figure.isKnown ? figure.minor : null
  );
  const known = days.filter((minor) => minor !== null);
  if (known.length === 0) return NO_SPARKLINE;
  const lowest = known.reduce((least, minor) => (minor < least ? minor : least), 0n);
  const highest = known.reduce((most, minor) => (minor > most ? minor : most), 0n);
  const heightOf = (minor: bigint): number =>
    Number(((minor - lowest) * BigInt(SPARKLINE_TOP)) / (highest - lowest || 1n));
  return {
    points: days.map((minor) => (minor === null ? null : heightOf(minor))),
    zero: heightOf(0n),
  };
}
