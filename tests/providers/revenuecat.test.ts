import { describe, expect, it } from 'vitest';

import { daysEnding, daysOf } from '@/lib/calendar/day';
import { noticesFor } from '@/lib/overview/notices';

import { adMobSubject } from '../contract/subjects/admob';
import { type FakeReply, json } from '../fakes/fake-provider';
import { type FakeProject, fakeRevenueCat, revenueCatError } from '../fakes/revenuecat';
import { connectTo, type Setting, TODAY } from './connect-to';

const CREDENTIALS = { secret: 'sk_forTestsOnly', accountRef: 'proj1ab2c3d4' };
const JANUARY_5 = 1_799_107_200;

const PROJECT = {
  revenue: { '2027-01-05': 39.98, '2027-01-06': 10 },
  adRevenue: { '2027-01-06': 4 },
  metrics: { mrr: 1043.5, active_subscriptions: 212, active_trials: 9 },
  churn: { '2026-12-10': { actives: 200, lost: 3 } },
};

/** `charts` answers in the place of those that it names. */
function connect(
  project: Partial<FakeProject>,
  charts: Record<string, FakeReply> = {},
  setting?: Setting
) {
  const { accountRef: id, secret: key } = CREDENTIALS;
  const usual = fakeRevenueCat([{ id, key, ...project }]);
  return connectTo(
    'subscriptionAnalytics',
    CREDENTIALS,
    (request) => charts[request.url.pathname.split('/').pop()!] ?? usual(request),
    setting
  );
}

function chart(names: string[], values: unknown[], more = {}) {
  return json({
    measures: names.map((display_name) => ({ display_name })),
    values: values.map((value, measure) => ({ cohort: JANUARY_5, measure, value })),
    ...more,
  });
}

const UNREADABLE: [string, FakeReply][] = [
  ['a 400', revenueCatError(400, 'Unknown chart')],
  ['a 403', revenueCatError(403, 'Not allowed')],
  ['a 429', revenueCatError(429, 'Slow down', { backoff_ms: 50_000 })],
  ['a 500', revenueCatError(500, 'Broken')],
  ['a page', { status: 200, body: '<html>' }],
  ['rows as lists', json({ measures: null, values: [[JANUARY_5, 1]] })],
  ['other measures', chart(['Impressions'], [900])],
  ['words for numbers', chart(['Revenue', 'Actives', 'Churned Actives'], ['n/a', 200, 'n/a'])],
];

describe('subscriber figures', () => {
  it('match the overview', async () => {
    const app = await connect(PROJECT);
    const { mrr, subscribers } = app.runtime.overview().totals.recurring;
    expect([mrr.minor, subscribers]).toEqual([104_350n, 212]);
    expect(app.source().history.snapshots).toMatchObject([{ activeTrials: 9, currency: 'USD' }]);
  });

  it.each([
    ['mrr', undefined],
    ['mrr', null],
    ['active_subscriptions', undefined],
    ['active_subscriptions', 'many'],
    ['active_trials', undefined],
  ])('fail where %s is %s', async (id, value) => {
    await expect(connect({ metrics: { [id]: value } })).rejects.toThrow(`no “${id}” figure`);
  });

  it.each(['overview', 'charts'] as const)('name a missing %s permission', async (part) => {
    await expect(connect({ lacksPermission: part })).rejects.toThrow(
      `Credentials rejected. The key needs charts_metrics:${part}:read.`
    );
  });
});

describe('churn', () => {
  const churnOf = (app: Awaited<ReturnType<typeof connect>>) =>
    app.source().history.snapshots[0]?.churn;

  it.each(['UTC', 'Asia/Seoul', 'America/Los_Angeles'])(
    'is 1.5%%, not the subscriber count that comes first, in %s',
    async (timeZone) => {
      const churn = chart(['Actives', 'Churned Actives', 'Churn Rate'], [200, 3, 1.5]);
      expect(churnOf(await connect({}, { churn }, { timeZone }))).toEqual({ lost: 3, outOf: 200 });
    }
  );

  it('is 28 days’ losses out of the first day’s subscribers', async () => {
    const days = daysOf(daysEnding('2027-01-06', 29));
    const churn = Object.fromEntries(
      days.map((day, index) => [day, { actives: 100 + index, lost: index === 9 ? -1 : 1 }])
    );
    expect(churnOf(await connect({ churn }))).toEqual({ lost: 26, outOf: 101 });
  });

  it('is blank where there was nobody to lose', async () => {
    expect(churnOf(await connect({ churn: { '2027-01-05': { actives: 4, lost: 1 } } }))).toBeNull();
  });

  it.each(UNREADABLE)('is blank after %s, at no cost in revenue or time', async (_what, churn) => {
    const app = await connect(PROJECT, { churn });
    expect([churnOf(app), app.total(), app.device.waits]).toEqual([null, 4998, []]);
  });
});

