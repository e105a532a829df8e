import { type DayRange, daysEnding } from '@/lib/calendar/day';
import { type Instant, SECOND } from '@/lib/calendar/instant';
import { dayAt, spanOf } from '@/lib/calendar/zone';
import type { SubscriptionSnapshot } from '@/lib/history/history';
import type { HttpRequest } from '@/lib/http/client';

import type { AdapterContext, EntryBatch, SourceAdapter } from '../kit/adapter';
import { createBatch } from '../kit/batch';
import { reportDays } from '../kit/window';
import { type Chart, chartReply, CURRENCY, NAME, overviewReply } from './replies';
import { adIncomeOf, bookRevenue } from './revenue';
import { churnOf, type Metrics, metricsOf } from './subscribers';

export const HOST = 'api.revenuecat.com';

const ZONE = 'UTC';
const CHURN_DAYS = 28;

/** Revenue does not depend on the ad and churn charts, so they get one short try. */
const ONE_SHORT_TRY = { skipsRetries: true, timeoutMs: 8 * SECOND };

/**
 * A sync is four calls, of the 25 a minute that a key has. The two that it needs go first and one
 * at a time, so that the other two cannot use up their share.
 */
export function createAdapter({ http, secret, accountRef, now }: AdapterContext): SourceAdapter {
  let metrics: Promise<Metrics> | undefined;
  let churn: Promise<SubscriptionSnapshot['churn']> | undefined;

  function request(path: string, query?: HttpRequest['query']): HttpRequest {
    return {
      url: `https://${HOST}/v2/projects/${encodeURIComponent(accountRef)}/${path}`,
      query: { ...query, currency: CURRENCY },
      headers: { Authorization: `Bearer ${secret}` },
      secrets: [secret],
    };
  }

  function chartRequest(name: string, { first, last }: DayRange): HttpRequest {
    return request(`charts/${name}`, { resolution: 0, start_date: first, end_date: last });
  }

  function tryChart<T>(
    name: string,
    days: DayRange,
    read: (chart: Chart, days: DayRange) => T
  ): Promise<T | null> {
    return http
      .json({ ...chartRequest(name, days), ...ONE_SHORT_TRY }, chartReply)
      .then((chart) => read(chart, days))
      .catch(() => null);
  }

  function fetchMetrics(): Promise<Metrics> {
    return (metrics ??= http.json(request('metrics/overview'), overviewReply).then(metricsOf));
  }

  function fetchChurn(): Promise<SubscriptionSnapshot['churn']> {
    return (churn ??= tryChart('churn', daysEnding(dayAt(now, ZONE), CHURN_DAYS), churnOf));
  }

  async function fetchEntries(since: Instant): Promise<EntryBatch> {
    const days = reportDays(since, now, ZONE);
    const chart = await http.json(chartRequest('revenue', days), chartReply);
    await fetchMetrics();
    const [adIncome] = await Promise.all([tryChart('ad_revenue', days, adIncomeOf), fetchChurn()]);
    const currency = chart.yaxis_currency;
    const ads = adIncome?.currency === currency ? adIncome : null;

    const account = { ref: accountRef, name: '', timeZone: ZONE, currency };
    const batch = createBatch(NAME, account, spanOf(days, ZONE));
    bookRevenue(batch, { chart, days }, ads);
    return batch.finish({ mayHoldAds: ads === null });
  }

  async function fetchSnapshot(): Promise<SubscriptionSnapshot> {
    return { ...(await fetchMetrics()), churn: await fetchChurn(), takenAt: now };
  }

  return { fetchEntries, fetchSnapshot };
}
