import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { holds } from '@/tests/support/property';

import { fromFine, majorToFine, toFine } from './amount';
import { parseDecimal } from './ratio';

test.each([
  ['39.98', 'USD', 3998, 0],
  ['0.000001', 'USD', 0, 100_000],
  ['9901.14', 'KRW', 9901, 140_000_000],
  ['-1.2345', 'KWD', -1234, -500_000_000],
  ['1500', 'HUF', 150_000, 0],
])('%s %s is %d minor units and %d billionths', (major, currency, amountMinor, fraction) => {
  expect(fromFine(majorToFine(parseDecimal(major), currency))).toEqual({ amountMinor, fraction });
});

test('every storable amount survives being stored', () => {
  holds(
    fc.property(fc.bigInt({ min: -(10n ** 24n), max: 10n ** 24n }), (fine) => {
      expect(toFine(JSON.parse(JSON.stringify(fromFine(fine))))).toBe(fine);
    })
  );
});

test('an amount that a number cannot hold is refused, not rounded', () => {
  expect(() => fromFine(2n ** 53n * 10n ** 9n)).toThrow(RangeError);
});
