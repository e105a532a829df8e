import * as v from 'valibot';

import type { DayRange } from '@/lib/calendar/day';
import type { SubscriptionSnapshot } from '@/lib/history/history';
import { badReply } from '@/lib/http/faults';
import { fromFine, majorToFine } from '@/lib/money/amount';

import { decimalField, shaped } from '../kit/fields';
import { seriesOf, wholeSeries } from './charts';
import { type Chart, countField, NAME, type OverviewReply } from './replies';

export type Metrics = Omit<SubscriptionSnapshot, 'takenAt' | 'churn'>;

export function metricsOf({ metrics, currency }: OverviewReply): Metrics {
  function metric<T>(id: string, schema: v.GenericSchema<unknown, T>): T {
    const value = shaped(schema, metrics.find((it) => it.id === id)?.value);
    if (value === null) throw badReply(NAME, `its overview has no “${id}” figure`);
    return value;
  }

  return {
    mrr: fromFine(majorToFine(metric('mrr', decimalField), currency)),
    currency,
    activeSubscribers: metric('active_subscriptions', countField),
    activeTrials: metric('active_trials', countField),
  };
}

/** A day's loss is negative where more subscribers came back than left. */
const lossField = v.pipe(v.number(), v.safeInteger());

/** The chart's own Churn Rate is for one day, so the period's is worked out from its counts. */
export function churnOf(chart: Chart, days: DayRange): SubscriptionSnapshot['churn'] {
  const actives = seriesOf(chart, ['Actives'], days);
  const losses = wholeSeries(seriesOf(chart, ['Churned Actives'], days), lossField);
  const [firstDay = days.first] = [...actives.keys()].sort();
  const outOf = shaped(countField, actives.get(firstDay));
  return outOf ? { lost: [...losses.values()].reduce((sum, it) => sum + it, 0), outOf } : null;
}
