import type { Instant } from '@/lib/calendar/instant';
import { isCurrency } from '@/lib/money/currencies';
import { isLess } from '@/lib/money/ratio';

import type { BatchBuilder } from '../kit/batch';
import { amountsOf } from './amounts';
import type { Payment } from './replies';

export type List = 'orders' | 'subscription-invoices';

const PAID = ['paid', 'partial_refund', 'refunded'];
const NEVER_PAID = ['pending', 'failed', 'fraudulent', 'void'];
const LATER_PAYMENTS = ['renewal', 'updated'];

/** Books one order or invoice, and its refunds. A row from before the window gives only those. */
export function bookPayment(
  batch: BatchBuilder,
  { list, id, since }: { list: List; id: string; since: Instant },
  payment: Payment
): void {
  // The two lists' ids collide.
  const ref = list[0] + id;
  const isInvoice = list === 'subscription-invoices';
  // A subscription's first payment is an order as well.
  if (isInvoice && payment.billing_reason === 'initial') return;
  if (NEVER_PAID.includes(payment.status)) return batch.setRefundTotal(ref, null);

  const changedAt = payment.refunded_at ?? payment.updated_at ?? payment.created_at;
  const touchesWindow = Math.max(payment.created_at, changedAt) >= since;
  const isUnderstood =
    PAID.includes(payment.status) &&
    (!isInvoice || LATER_PAYMENTS.includes(payment.billing_reason ?? ''));
  const hasKnownCurrency = isCurrency(payment.currency.toUpperCase());
  const amounts = isUnderstood && hasKnownCurrency ? amountsOf(payment) : null;
  if (!amounts) {
    const reason = !isUnderstood ? 'status' : hasKnownCurrency ? 'unreadable' : 'currency';
    if (touchesWindow) batch.skip(reason);
    // The sale leaves the window with its row, so a refund booked earlier must not stay behind.
    if (payment.created_at >= since) batch.setRefundTotal(ref, null);
    return;
  }

  const { currency, paid, refunded } = amounts;
  if (touchesWindow && currency !== payment.currency.toUpperCase()) {
    batch.warn('Some payments count in US dollars, as their own amounts did not match that total.');
  }
  const kind = isInvoice ? 'subscription' : 'sale';
  batch.add({ at: payment.created_at, amount: paid, currency, kind });
  // Any later edit moves `updated_at`, so a refund dated by it has to be remembered.
  const isFinal = !isLess(refunded, paid) && typeof payment.refunded_at === 'number';
  const refund = { amount: refunded, currency, at: changedAt, isFinal };
  batch.setRefundTotal(ref, refunded.numerator > 0n ? refund : null);
}
