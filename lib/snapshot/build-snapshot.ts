import { shiftDay } from '@/lib/calendar/day';
import { formatDay, formatMoment, type Here } from '@/lib/calendar/format';
import { dayAt, dayStart } from '@/lib/calendar/zone';
import { type Overview, overviewOf } from '@/lib/overview/overview';
import { MODE_LABELS } from '@/lib/overview/wording';
import type { RateTable } from '@/lib/rates/rate-table';
import { damagedSourceCount, type Saved } from '@/lib/storage/saved';

import { amountsOf, unknownAmount } from './amounts';
import {
  DAYS_AHEAD,
  type Figures,
  type Frame,
  SCHEMA_VERSION,
  type SnapshotContent,
  type SnapshotState,
  STALE_AFTER,
} from './snapshot';
import { NO_SPARKLINE, sparklineOf } from './sparkline';

function dashes(note: string | null, age: string | null): Figures {
  const dash = unknownAmount(note);
  return { today: dash, month: dash, last28: dash, mrr: dash, sparkline: NO_SPARKLINE, age };
}

export function emptySnapshot(
  state: Exclude<SnapshotState, 'ready'>,
  premium: boolean
): SnapshotContent {
  return {
    schemaVersion: SCHEMA_VERSION,
    state,
    premium,
    todayMinor: null,
    monthMinor: null,
    last28Minor: null,
    mrrMinor: null,
    currency: null,
    dataLabel: null,
    warning: null,
    updatedAt: null,
    staleAt: null,
    frames: [],
    endsAt: null,
    fallback: dashes(null, null),
  };
}

function frameOf(overview: Overview, locale: string): Frame {
  const { updatedAt, view } = overview;
  const { today: day, timeZone } = view;
  const from = dayStart(day, timeZone);
  return {
    from,
    day,
    ...amountsOf(overview, locale),
    sparkline: sparklineOf(overview),
    age: updatedAt === null ? null : formatMoment(updatedAt, { now: from, timeZone, locale }),
  };
}

function warningOf({ counted, unreadable }: Overview): string | null {
  if (unreadable > 0) return 'Data unreadable';
  if (counted.length === 0) return 'Sources disabled';
  return counted.some(({ connection }) => connection.lastError) ? 'Sync failed' : null;
}

function exactNumber(isKnown: boolean, minor: bigint): number | null {
  return isKnown && Number.isSafeInteger(Number(minor)) ? Number(minor) : null;
}

/** The widgets' copy. `isErased` tells "Delete all data" from having no sources. */
export function buildSnapshot(
  saved: Saved,
  bundled: RateTable,
  { now, timeZone, locale }: Here,
  isErased = false
): SnapshotContent {
  const premium = saved.premium.isActive;
  if (saved.sources.length + damagedSourceCount(saved) === 0) {
    return emptySnapshot(isErased ? 'erased' : 'noSources', premium);
  }
  const today = dayAt(now, timeZone);
  const overviewIn = (days: number): Overview =>
    overviewOf(saved, bundled, { today: shiftDay(today, days), timeZone });
  const first = overviewIn(0);
  const later = Array.from({ length: DAYS_AHEAD }, (_, index) => overviewIn(index + 1));
  const { totals, updatedAt } = first;
  const syncDay = updatedAt === null ? null : formatDay(dayAt(updatedAt, timeZone), locale, 'full');
  return {
    schemaVersion: SCHEMA_VERSION,
    state: 'ready',
    premium,
    todayMinor: exactNumber(totals.today.isKnown, totals.today.minor),
    monthMinor: exactNumber(totals.month.isKnown, totals.month.minor),
    last28Minor: exactNumber(totals.last28.isKnown, totals.last28.minor),
    mrrMinor: exactNumber(totals.recurring.isKnown, totals.recurring.mrr.minor),
    currency: first.view.currency,
    dataLabel: MODE_LABELS[first.mode],
    warning: warningOf(first),
    updatedAt,
    staleAt: updatedAt === null ? null : updatedAt + STALE_AFTER,
    frames: [first, ...later].map((overview) => frameOf(overview, locale)),
    endsAt: dayStart(shiftDay(today, DAYS_AHEAD + 1), timeZone),
    fallback: dashes('Out of date', syncDay),
  };
}

/** Without premium no amount leaves the phone. */
export function watchCopy(content: SnapshotContent): SnapshotContent {
  return content.premium || content.state === 'erased' ? content : emptySnapshot('locked', false);
}
