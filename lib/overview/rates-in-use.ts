import { daysOf, firstOfMonth, shiftDay } from '@/lib/calendar/day';
import { formatDay } from '@/lib/calendar/format';
import { rangeOf } from '@/lib/calendar/periods';
import type { Source } from '@/lib/connections/connection';
import { ownEarner } from '@/lib/connections/counted';
import type { CurrencyCode } from '@/lib/money/currencies';
import { formatRate } from '@/lib/money/format';
import { divide, isLess, ONE, parseDecimal } from '@/lib/money/ratio';
import type { Conversion, OwnRate, RateOrigin } from '@/lib/rates/rate-book';
import { latestSnapshot } from '@/lib/totals/recurring';
import { lotsOn } from '@/lib/totals/sum';
import type { Viewpoint } from '@/lib/totals/viewpoint';

/** One currency that the sources earn in, against the display currency. */
export interface PairInUse {
  readonly currency: CurrencyCode;
  readonly today: Conversion | null;
  /** Every rate behind this month's and the last 28 days' figures, newest first. */
  readonly used: readonly Conversion[];
  /** Some amount has no rate on or before its date. */
  readonly hasGap: boolean;
}

export const ORIGIN_NAMES: Readonly<Record<RateOrigin, string>> = {
  bundled: 'Built-in table',
  address: 'Rate service',
  own: 'Your rate',
};

export function newestFirst(conversions: Iterable<Conversion>): Conversion[] {
  return [...conversions].sort((a, b) => (a.date < b.date ? 1 : -1));
}

export function pairsInUse(sources: readonly Source[], view: Viewpoint): PairInUse[] {
  const [first = view.today] = [
    firstOfMonth(view.today),
    rangeOf('last28', view.today).first,
  ].sort();
  const days = daysOf({ first, last: shiftDay(view.today, 1) });
  const amounts = [
    ...lotsOn(sources.map(ownEarner), days, view.timeZone),
    ...sources
      .flatMap(({ history }) => latestSnapshot(history) ?? [])
      .map(({ currency }) => ({ currency, date: view.today })),
  ];
  const found = new Map<CurrencyCode, Set<Conversion | null>>();
  for (const { currency, date } of amounts) {
    if (currency === view.currency) continue;
    found.set(currency, (found.get(currency) ?? new Set()).add(view.conversion(currency, date)));
  }
  return [...found]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([currency, conversions]) => ({
      currency,
      today: view.conversion(currency, view.today),
      used: newestFirst([...conversions].filter((it) => it !== null)),
      hasGap: conversions.has(null),
    }));
}

type Quoted = Pick<Conversion, 'from' | 'to' | 'rate'>;

/** The way round that people quote a rate, with a number of one or more. */
export function asQuoted({ from, to, rate }: Quoted): Quoted {
  return isLess(rate, ONE) ? { from: to, to: from, rate: divide(ONE, rate) } : { from, to, rate };
}

export function rateText({ from, to, rate }: Quoted, locale: string, significant?: number): string {
  return `1 ${from} = ${formatRate(rate, locale, significant)} ${to}`;
}

/** The rate itself where there is one, and otherwise how many there are, with their dates. */
export function describeRates(
  conversions: readonly Conversion[],
  locale: string
): { title: string; detail: string } | null {
  const sorted = newestFirst(conversions);
  const [newest, oldest] = [sorted[0], sorted[sorted.length - 1]];
  if (!newest || !oldest) return null;
  const origins = new Set(sorted.map(({ origin }) => ORIGIN_NAMES[origin]));
  const days = new Set([oldest, newest].map(({ date }) => formatDay(date, locale, 'full')));
  return {
    title:
      newest === oldest ? rateText(asQuoted(newest), locale) : `${sorted.length} rates, by day`,
    detail: `${[...origins].join(', ')} · ${[...days].join(' – ')}`,
  };
}

/** An own rate with every digit that was typed. */
export function typedRateText({ from, to, rate }: Omit<OwnRate, 'date'>, locale: string): string {
  const digits = rate.replace(/^[0.]+/, '').replace('.', '').length;
  return rateText({ from, to, rate: parseDecimal(rate) ?? ONE }, locale, digits);
}
