import { type FigureName, fitted } from '../captions';
import type { Shown } from '../pick-frame';
import type { Amount, SnapshotContent } from '../snapshot';

// The smallest Android widget has room for one line of caveats, so all sizes share a footnote.

/** An amount in a row of `columns`. The star leads to the footnote. */
export function starred(amount: Amount, columns: number): string {
  return `${fitted(amount, columns > 2 ? 11 : 14)}${amount.isIncomplete ? '*' : ''}`;
}

/** Why the named figures are less than the whole truth. Empty where they are not. */
export function footnoteOf(
  { dataLabel, warning }: SnapshotContent,
  shown: Shown,
  names: readonly FigureName[]
): string {
  const incomplete = names.map((name) => shown[name]).find(({ isIncomplete }) => isIncomplete);
  const note = incomplete ? `*${incomplete.note}` : shown.today.note;
  return [dataLabel, warning, note].filter(Boolean).join(' · ');
}
