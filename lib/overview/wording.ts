import type { Period } from '@/lib/calendar/periods';
import type { MoneyMode } from '@/lib/connections/connection';
import type { CurrencyCode } from '@/lib/money/currencies';
import { formatMoney } from '@/lib/money/format';
import { SKIP_REASONS, type SkipReason, type SyncReport } from '@/lib/sources/kit/adapter';
import type { Figure } from '@/lib/totals/figure';
import type { Sum } from '@/lib/totals/sum';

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

export function figureText(figure: Figure, currency: CurrencyCode, locale: string): string {
  return figure.isKnown ? formatMoney(figure.minor, currency, locale) : DASH;
}

/** For one source's part, or MRR: where none of it could be converted, zero would mislead. */
export function partText(
  part: Sum & Pick<Figure, 'isKnown'>,
  currency: CurrencyCode,
  locale: string
): string {
  const isAllLeftOut = part.notConverted.length > 0 && part.exact.numerator === 0n;
  return part.isKnown && !isAllLeftOut ? formatMoney(part.minor, currency, locale) : DASH;
}

export function notConvertedText({ notConverted }: Pick<Sum, 'notConverted'>): string | null {
  if (notConverted.length === 0) return null;
  const names =
    notConverted.length > 3 ? `${notConverted.length} currencies` : notConverted.join(', ');
  return `${names} not converted`;
}

/** Why a figure is not the whole truth, in a few words. Null where it is. */
export function caveatOf(figure: Figure, unreadableSources = 0): string | null {
  if (!figure.isKnown) return figure.waitingFor.length > 0 ? 'Not synced yet' : null;
  const isIncomplete = figure.waitingFor.length + unreadableSources > 0;
  return (
    [isIncomplete && 'Incomplete', notConvertedText(figure)].filter(Boolean).join(' · ') || null
  );
}
