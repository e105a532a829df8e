import { expect, it } from 'vitest';

import { sparklinePaths } from './sparkline-path';

it('breaks the line at an unknown day, and fills down to zero', () => {
  expect(sparklinePaths({ points: [0, 100, null, 50, null], zero: 50 }, 44, 24)).toEqual({
    line: 'M2.0 22.0L2.0 22.0L12.0 2.0M32.0 12.0L32.0 12.0',
    area: 'M2.0 12.0L2.0 22.0L12.0 2.0L12.0 12.0ZM32.0 12.0L32.0 12.0L32.0 12.0Z',
  });
});

it('draws nothing with no known day', () => {
  expect(sparklinePaths({ points: [], zero: 0 }, 44, 24)).toEqual({ line: '', area: '' });
});
