import type { Instant } from '@/lib/calendar/instant';
import { absolute, multiply, negate, powerOfTen, type Ratio } from '@/lib/money/ratio';

import type { BatchBuilder, Money } from '../kit/batch';
import { cancelRow, type Payment, type Transaction } from './replies';

const CANCELS = ['CANCELED', 'PARTIAL_CANCELED'];
const MOVES_NO_MONEY = ['READY', 'IN_PROGRESS', 'WAITING_FOR_DEPOSIT', 'ABORTED', 'EXPIRED'];
const KNOWN = ['DONE', ...CANCELS, ...MOVES_NO_MONEY];
const MILLIONTH = powerOfTen(-6);

export function isCancel({ status }: Transaction): boolean {
  return CANCELS.includes(status);
}

/** `MUSD`, which is no ISO code, is millionths of a dollar. */
function moneyOf(amount: Ratio, currency: string): Money {
  return currency === 'MUSD'
    ? { amount: multiply(amount, MILLIONTH), currency: 'USD' }
    : { amount, currency };
}

/** A virtual account goes back to waiting when its deposit bounces. */
function hasBounced(sale: Transaction, rows: readonly Transaction[]): boolean {
  return rows.some(({ status, transactionAt }) => {
    return status === 'WAITING_FOR_DEPOSIT' && transactionAt > sale.transactionAt;
  });
}

/** A cancel row's own amount may be the part or the whole, so the payment's list decides. */
function bookRefunds(
  batch: BatchBuilder,
  since: Instant,
  cancelRows: readonly Transaction[],
  { cancels, currency }: Payment
): void {
  const seen = new Set<string>();
  for (const item of cancels) {
    const cancel = batch.read(cancelRow, item);
    if (!cancel || cancel.canceledAt < since) continue;
    const { transactionKey: key, cancelStatus: status } = cancel;
    if (key && seen.size === seen.add(key).size) continue;
    if (status === 'DONE') {
      const amount = negate(absolute(cancel.cancelAmount));
      const money = moneyOf(amount, currency ?? cancelRows[0]?.currency ?? '');
      batch.add({ ...money, at: cancel.canceledAt, kind: 'refund' });
    } else if (!MOVES_NO_MONEY.includes(status)) batch.skip('status');
  }
  for (const unexplained of cancelRows.slice(cancels.length)) {
    if (unexplained.transactionAt >= since) batch.skip('unreadable');
  }
}

/** Books all the rows of one payment. `payment` was looked up where one of them is a cancel. */
export function bookPayment(
  batch: BatchBuilder,
  since: Instant,
  rows: readonly Transaction[],
  payment: Payment | undefined
): void {
  for (const { status, transactionAt } of rows) {
    if (!KNOWN.includes(status) && transactionAt >= since) batch.skip('status');
  }
  // An order cancelled before anyone paid is listed just as a refund is.
  if (payment?.approvedAt === null) return;
  const approvals = rows.filter(({ status }) => status === 'DONE');
  const sales = approvals.filter((sale) => !hasBounced(sale, rows));
  for (const { amount, currency, transactionAt } of sales) {
    batch.add({ ...moneyOf(amount, currency), at: transactionAt, kind: 'sale' });
  }
  const hasOnlyBounced = approvals.length > 0 && sales.length === 0;
  if (payment && !hasOnlyBounced) bookRefunds(batch, since, rows.filter(isCancel), payment);
}
