import { type FakeApi, json } from './fake-provider';

const KOREA = 9 * 3_600_000;

export interface FakeTransaction {
  transactionKey: string;
  status: string;
  transactionAt: string;
  amount: unknown;
  /** On a cancel row: what the look-up says of it, where that differs from the row. */
  cancel?: Record<string, unknown>;
}

export interface FakePayment {
  paymentKey: string;
  mId: string;
  currency: string;
  rows: FakeTransaction[];
}

export interface FakeMerchant {
  key: string;
  payments?: FakePayment[];
}

let nextId = 1000;

export function transaction(
  status: string,
  at: string,
  amount: unknown,
  cancel?: Record<string, unknown>
): FakeTransaction {
  const transactionAt = `${new Date(Date.parse(at) + KOREA).toISOString().slice(0, 19)}+09:00`;
  return { transactionKey: `txrd_${(nextId += 1)}`, status, transactionAt, amount, cancel };
}

export function payment(rows: FakeTransaction[], more: Partial<FakePayment> = {}): FakePayment {
  return { paymentKey: `pay${(nextId += 1)}`, mId: 'demoshop', currency: 'KRW', rows, ...more };
}

/** A payment that was approved and nothing more. `amount` is in major units. */
export function sale(at: string, amount: unknown, more: Partial<FakePayment> = {}): FakePayment {
  return payment([transaction('DONE', at, amount)], more);
}

export function tossError(status: number, code: string, message: string) {
  return json({ code, message }, status);
}

export function listedRows({ rows, ...shared }: FakePayment) {
  return rows.map(({ cancel, ...row }) => ({ ...shared, ...row, method: '카드' }));
}

/** Korean time with no offset. A bare date means the start of its day. */
function bound(text: string | null) {
  return Date.parse(`${text}${text?.includes('T') ? '' : 'T00:00:00'}+09:00`);
}

function list(payments: FakePayment[], query: URLSearchParams) {
  const [start, end] = [bound(query.get('startDate')), bound(query.get('endDate'))];
  const limit = Number(query.get('limit') ?? 100);
  if (!(start <= end) || limit > 5000) return tossError(400, 'INVALID_REQUEST', 'Bad request.');
  const rows = payments
    .flatMap(listedRows)
    .map((row) => ({ row, at: Date.parse(row.transactionAt) }))
    .filter(({ at }) => at >= start && at <= end)
    .sort((a, b) => a.at - b.at)
    .map(({ row }) => row);
  const after = query.get('startingAfter');
  const from = rows.findIndex((row) => row.transactionKey === after) + 1;
  if (after && from === 0) return tossError(400, 'INVALID_TRANSACTION_KEY', 'Unknown key.');
  return json(rows.slice(from, from + limit));
}

function lookUp({ paymentKey, currency, rows }: FakePayment) {
  const cancels = rows
    .filter(({ status }) => status.endsWith('CANCELED'))
    .map(({ transactionKey, amount, transactionAt, cancel }) => ({
      transactionKey,
      cancelAmount: amount,
      canceledAt: transactionAt,
      cancelStatus: 'DONE',
      ...cancel,
    }));
  const approvedAt = rows.find(({ status }) => status === 'DONE')?.transactionAt ?? null;
  return json({ paymentKey, currency, approvedAt, cancels: cancels.length ? cancels : null });
}

/** Reads `merchants` on every request, so a test can change them between syncs. */
export function fakeTossPayments(merchants: FakeMerchant[]): FakeApi {
  return ({ url, headers }) => {
    const sent = atob(/^Basic (.+)/.exec(headers.authorization ?? '')?.[1] ?? '');
    if (!sent.endsWith(':')) return tossError(403, 'INCORRECT_BASIC_AUTH_FORMAT', 'No colon.');
    const merchant = merchants.find(({ key }) => sent === `${key}:`);
    if (!merchant) return tossError(401, 'UNAUTHORIZED_KEY', 'The key is not authorised.');
    const { payments = [] } = merchant;
    if (url.pathname === '/v1/transactions') return list(payments, url.searchParams);
    // Settlements lag by a day, and stay empty for a test key.
    if (url.pathname === '/v1/settlements') return json([]);
    const found = payments.find(({ paymentKey }) => {
      return url.pathname === `/v1/payments/${encodeURIComponent(paymentKey)}`;
    });
    return found ? lookUp(found) : tossError(404, 'NOT_FOUND_PAYMENT', 'No such payment.');
  };
}
