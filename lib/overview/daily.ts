import { singleDay } from '@/lib/calendar/day';
import { formatDay } from '@/lib/calendar/format';
import { findSource } from '@/lib/connections/connection';
import { titleOf } from '@/lib/connections/naming';
import { exponentOf } from '@/lib/money/currencies';
import { formatMoney, formatShortMoney } from '@/lib/money/format';
import { add, divide, powerOfTen, round, wholeRatio } from '@/lib/money/ratio';
import type { SourceType } from '@/lib/sources/kit/adapter';
import { type DayFigure, splitByDay, splitBySource } from '@/lib/totals/breakdown';
import { chartScale } from '@/lib/totals/chart-scale';

import { lagOf } from './lag';
import type { Overview } from './overview';
import { caveatOf, DASH, figureText } from './wording';

export interface Tick {
  readonly label: string;
  /** Its height as a part of the plot's. */
  readonly level: number;
  readonly isZero: boolean;
}

export interface DailyChartData {
  readonly days: readonly DayFigure[];
  /** Heights from 0 to 1. They stop at the last known day: an unknown one is not drawn as zero. */
  readonly levels: readonly number[];
  /** Highest first. */
  readonly ticks: readonly Tick[];
  readonly dayLabels: readonly string[];
  readonly average: string;
  readonly caveat: string | null;
  /** The chart in words. */
  readonly summary: string;
}

export interface DayShare {
  readonly id: string;
  readonly type: SourceType;
  readonly title: string;
  readonly text: string;
}

export interface DayReading {
  readonly title: string;
  readonly text: string;
  readonly caveat: string | null;
  readonly shares: readonly DayShare[];
  readonly spoken: string;
}

export function dailyChartOf(overview: Overview, locale: string): DailyChartData {
  const { earners, view, totals, unreadable } = overview;
  const money = (minor: bigint): string => formatMoney(minor, view.currency, locale);
  const days = splitByDay(earners, view);
  const known = days.slice(0, days.map(({ figure }) => figure.isKnown).lastIndexOf(true) + 1);

  const oneMajorUnit = powerOfTen(exponentOf(view.currency)).numerator;
  const values = known.map(({ figure }) => figure.minor);
  const { step, stepsAbove, stepsBelow } = chartScale(values, oneMajorUnit);
  const steps = stepsAbove + stepsBelow;
  const levelOf = (minor: bigint): number => (Number(minor) / Number(step) + stepsBelow) / steps;
  const ticks = Array.from({ length: steps + 1 }, (_, index) => BigInt(stepsAbove - index) * step);

  const sum = known.reduce((all, { figure }) => add(all, figure.exact), wholeRatio(0));
  const average = known.length > 0 ? money(round(divide(sum, wholeRatio(known.length)))) : DASH;
  const ranked = [...known].sort((a, b) => Number(b.figure.minor - a.figure.minor));
  const extremes = Object.entries({ Highest: ranked[0], Lowest: ranked[ranked.length - 1] }).map(
    ([name, it]) =>
      it ? ` ${name} ${money(it.figure.minor)} on ${formatDay(it.day, locale)}.` : ''
  );

  return {
    days,
    levels: values.map(levelOf),
    ticks: ticks.map((minor) => ({
      label: formatShortMoney(minor, view.currency, locale),
      level: levelOf(minor),
      isZero: minor === 0n,
    })),
    dayLabels: days
      .filter((_, index) => index % 9 === 0)
      .map(({ day }) => (day === view.today ? 'Today' : formatDay(day, locale))),
    average,
    caveat: caveatOf(totals.last28, unreadable) ?? lagOf(overview.counted, view, locale),
    summary: `Revenue by day for the last 28 days. Average ${average}.${extremes.join('')}`,
  };
}

export function describeDay(overview: Overview, shown: DayFigure, locale: string): DayReading {
  const { earners, view, counted, unreadable } = overview;
  const shares = splitBySource(earners, singleDay(shown.day), view).flatMap(({ id, figure }) => {
    const connection = findSource(counted, id)?.connection;
    if (!connection || !figure.isKnown || figure.minor === 0n) return [];
    const text = figureText(figure, view.currency, locale);
    return [{ id, type: connection.type, title: titleOf(connection), text }];
  });
  const title = formatDay(shown.day, locale, 'weekday');
  const text = figureText(shown.figure, view.currency, locale);
  const caveat = caveatOf(shown.figure, unreadable);
  const details = [caveat, ...shares.map((share) => `${share.title} ${share.text}`)];
  return {
    title,
    text,
    caveat,
    shares,
    spoken: [`${title}: ${text}`, ...details].filter(Boolean).join('. '),
  };
}
