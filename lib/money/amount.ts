import { type CurrencyCode, exponentOf } from './currencies';
import { multiply, powerOfTen, type Ratio, round } from './ratio';

/** Money as it is stored: whole minor units, and what is finer than one in billionths of it. */
export interface Amount {
  readonly amountMinor: number;
  readonly fraction: number;
}

/** An amount as one integer, in billionths of a minor unit. All sums are made in this form. */
export type FineUnits = bigint;

const FRACTION_DIGITS = 9;
export const FINE_PER_MINOR = powerOfTen(FRACTION_DIGITS).numerator;

export function toFine({ amountMinor, fraction }: Amount): FineUnits {
  const whole = BigInt(amountMinor) * FINE_PER_MINOR;
  return fraction === 0 ? whole : whole + BigInt(fraction);
}

export function fromFine(fine: FineUnits): Amount {
  const amountMinor = Number(fine / FINE_PER_MINOR);
  if (!Number.isSafeInteger(amountMinor)) throw new RangeError('The amount is too large to store');
  return { amountMinor, fraction: Number(fine % FINE_PER_MINOR) };
}

export function majorToFine(major: Ratio, currency: CurrencyCode): FineUnits {
  return round(multiply(major, powerOfTen(exponentOf(currency) + FRACTION_DIGITS)));
}

export function fineToMinor(fine: FineUnits): Ratio {
  return { numerator: fine, denominator: FINE_PER_MINOR };
}
