import type { Day } from '@/lib/calendar/day';
import { formatDay, formatDayRange } from '@/lib/calendar/format';
import { rangeOf } from '@/lib/calendar/periods';
import { PERIOD_TITLES } from '@/lib/overview/wording';

import type { Shown } from './pick-frame';
import type { Amount, SnapshotContent, SnapshotState } from './snapshot';
import { type HomeSize, isFree, type WidgetKind } from './widget-kinds';

export type FigureName = 'today' | 'month' | 'last28' | 'mrr';

export type Titles = Readonly<Record<FigureName, string>>;

export const TITLES: Titles = { ...PERIOD_TITLES, mrr: 'MRR' };

export const FIGURES_OF: Readonly<Record<HomeSize, readonly FigureName[]>> = {
  small: ['today'],
  medium: ['today', 'month'],
  large: ['today', 'month', 'last28', 'mrr'],
};

/** For a picture that may still be on show tomorrow, when "Today" would be false. */
export function datedTitles(day: Day | null, locale: string): Titles {
  if (day === null) return TITLES;
  return {
    today: formatDay(day, locale, 'weekday'),
    month: formatDayRange(rangeOf('month', day), locale),
    last28: `28 days to ${formatDay(day, locale)}`,
    mrr: TITLES.mrr,
  };
}

/** What stands in place of the figures. Notice.swift has the same words. */
export interface Message {
  readonly title: string;
  readonly text: string;
  /** For a round complication. */
  readonly word?: string;
  /** The symbol, where it is not a plus. */
  readonly sign?: 'lock' | 'trash';
}

const PREMIUM_MESSAGE: Message = { title: 'Premium', text: 'Unlock in the app', sign: 'lock' };
export const UNREADABLE_MESSAGE: Message = { title: 'No figures', text: 'Open the app' };

const WIDGET_MESSAGES: Readonly<Record<SnapshotState, Message | null>> = {
  ready: null,
  noSources: { title: 'No sources yet', text: 'Add one in the app' },
  locked: PREMIUM_MESSAGE,
  erased: { title: 'Data deleted', text: 'Add a source in the app', sign: 'trash' },
};

export const WATCH_MESSAGES: Readonly<Record<SnapshotState, Message | null>> = {
  ready: null,
  noSources: { title: 'No sources yet', text: 'Add a source on iPhone.', word: 'Set up' },
  locked: { title: 'Unlock on iPhone', text: 'Part of Premium.', word: 'Unlock', sign: 'lock' },
  erased: {
    title: 'Data deleted',
    text: 'Add a source on iPhone to start again.',
    word: 'Deleted',
    sign: 'trash',
  },
};

export function widgetMessage(kind: WidgetKind, snapshot: SnapshotContent): Message | null {
  return snapshot.premium || isFree(kind) ? WIDGET_MESSAGES[snapshot.state] : PREMIUM_MESSAGE;
}

/** An amount longer than `room` characters is shortened, as it would shrink past reading. */
export function fitted({ full, short }: Amount, room: number): string {
  return full.length > room ? short : full;
}

export interface StatusText {
  readonly text: string;
  readonly isWarning: boolean;
}

export function ageOf({ age, isStale }: Shown): StatusText | null {
  if (age === null) return null;
  return { text: `${isStale ? 'Old ·' : 'Updated'} ${age}`, isWarning: isStale };
}

/** A whole surface, for a screen reader. */
export function spokenSummary(
  snapshot: SnapshotContent,
  shown: Shown,
  names: readonly FigureName[],
  titles = TITLES
): string {
  const figures = names.map((name) => `${titles[name]}: ${shown[name].spoken}`);
  const parts = [snapshot.dataLabel, ...figures, snapshot.warning, ageOf(shown)?.text];
  return parts.filter(Boolean).join('. ');
}

export function spokenMessage({ title, text }: Message): string {
  return `${title}. ${text}`;
}
