import { exponentOf } from '@/lib/money/currencies';
import {
  absolute,
  divide,
  isLess,
  multiply,
  powerOfTen,
  type Ratio,
  subtract,
  wholeRatio,
} from '@/lib/money/ratio';

import type { Payment } from './replies';

/** In major units. */
export interface PaymentAmounts {
  readonly currency: string;
  readonly paid: Ratio;
  readonly refunded: Ratio;
}

const HUNDREDTH = powerOfTen(-2);
const TOLERANCE_CENTS = wholeRatio(2);
const TOLERANCE_SHARE = divide(wholeRatio(2), wholeRatio(100));

function isNear(cents: Ratio, expected: Ratio): boolean {
  const gap = absolute(subtract(cents, expected));
  return (
    !isLess(TOLERANCE_CENTS, gap) || !isLess(multiply(absolute(expected), TOLERANCE_SHARE), gap)
  );
}

/** `refunded` describes full refunds only, and older replies have no `refunded_amount`. */
function refundedHundredths(payment: Payment): Ratio {
  if (payment.refunded_amount?.numerator) return absolute(payment.refunded_amount);
  return payment.refunded || payment.status === 'refunded' ? payment.total : wholeRatio(0);
}

function inMajorUnits(currency: string, paid: Ratio, refunded: Ratio): PaymentAmounts {
  return { currency, paid: multiply(paid, HUNDREDTH), refunded: multiply(refunded, HUNDREDTH) };
}

/**
 * Amounts are hundredths even for the won, but that is not documented. So they are held against
 * the dollar total, which is booked instead where the two disagree. Null where nothing can tell.
 */
export function amountsOf(payment: Payment): PaymentAmounts | null {
  const { total, total_usd: totalUsd, currency_rate: rate } = payment;
  const currency = payment.currency.toUpperCase();
  const refunded = refundedHundredths(payment);
  const native = inMajorUnits(currency, total, refunded);
  if (currency === 'USD' || total.numerator === 0n) return native;
  if (!totalUsd || !rate) return exponentOf(currency) === 2 ? native : null;
  if (isNear(multiply(total, rate), totalUsd)) return native;
  const refundedUsd = payment.refunded_amount_usd?.numerator
    ? absolute(payment.refunded_amount_usd)
    : multiply(totalUsd, divide(refunded, total));
  return inMajorUnits('USD', totalUsd, refundedUsd);
}
