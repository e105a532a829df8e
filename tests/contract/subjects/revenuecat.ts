import { fakeRevenueCat, revenueCatError } from '../../fakes/revenuecat';
import type { Earning, Subject } from '../subject';

const draft = { secret: 'sk_ForTestsOnlyQwErTyUiOpAsDfG', accountRef: 'proj1ab2c3d4', label: '' };

/** A refund is netted into its own day. */
function byDay(earnings: readonly Earning[]) {
  const changes = earnings.flatMap(({ at, amount, refund }) => [
    { at, amount },
    ...(refund ? [{ at: refund.at, amount: -refund.amount }] : []),
  ]);
  const days: Record<string, number> = {};
  for (const { at, amount } of changes) {
    const day = new Date(at).toISOString().slice(0, 10);
    days[day] = Math.round(((days[day] ?? 0) + amount) * 100) / 100;
  }
  return days;
}

export const revenueCatSubject: Subject = {
  type: 'subscriptionAnalytics',
  draft,
  fake: (earnings) =>
    fakeRevenueCat([
      {
        id: draft.accountRef,
        key: draft.secret,
        revenue: byDay(earnings),
        currency: earnings[0]?.currency,
      },
    ]),
  asksForRevenue: ({ url }) => url.pathname.endsWith('/charts/revenue'),
  error: revenueCatError,
  oddThrottle: revenueCatError(423, 'Another request holds this resource.'),
  dayZone: 'UTC',
  paging: null,
  supports: { refunds: true, statuses: false, rowCurrencies: false },
};
