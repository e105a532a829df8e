import { expect, it } from 'vitest';

import { DEFAULT_PORT, parsePort } from './port';

it('reads a port, or falls back to the default', () => {
  expect(['0', '65535', '', undefined].map(parsePort)).toEqual([
    0,
    65535,
    DEFAULT_PORT,
    DEFAULT_PORT,
  ]);
});

it.each(['web', '-1', '80.5', '65536'])('refuses PORT=%s', (text) => {
  expect(() => parsePort(text)).toThrow('PORT must be');
});
