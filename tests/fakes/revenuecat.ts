import { type FakeApi, json } from './fake-provider';

const DAY = 86_400_000;

/** By UTC date, as `2027-01-06`. */
type ByDay<T> = Record<string, T>;

export interface FakeProject {
  id: string;
  key: string;
  /** In major units. As in the real chart, it includes `adRevenue` and is net of refunds. */
  revenue?: ByDay<number>;
  adRevenue?: ByDay<number>;
  churn?: ByDay<{ actives: number; lost: number }>;
  /** By the overview's own ids. One set to undefined is left out. */
  metrics?: Record<string, unknown>;
  /** Answers in this currency, whichever was asked for. */
  currency?: string;
  lacksPermission?: 'overview' | 'charts';
}

const ERROR_TYPES: Record<number, string> = {
  400: 'parameter_error',
  401: 'authentication_error',
  403: 'authorization_error',
  404: 'resource_missing',
  423: 'resource_locked_error',
  429: 'rate_limit_error',
};

export function revenueCatError(status: number, message: string, more = {}) {
  const type = ERROR_TYPES[status] ?? 'server_error';
  return json({ object: 'error', type, message, retryable: status >= 423, ...more }, status);
}

/** Each chart's measures. The one that the app wants is not always first. */
function measuresOf(project: FakeProject, chart = ''): ByDay<(day: string) => number> | undefined {
  const churn = (day: string) => project.churn?.[day] ?? { actives: 0, lost: 0 };
  const charts: Record<string, ReturnType<typeof measuresOf>> = {
    revenue: { Transactions: () => 7, Revenue: (day) => project.revenue?.[day] ?? 0 },
    ad_revenue: { Clicks: () => 40, Revenue: (day) => project.adRevenue?.[day] ?? 0 },
    churn: {
      Actives: (day) => churn(day).actives,
      'Churned Actives': (day) => churn(day).lost,
      'Churn Rate': (day) => (100 * churn(day).lost) / churn(day).actives,
    },
  };
  return charts[chart];
}

function chart(project: FakeProject, name: string | undefined, query: URLSearchParams) {
  const measures = measuresOf(project, name);
  const start = Date.parse(query.get('start_date') ?? '');
  const end = Date.parse(query.get('end_date') ?? '');
  if (!measures || query.get('resolution') !== '0' || !(start <= end)) {
    return revenueCatError(400, 'Invalid parameter');
  }
  const values = [];
  for (let at = start; at <= end; at += DAY) {
    const day = new Date(at).toISOString().slice(0, 10);
    for (const [measure, valueOn] of Object.values(measures).entries()) {
      values.push({ cohort: at / 1000, incomplete: at === end, measure, value: valueOn(day) });
    }
  }
  return json({
    object: 'chart_data',
    resolution: 'day',
    start_date: start / 1000,
    end_date: end / 1000,
    yaxis_currency: project.currency ?? query.get('currency'),
    measures: Object.keys(measures).map((display_name) => ({ display_name })),
    values,
  });
}

function overview(project: FakeProject) {
  const all = { active_trials: 0, active_subscriptions: 0, mrr: 0, revenue: 1, ...project.metrics };
  const metrics = Object.entries(all)
    .filter(([, value]) => value !== undefined)
    .map(([id, value]) => ({ object: 'overview_metric', id, value }));
  return json({ object: 'overview_metrics', metrics });
}

/** Reads `projects` on every request, so a test can change them between syncs. */
export function fakeRevenueCat(projects: FakeProject[]): FakeApi {
  return ({ url, headers }) => {
    const project = projects.find(({ key }) => headers.authorization === `Bearer ${key}`);
    if (!project) return revenueCatError(401, 'Invalid API key.');
    const [, id, chartName] =
      /^\/v2\/projects\/([^/]+)\/(?:metrics\/overview|charts\/(\w+))$/.exec(url.pathname) ?? [];
    if (!id) return revenueCatError(404, 'Resource not found');
    if (id !== project.id) return revenueCatError(403, 'The key is for another project.');
    const part = chartName ? 'charts' : 'overview';
    if (project.lacksPermission === part) {
      return revenueCatError(403, `The key needs charts_metrics:${part}:read.`);
    }
    return chartName ? chart(project, chartName, url.searchParams) : overview(project);
  };
}
