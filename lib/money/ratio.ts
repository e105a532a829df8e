/** An exact fraction. The denominator is always positive. */
export interface Ratio {
  readonly numerator: bigint;
  readonly denominator: bigint;
}

export const ONE: Ratio = { numerator: 1n, denominator: 1n };

// The bounds keep a hostile reply from asking for a number with a million digits.
const DECIMAL = /^([+-]?)(\d{0,40})(?:\.(\d{0,40}))?(?:e([+-]?\d{1,2}))?$/i;

export function powerOfTen(exponent: number): Ratio {
  const power = BigInt(`1${'0'.repeat(Math.abs(exponent))}`);
  return exponent < 0
    ? { numerator: 1n, denominator: power }
    : { numerator: power, denominator: 1n };
}

/** Reads a JSON number or a plain decimal string by its digits, so 19.99 is exactly 1999/100. */
export function parseDecimal(value: string | number): Ratio | null {
  if (Number.isSafeInteger(value)) return { numerator: BigInt(value), denominator: 1n };
  const [, sign, whole = '', decimals = '', exponent = '0'] = DECIMAL.exec(String(value)) ?? [];
  if (whole + decimals === '') return null;
  const digits = BigInt(whole + decimals);
  return multiply(
    { numerator: sign === '-' ? -digits : digits, denominator: 1n },
    powerOfTen(Number(exponent) - decimals.length)
  );
}

export function wholeRatio(value: bigint | number): Ratio {
  return { numerator: BigInt(value), denominator: 1n };
}

export function add(a: Ratio, b: Ratio): Ratio {
  return a.denominator === b.denominator
    ? { numerator: a.numerator + b.numerator, denominator: a.denominator }
    : {
        numerator: a.numerator * b.denominator + b.numerator * a.denominator,
        denominator: a.denominator * b.denominator,
      };
}

export function negate(value: Ratio): Ratio {
  return { numerator: -value.numerator, denominator: value.denominator };
}

export function subtract(a: Ratio, b: Ratio): Ratio {
  return add(a, negate(b));
}

export function multiply(a: Ratio, b: Ratio): Ratio {
  return { numerator: a.numerator * b.numerator, denominator: a.denominator * b.denominator };
}

export function divide(a: Ratio, b: Ratio): Ratio {
  if (b.numerator === 0n) throw new RangeError('Division by zero');
  const sign = b.numerator < 0n ? -1n : 1n;
  return multiply(a, { numerator: sign * b.denominator, denominator: sign * b.numerator });
}

export function absolute(value: Ratio): Ratio {
  return value.numerator < 0n ? negate(value) : value;
}

export function isLess(a: Ratio, b: Ratio): boolean {
  return subtract(a, b).numerator < 0n;
}

/** The nearest integer, with halves going away from zero. */
export function round({ numerator, denominator }: Ratio): bigint {
  const half = numerator < 0n ? -denominator : denominator;
  return (2n * numerator + half) / (2n * denominator);
}

/** Hermes refuses a BigInt over 65,536 bits, and comparing two sums triples their length. */
const LONGEST_DENOMINATOR = powerOfTen(1200).numerator;

function toDecimals(value: Ratio, decimals: number): Ratio {
  const scale = powerOfTen(decimals);
  return { numerator: round(multiply(value, scale)), denominator: scale.numerator };
}

/**
 * Each unlike denominator lengthens a sum, so a very long one goes on at 80 decimals. Its last 20
 * are then dropped, which keeps an exact half exact and so rounds as the whole fraction would.
 */
export function addAll(terms: readonly Ratio[]): Ratio {
  let total = wholeRatio(0);
  let isCut = false;
  for (const term of terms) {
    total = add(total, term);
    if (total.denominator > LONGEST_DENOMINATOR) [total, isCut] = [toDecimals(total, 80), true];
  }
  return isCut ? toDecimals(total, 60) : total;
}
