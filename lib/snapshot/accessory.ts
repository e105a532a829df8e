import { ageOf, type Message, spokenMessage, spokenSummary, TITLES } from './captions';
import type { Shown } from './pick-frame';
import type { Amount, SnapshotContent } from './snapshot';

/** Today's revenue as Glance.swift words it for complications and lock-screen widgets. */
export interface Accessory {
  /** Takes the place of all the rest. */
  readonly message: Message | null;
  /** "Today", or "Sample" or "Test" for money that is not real. */
  readonly caption: string;
  /** What is amiss with the figure, other than its age. */
  readonly fault: string | null;
  /** The gravest caveat, for a surface with room for only one. */
  readonly flag: string | null;
  readonly isStale: boolean;
  /** The caption with that caveat. */
  readonly heading: string;
  readonly amount: Amount;
  readonly age: string;
  readonly spoken: string;
}

export function accessoryOf(
  snapshot: SnapshotContent,
  shown: Shown,
  message: Message | null
): Accessory {
  const caption = snapshot.dataLabel?.split(' ')[0] ?? TITLES.today;
  const fault = shown.today.isIncomplete ? 'Partial' : snapshot.warning;
  const flag = shown.isStale ? 'Old' : fault;
  return {
    message,
    caption,
    fault,
    flag,
    isStale: shown.isStale,
    heading: flag ? `${caption} · ${flag}` : caption,
    amount: shown.today,
    age: ageOf(shown)?.text ?? '',
    spoken: message ? spokenMessage(message) : spokenSummary(snapshot, shown, ['today']),
  };
}
