import { json } from '../../fakes/fake-provider';
import {
  fakeTossPayments,
  listedRows,
  payment,
  sale,
  tossError,
  transaction,
} from '../../fakes/toss-payments';
import type { Earning, Subject } from '../subject';

const draft = { secret: 'live_sk_ForTestsOnlyZxCvBnMaSdFg', accountRef: '', label: '' };

function toPayment({ at, amount, currency, refund, hasUnknownStatus }: Earning) {
  const rows = [transaction(hasUnknownStatus ? 'ESCROWED' : 'DONE', at, amount)];
  if (refund) {
    const status = refund.amount === amount ? 'CANCELED' : 'PARTIAL_CANCELED';
    rows.push(transaction(status, refund.at, refund.amount));
  }
  return payment(rows, { currency });
}

export const tossPaymentsSubject: Subject = {
  type: 'krGateway',
  draft,
  otherSecrets: [btoa(`${draft.secret}:`)],
  fake: (earnings) => fakeTossPayments([{ key: draft.secret, payments: earnings.map(toPayment) }]),
  asksForRevenue: ({ url }) => url.pathname === '/v1/transactions',
  error: (status, message) =>
    tossError(status, status === 401 ? 'UNAUTHORIZED_KEY' : 'COMMON_ERROR', message),
  oddThrottle: tossError(403, 'FORBIDDEN_CONSECUTIVE_REQUEST', 'Too many requests in a row.'),
  dayZone: null,
  paging: {
    size: 5000,
    isLaterPage: ({ url }) => url.searchParams.has('startingAfter'),
    endlessPage(number, at) {
      const [row] = listedRows(sale(at, 1));
      const ids = Array.from({ length: 5000 }, (_, index) => `${number}-${index}`);
      return json(ids.map((id) => ({ ...row, transactionKey: id, paymentKey: id })));
    },
  },
  supports: { refunds: true, statuses: true, rowCurrencies: true },
};
