import type { Period } from '@/lib/calendar/periods';
import type { MoneyMode } from '@/lib/connections/connection';
import { SKIP_REASONS, type SkipReason, type SyncReport } from '@/lib/sources/kit/adapter';

/** Stands for a figure that is not known. */
export const DASH = '—';

export const PERIOD_TITLES: Readonly<Record<Period, string>> = {
  today: 'Today',
  month: 'This month',
  last28: 'Last 28 days',
};

export const MODE_LABELS: Readonly<Record<MoneyMode, string | null>> = {
  live: null,
  test: 'Test data',
  sample: 'Sample data',
};

const SKIP_WORDS: Readonly<Record<SkipReason, string>> = {
  status: 'with an unknown status',
  currency: 'in an unknown currency',
  unreadable: 'that could not be read',
};

export function plural(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function skippedCount({ skipped }: SyncReport): number {
  return SKIP_REASONS.reduce((sum, reason) => sum + skipped[reason], 0);
}

export function describeSkipped({ skipped }: SyncReport): string | null {
  const parts = SKIP_REASONS.filter((reason) => skipped[reason] > 0).map((reason) => {
    return `${plural(skipped[reason], 'row')} ${SKIP_WORDS[reason]}`;
  });
  return parts.length > 0 ? `Skipped, and not counted: ${parts.join(', ')}.` : null;
}
