import { formatDay } from '@/lib/calendar/format';
import { formatCount, formatMoney } from '@/lib/money/format';
import type { Overview } from '@/lib/overview/overview';
import { describeSkipped } from '@/lib/overview/wording';
import { providerOf } from '@/lib/sources/registry';

/** Amounts are written digit for digit, as they can pass what a JavaScript number holds. */
export function jsonReport(
  currency: string | null,
  outcome: { overview: Overview } | { error: string }
): string {
  const totals = 'overview' in outcome ? outcome.overview.totals : null;
  const fields = {
    status: totals ? 'connected' : 'error',
    error: 'error' in outcome ? outcome.error : null,
    currency,
    todayMinor: totals?.today.minor ?? null,
    monthMinor: totals?.month.minor ?? null,
    last28Minor: totals?.last28.minor ?? null,
    tomorrowMinor: totals?.tomorrow.minor ?? null,
    mrrMinor: totals?.recurring.mrr.minor ?? null,
    subscribers: totals?.recurring.subscribers ?? null,
    notConverted: totals?.notConverted ?? [],
  };
  const pairs = Object.entries(fields).map(([name, value]) => {
    return `"${name}":${typeof value === 'bigint' ? value : JSON.stringify(value)}`;
  });
  return `{${pairs.join(',')}}`;
}

function figureLines({ totals, view }: Overview, locale: string): string[] {
  const money = (minor: bigint): string => formatMoney(minor, view.currency, locale);
  const { recurring, tomorrow } = totals;
  const rows: [string, string | false][] = [
    ['Today', money(totals.today.minor)],
    ['This month', money(totals.month.minor)],
    ['Last 28 days', money(totals.last28.minor)],
    ['Counts toward tomorrow', tomorrow.minor !== 0n && money(tomorrow.minor)],
    ['MRR', recurring.isKnown && money(recurring.mrr.minor)],
    ['Subscribers', recurring.isKnown && formatCount(recurring.subscribers, locale)],
  ];
  return rows.flatMap(([name, text]) => (text ? [`${name.padEnd(24)}${text.padStart(18)}`] : []));
}

/** All that qualifies the figures. */
export function remarks({ totals, counted, mode }: Overview, locale: string): string[] {
  const rateDates = [totals.month, totals.last28, totals.recurring.mrr]
    .flatMap((sum) => sum.conversions.map(({ date }) => date))
    .sort();
  const days = [rateDates[0], rateDates.at(-1)].map((day) => day && formatDay(day, locale, 'full'));
  return [
    mode === 'test' && 'Test data: this key belongs to test mode, so this is not real money.',
    totals.notConverted.length > 0 &&
      `Not converted, and left out: ${totals.notConverted.join(', ')}.`,
    rateDates.length > 0 && `Converted at rates of ${[...new Set(days)].join(' to ')}.`,
    ...counted.flatMap(({ report }) => [describeSkipped(report), ...report.warnings]),
  ].filter((line) => typeof line === 'string');
}

export function textReport(overview: Overview, locale: string): string {
  const { counted, view } = overview;
  const headings = counted.flatMap(({ connection: { type, account } }) => [
    [providerOf(type).name, account.name, account.ref].filter(Boolean).join(' · '),
    providerOf(type).counts,
  ]);
  return [
    ...headings,
    `${formatDay(view.today, locale, 'full')} in ${view.timeZone}`,
    '',
    ...figureLines(overview, locale),
    '',
    ...remarks(overview, locale),
  ]
    .join('\n')
    .trimEnd();
}
