import { daysBetween } from '@/lib/calendar/day';
import { formatDay } from '@/lib/calendar/format';
import type { Source } from '@/lib/connections/connection';
import { overlapsAdNetwork } from '@/lib/connections/counted';
import { titleOf } from '@/lib/connections/naming';
import { needsCredentials } from '@/lib/faults/fault';
import type { Saved } from '@/lib/storage/saved';

import type { Overview } from './overview';
import { notConvertedText, plural, skippedCount } from './wording';

const OLDEST_FRESH_RATE_DAYS = 7;

/** Where a notice leads. */
export type Cure =
  | { readonly kind: 'source'; readonly id: string }
  | { readonly kind: 'sources' | 'rates' | 'storage' | 'sync' };

export interface Notice {
  readonly id: string;
  readonly tone: 'negative' | 'warning' | 'neutral';
  readonly text: string;
  readonly cure: Cure;
}

type Found = Omit<Notice, 'id'> | null;

function nameOf(sources: readonly Source[]): string {
  const [only, second] = sources;
  return only && !second ? titleOf(only.connection) : plural(sources.length, 'source');
}

/** Leads to the source itself where there is one, and to the list where there are more. */
function about(
  sources: readonly Source[],
  tone: Notice['tone'],
  text: (name: string) => string
): Found {
  const [first, second] = sources;
  if (!first) return null;
  const cure: Cure = second ? { kind: 'sources' } : { kind: 'source', id: first.connection.id };
  return { tone, text: text(nameOf(sources)), cure };
}

function unreadable({ damaged }: Saved): Found {
  if (damaged.length === 0) return null;
  const text = 'Some saved data cannot be read, so figures may be incomplete';
  return { tone: 'negative', text, cure: { kind: 'storage' } };
}

function storageFull({ counted }: Overview): Found {
  if (!counted.some(({ connection }) => connection.lastError?.kind === 'storage')) return null;
  const text = 'Storage is full, so new figures could not be saved';
  return { tone: 'negative', text, cure: { kind: 'storage' } };
}

function failed({ counted }: Overview): Found {
  const sources = counted.filter(({ connection: { lastError } }) => {
    return lastError && lastError.kind !== 'storage';
  });
  const wantKeys = sources.every(({ connection: { lastError } }) => {
    return lastError && needsCredentials(lastError.kind);
  });
  return about(sources, 'negative', (name) => {
    return wantKeys ? `${name} must be connected again` : `${name} could not sync`;
  });
}

function notSyncedToday({ counted, totals }: Overview): Found {
  const waiting = counted.filter(({ connection }) => {
    return !connection.lastError && totals.today.waitingFor.includes(connection.id);
  });
  if (waiting.length === 0) return null;
  return { tone: 'warning', text: `${nameOf(waiting)} not synced today`, cure: { kind: 'sync' } };
}

function notConverted({ totals }: Overview): Found {
  const text = notConvertedText(totals);
  return text ? { tone: 'warning', text: `${text}: add a rate`, cure: { kind: 'rates' } } : null;
}

function oldRates({ totals, view }: Overview, locale: string): Found {
  const [oldest] = [totals.month, totals.last28, totals.recurring.mrr]
    .flatMap((sum) => sum.conversions)
    .flatMap(({ from }) => view.conversion(from, view.today)?.date ?? [])
    .concat(totals.today.conversions.map(({ date }) => date))
    .sort();
  if (!oldest || daysBetween(oldest, view.today) <= OLDEST_FRESH_RATE_DAYS) return null;
  const text = `Exchange rates are from ${formatDay(oldest, locale, 'full')}`;
  return { tone: 'neutral', text, cure: { kind: 'rates' } };
}

/** All that makes a combined figure less than the whole truth, the gravest first. */
export function noticesFor(overview: Overview, saved: Saved, locale: string): Notice[] {
  const { counted, mode } = overview;
  const mayOverlap = counted.filter((it) => it.report.mayHoldAds && overlapsAdNetwork(it, counted));
  const apart = saved.sources.filter(({ connection: it }) => it.enabled && it.mode !== mode);
  const withSkips = counted.filter(({ report }) => skippedCount(report) > 0);
  const skips = withSkips.reduce((sum, { report }) => sum + skippedCount(report), 0);
  const found: Record<string, Found> = {
    unreadable: unreadable(saved),
    storageFull: storageFull(overview),
    failed: failed(overview),
    disabled: about(
      counted.length === 0 ? saved.sources.filter((it) => !apart.includes(it)) : [],
      'warning',
      (name) => `${name} disabled, so nothing is counted`
    ),
    notSynced: notSyncedToday(overview),
    notConverted: notConverted(overview),
    skipped: about(withSkips, 'warning', (name) => `${plural(skips, 'row')} skipped in ${name}`),
    overlap: about(mayOverlap, 'warning', (name) => `Ad income in ${name} may count twice`),
    oldRates: oldRates(overview, locale),
    apart: about(apart, 'neutral', (name) => `Test data from ${name} is left out`),
  };
  return Object.entries(found).flatMap(([id, notice]) => (notice ? [{ id, ...notice }] : []));
}
