import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { holds } from '@/tests/support/property';

import { add, addAll, divide, isLess, negate, parseDecimal, round, subtract } from './ratio';

const ratio = (numerator, denominator = 1) => ({
  numerator: BigInt(numerator),
  denominator: BigInt(denominator),
});
const anyRatio = fc.record({
  numerator: fc.bigInt({ min: -(10n ** 20n), max: 10n ** 20n }),
  denominator: fc.bigInt({ min: 1n, max: 10n ** 12n }),
});

test.each([
  [19.99, 1999, 100],
  ['39.98', 3998, 100],
  ['-0.005', -5, 1000],
  ['+.5', 1, 2],
  ['7.', 7, 1],
  [1e-7, 1, 10_000_000],
  [1e21, 10n ** 21n, 1],
  ['1.5E+3', 1500, 1],
  ['9007199254740993', 9007199254740993n, 1],
])('%s is read exactly', (value, numerator, denominator) => {
  expect(subtract(parseDecimal(value), ratio(numerator, denominator)).numerator).toBe(0n);
});

test.each(['', '.', '-', ' 1', '1,5', '0x10', '1e', '1e999', '9'.repeat(41), NaN, Infinity])(
  '%j is no decimal',
  (value) => expect(parseDecimal(value)).toBeNull()
);

test.each([
  [1, 2, 1n],
  [-1, 2, -1n],
  [5, 2, 3n],
  [-5, 2, -3n],
  [499_999, 1_000_000, 0n],
  [-2, 3, -1n],
])('%d/%d rounds to %d', (numerator, denominator, rounded) => {
  expect(round(ratio(numerator, denominator))).toBe(rounded);
});

test('rounding moves a value by at most a half, and treats both signs alike', () => {
  holds(
    fc.property(anyRatio, (value) => {
      const twiceOff = 2n * (round(value) * value.denominator - value.numerator);
      expect(twiceOff * twiceOff).toBeLessThanOrEqual(value.denominator ** 2n);
      expect(round(negate(value))).toBe(-round(value));
    })
  );
});

test('dividing by a negative keeps comparisons right, and by zero throws', () => {
  expect(isLess(divide(ratio(1), ratio(-2)), ratio(0))).toBe(true);
  expect(() => divide(ratio(1), ratio(0))).toThrow(RangeError);
});

test('a long sum rounds as the whole fraction does', () => {
  holds(
    fc.property(fc.array(anyRatio, { minLength: 300, maxLength: 400 }), (terms) => {
      expect(round(addAll(terms))).toBe(round(terms.reduce(add)));
    }),
    20
  );
});

test.each([1, -1])('a long sum that comes to exactly %d/2 still rounds away from zero', (sign) => {
  const terms = Array.from({ length: 900 }, (_, index) => ratio(1, 1_000_003 + index));
  const half = [ratio(sign, 3), ...terms, ...terms.map(negate), ratio(sign, 6)];
  expect(round(addAll(half))).toBe(BigInt(sign));
});
