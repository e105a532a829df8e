import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { holds } from '@/tests/support/property';

import { chartScale } from './chart-scale';

test.each([
  [[0n, 0n], 100n, 1, 0],
  [[40_000n], 10_000n, 4, 0],
  [[40_001n], 20_000n, 3, 0],
  [[1400n, -300n], 500n, 3, 1],
  [[-900n], 500n, 1, 2],
])('the scale for case %#', (values, step, stepsAbove, stepsBelow) => {
  expect(chartScale(values, 100n)).toEqual({ step, stepsAbove, stepsBelow });
});

test('every value fits between at most five round ticks', () => {
  const amounts = fc.array(fc.bigInt(-(10n ** 15n), 10n ** 15n), { maxLength: 28 });
  holds(
    fc.property(amounts, (values) => {
      const { step, stepsAbove, stepsBelow } = chartScale(values, 1n);
      const [top, bottom] = [step * BigInt(stepsAbove), -step * BigInt(stepsBelow)];
      expect(String(step)).toMatch(/^[125]0*$/);
      expect(stepsAbove + stepsBelow).toBeLessThanOrEqual(4);
      expect(values.filter((value) => value > top || value < bottom)).toEqual([]);
    })
  );
});
