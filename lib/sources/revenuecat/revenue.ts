import type { Day, DayRange } from '@/lib/calendar/day';
import { type Ratio, subtract } from '@/lib/money/ratio';

import type { BatchBuilder } from '../kit/batch';
import { decimalField } from '../kit/fields';
import { seriesOf, wholeSeries } from './charts';
import type { Chart } from './replies';

export interface AdIncome {
  readonly currency: string;
  readonly byDay: ReadonlyMap<Day, Ratio>;
}

export function adIncomeOf(chart: Chart, days: DayRange): AdIncome {
  const series = seriesOf(chart, ['Revenue', 'Ad Revenue'], days);
  return { currency: chart.yaxis_currency, byDay: wholeSeries(series, decimalField) };
}

/** Splits each day's Revenue, which is already net of refunds, into ad income and the rest. */
export function bookRevenue(
  batch: BatchBuilder,
  { chart, days }: { chart: Chart; days: DayRange },
  ads: AdIncome | null
): void {
  const currency = chart.yaxis_currency;
  for (const [date, value] of seriesOf(chart, ['Revenue'], days)) {
    const revenue = batch.read(decimalField, value);
    if (!revenue) continue;
    const adPart = ads?.byDay.get(date);
    const rest = adPart ? subtract(revenue, adPart) : revenue;
    batch.add({ date, amount: rest, currency, kind: 'subscription' });
    if (adPart) batch.add({ date, amount: adPart, currency, kind: 'adEarning' });
  }
}
