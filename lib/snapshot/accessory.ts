import { ageOf, marked, type Message, spokenMessage, spokenSummary, TITLES } from './captions';
import type { Shown } from './pick-frame';
import type { SnapshotContent } from './snapshot';

/** Today's revenue for the smallest surfaces: complications and lock-screen widgets. */
export interface Accessory {
  /** Takes the place of all the rest. */
  readonly message: Message | null;
  /** Made-up money is named in place of "Today", as there is no room for both. */
  readonly title: string;
  readonly full: string;
  readonly short: string;
  readonly status: string;
  /** The figure is old, or the last sync failed. */
  readonly hasWarning: boolean;
  readonly spoken: string;
}

export function accessoryOf(
  snapshot: SnapshotContent,
  shown: Shown,
  message: Message | null
): Accessory {
  return {
    message,
    title: snapshot.dataLabel ?? TITLES.today,
    full: marked(shown.today),
    short: marked(shown.today, 'short'),
    status: ageOf(shown)?.text ?? snapshot.warning ?? '',
    hasWarning: shown.isStale || snapshot.warning !== null,
    spoken: message ? spokenMessage(message) : spokenSummary(snapshot, shown, ['today']),
  };
}
