import { json } from '../../fakes/fake-provider';
import { fakeLemonSqueezy, lemonSqueezyError, order } from '../../fakes/lemon-squeezy';
import type { Earning, Subject } from '../subject';

const draft = { secret: 'eyJ0eXAiOiJKV1Qi.c3RvcmUta2V5.Zm9yLXRlc3Rz', accountRef: '42', label: '' };

/** Amounts are hundredths in every currency. */
const hundredths = (amount: number) => Math.round(amount * 100);

function toOrder({ at, amount, currency, refund, hasUnknownStatus }: Earning) {
  const isWhole = refund?.amount === amount;
  return order(at, hundredths(amount), {
    currency,
    currency_rate: currency === 'USD' ? '1.00000000' : '0.00700000',
    ...(hasUnknownStatus && { status: 'escrowed' }),
    ...(refund && {
      status: isWhole ? 'refunded' : 'partial_refund',
      refunded: isWhole,
      refunded_at: isWhole ? refund.at : null,
      refunded_amount: hundredths(refund.amount),
      updated_at: refund.at,
    }),
  });
}

export const lemonSqueezySubject: Subject = {
  type: 'storefront',
  draft,
  fake: (earnings) =>
    fakeLemonSqueezy([{ id: draft.accountRef, key: draft.secret, orders: earnings.map(toOrder) }]),
  asksForRevenue: ({ url }) => url.pathname === '/v1/orders',
  error: (status, message) => lemonSqueezyError(status, 'Error', message),
  oddThrottle: null,
  dayZone: null,
  paging: {
    size: 100,
    isLaterPage: ({ url }) => Number(url.searchParams.get('page[number]')) > 1,
    endlessPage(number, at) {
      const row = order(at, 100);
      const data = Array.from({ length: 100 }, (_, index) => ({
        ...row,
        id: `${number}-${index}`,
      }));
      return json({ data, links: { next: 'more' } });
    },
  },
  supports: { refunds: true, statuses: true, rowCurrencies: true },
};
