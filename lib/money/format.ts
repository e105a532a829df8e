import { type CurrencyCode, exponentOf } from './currencies';
import {
  absolute,
  isLess,
  multiply,
  ONE,
  powerOfTen,
  type Ratio,
  round,
  wholeRatio,
} from './ratio';

/** Intl takes only doubles on phones, and a double holds 15 decimal digits for certain. */
const LARGEST_EXACT = 999_999_999_999_999n;

const SHORT_UNITS = [
  { suffix: '', zeros: 0 },
  { suffix: 'K', zeros: 3 },
  { suffix: 'M', zeros: 6 },
  { suffix: 'B', zeros: 9 },
  { suffix: 'T', zeros: 12 },
] as const;

// Building a formatter is slow on Hermes.
const formatters = new Map<string, Intl.NumberFormat>();

/** Writes `digits / 10^decimals`, which the caller has already rounded. */
function write(digits: bigint, decimals: number, locale: string, currency?: CurrencyCode): string {
  if (digits > LARGEST_EXACT || digits < -LARGEST_EXACT) {
    const plain = String(digits);
    const point = plain.length - decimals;
    const number = decimals ? `${plain.slice(0, point)}.${plain.slice(point)}` : plain;
    return currency ? `${currency} ${number}` : number;
  }
  const key = `${locale} ${currency} ${decimals}`;
  let formatter = formatters.get(key);
  if (!formatter) {
    formatter = new Intl.NumberFormat(locale, {
      ...(currency && { style: 'currency', currency }),
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
    formatters.set(key, formatter);
  }
  return formatter.format(Number(`${digits}e-${decimals}`));
}

function withoutTrailingZeros(digits: bigint, decimals: number): [bigint, number] {
  return decimals > 0 && digits % 10n === 0n
    ? withoutTrailingZeros(digits / 10n, decimals - 1)
    : [digits, decimals];
}

export function formatMoney(minor: bigint, currency: CurrencyCode, locale: string): string {
  return write(minor, exponentOf(currency), locale, currency);
}

/** Whole major units, for estimates, where cents would claim a precision that is not there. */
export function formatWholeMoney(minor: bigint, currency: CurrencyCode, locale: string): string {
  const major = multiply(wholeRatio(minor), powerOfTen(-exponentOf(currency)));
  return write(round(major), 0, locale, currency);
}

/** Under 100 it drops only zero cents: $12.04, $12. Then three digits: $950, $1.25K, ₩13.6M. */
export function formatShortMoney(minor: bigint, currency: CurrencyCode, locale: string): string {
  const exponent = exponentOf(currency);
  const unit = powerOfTen(exponent).numerator;
  if (minor % unit !== 0n && minor < 100n * unit && minor > -100n * unit) {
    return formatMoney(minor, currency, locale);
  }
  for (const { suffix, zeros } of SHORT_UNITS) {
    for (let decimals = Math.min(2, exponent + zeros); decimals >= 0; decimals -= 1) {
      const digits = round(multiply(wholeRatio(minor), powerOfTen(decimals - exponent - zeros)));
      if (digits >= 1000n || digits <= -1000n) continue;
      const text = write(...withoutTrailingZeros(digits, decimals), locale, currency);
      return text.replace(/\p{Nd}(?=\P{Nd}*$)/u, `$&${suffix}`);
    }
  }
  return formatWholeMoney(minor, currency, locale);
}

export function formatCount(count: number, locale: string): string {
  return write(BigInt(count), 0, locale);
}

/** `share` is a part of one: 1/8 gives 12.5%. From 100% the decimal is noise and is dropped. */
export function formatPercent(share: Ratio, locale: string, decimals = 1): string {
  const shown = isLess(absolute(share), ONE) ? decimals : 0;
  const digits = round(multiply(share, powerOfTen(2 + shown)));
  return `${write(...withoutTrailingZeros(digits, shown), locale)}%`;
}

/** A positive rate to `significant` digits, or to a whole number where that shows more. */
export function formatRate(rate: Ratio, locale: string, significant = 6): string {
  const smallest = powerOfTen(significant - 1);
  let decimals = 0;
  while (decimals < 20 && isLess(multiply(rate, powerOfTen(decimals)), smallest)) decimals += 1;
  return write(
    ...withoutTrailingZeros(round(multiply(rate, powerOfTen(decimals))), decimals),
    locale
  );
}