describe('revenue', () => {
  it('splits into ad income and the rest, which add up to Revenue', async () => {
    const app = await connect({ ...PROJECT, revenue: { '2027-01-05': 39.98, '2027-01-06': -1 } });
    expect(app.entries()).toEqual([
      '2027-01-05 subscription 3998 USD',
      '2027-01-06 adEarning 400 USD',
      '2027-01-06 subscription -500 USD',
    ]);
    expect([app.total('today'), app.source().report.mayHoldAds]).toEqual([-100, false]);
  });

  it.each([
    ...UNREADABLE,
    ['another currency', chart(['Revenue'], [4], { yaxis_currency: 'EUR' })],
  ])('counts whole where the ad chart gives %s', async (_what, ad_revenue) => {
    const app = await connect(PROJECT, { ad_revenue });
    expect([app.total(), app.source().report.mayHoldAds]).toEqual([4998, true]);
    expect(app.device.waits).toEqual([]);
  });

  it('takes a day in milliseconds, as the reference has it', async () => {
    const values = [{ cohort: JANUARY_5 * 1000, measure: 0, value: 2 }];
    const app = await connect({}, { revenue: chart(['Revenue'], [], { values }) });
    expect(app.entries()).toEqual(['2027-01-05 subscription 200 USD']);
  });

  const point = { cohort: JANUARY_5, measure: 0, value: 2 };
  it.each([
    ['has no Revenue measure', chart(['Proceeds'], [2])],
    ['has values only for another', chart(['Transactions', 'Revenue'], [2])],
    ['is by week', chart(['Revenue'], [2], { resolution: 'week' })],
    ['has a day twice', chart(['Revenue'], [], { values: [point, point] })],
    ['has no number', chart(['Revenue'], [null])],
  ])('fails where its chart %s', async (_what, revenue) => {
    await expect(connect({}, { revenue })).rejects.toThrow(/^Could not read the reply/);
  });
});

describe('beside AdMob', () => {
  async function withAdMob(charts?: Record<string, FakeReply>) {
    const app = await connect(PROJECT, charts);
    app.provider.answer = adMobSubject.fake([{ at: TODAY, amount: 4, currency: 'USD' }]);
    const adMob = await app.runtime.addConnection('adNetwork', adMobSubject.draft);
    const notices = () => {
      const saved = app.runtime.core.repository.current();
      return noticesFor(app.runtime.overview(), saved, 'en-US').map(({ id }) => id);
    };
    return { ...app, adMob, notices };
  }

  it('counts ad income once, whether AdMob is enabled or not', async () => {
    const app = await withAdMob();
    expect([app.total('today'), app.notices()]).toEqual([1000, []]);
    await app.runtime.setEnabled(app.adMob.id, false);
    expect(app.total('today')).toBe(1000);
  });

  it('says that it may count twice where the ad chart cannot be read', async () => {
    const app = await withAdMob({ ad_revenue: revenueCatError(404, 'No such chart') });
    expect([app.total('today'), app.notices()]).toEqual([1400, ['overlap']]);
  });
});

describe('requests', () => {
  it('are four, with the two that it needs first', async () => {
    const { provider } = await connect(PROJECT);
    expect(provider.requests.map(({ url }) => url.href.split('proj1ab2c3d4/')[1])).toEqual([
      'charts/revenue?resolution=0&start_date=2026-12-01&end_date=2027-01-06&currency=USD',
      'metrics/overview?currency=USD',
      'charts/ad_revenue?resolution=0&start_date=2026-12-01&end_date=2027-01-06&currency=USD',
      'charts/churn?resolution=0&start_date=2026-12-10&end_date=2027-01-06&currency=USD',
    ]);
  });

  it('wait only briefly for the ad and churn charts', async () => {
    const app = await connect(PROJECT);
    const { transport } = app.device;
    const waited: number[] = [];
    app.device.transport = async (request) => {
      if (!/ad_revenue|churn/.test(request.url)) return transport(request);
      waited.push(request.timeoutMs);
      return 'timeout';
    };
    await app.runtime.syncAll();
    expect([waited, app.source().connection.lastError]).toEqual([[8000, 8000], null]);
  });

  it('wait as long as backoff_ms asks', async () => {
    const app = await connect(PROJECT);
    const usual = app.provider.answer;
    const refusals = [revenueCatError(429, 'Slow down', { backoff_ms: 45_000 })];
    app.provider.answer = (request) => refusals.pop() ?? usual(request);
    await app.runtime.syncAll();
    expect([app.device.waits, app.source().connection.lastError]).toEqual([[45_000], null]);
  });
});
