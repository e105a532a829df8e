import { daysOf } from '@/lib/calendar/day';
import { type Period, rangeOf } from '@/lib/calendar/periods';
import type { Source } from '@/lib/connections/connection';
import { overlapsAdNetwork, ownEarner } from '@/lib/connections/counted';
import { formatMoney } from '@/lib/money/format';
import { providerOf } from '@/lib/sources/registry';
import { type CurrencyStatement, statementsFor } from '@/lib/totals/statement';
import { convertAndAdd, lotsOn } from '@/lib/totals/sum';
import { type Totals, totalsFor } from '@/lib/totals/totals';
import type { Viewpoint } from '@/lib/totals/viewpoint';

import type { Overview } from './overview';
import { describeSkipped } from './wording';

/** One source by itself, whole, as its provider's own screen would show it. */
export interface SourceAccount {
  readonly totals: Totals;
  readonly statements: Readonly<Record<Period, readonly CurrencyStatement[]>>;
}

export interface Remark {
  readonly text: string;
  readonly tone: 'warning' | 'neutral';
}

export function sourceAccountOf(source: Source, view: Viewpoint): SourceAccount {
  const earner = ownEarner(source);
  const totals = totalsFor([earner], view);
  const of = (period: Period): CurrencyStatement[] => {
    return totals[period].isKnown ? statementsFor(earner, rangeOf(period, view.today), view) : [];
  };
  return { totals, statements: { today: of('today'), month: of('month'), last28: of('last28') } };
}

function adOverlap(source: Source, { counted, view }: Overview, locale: string): Remark | null {
  if (!counted.includes(source) || !overlapsAdNetwork(source, counted)) return null;
  const { name } = providerOf('adNetwork');
  if (source.report.mayHoldAds) {
    return {
      tone: 'warning',
      text: `Any ad income in this revenue could not be told apart, so it may overlap with ${name}.`,
    };
  }
  const days = daysOf(rangeOf('last28', view.today));
  const ads = lotsOn([ownEarner(source)], days, view.timeZone).filter(
    (it) => it.kind === 'adEarning'
  );
  if (ads.length === 0) return null;
  const { minor, notConverted } = convertAndAdd(ads, view);
  const amount =
    notConverted.length > 0 ? '' : ` (${formatMoney(minor, view.currency, locale)} in 28 days)`;
  return {
    tone: 'neutral',
    text: `Its ad income${amount} is left out of combined totals, because ${name} counts it.`,
  };
}

/** Whatever sets this source's figures apart from its provider's, or from the combined ones. */
export function remarksOn(source: Source, overview: Overview, locale: string): Remark[] {
  const { connection, report } = source;
  const apart = !connection.enabled
    ? 'Disabled: it does not sync, and is left out of combined totals.'
    : connection.mode !== overview.mode &&
      'Test data never shares a total with real money, so it shows only here.';
  const warnings = [describeSkipped(report) ?? [], report.warnings].flat();
  return [
    apart ? ({ tone: 'neutral', text: apart } as const) : null,
    adOverlap(source, overview, locale),
    ...warnings.map((text) => ({ tone: 'warning', text }) as const),
  ].filter((remark) => remark !== null);
}
