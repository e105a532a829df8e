import { expect, it } from 'vitest';

import { defaultCurrency } from './default-currency';

it.each([
  ['GBP', 'US', 'GBP'],
  ['krw', null, 'KRW'],
  ['BGN', 'BG', 'EUR'],
  ['ANG', null, 'XCG'],
  ['XXX', 'JP', 'JPY'],
  ['CLF', 'CL', 'CLP'],
  [null, 'KR', 'KRW'],
  [null, 'de', 'EUR'],
  [null, 'BG', 'EUR'],
  [null, 'LI', 'CHF'],
  [null, 'SN', 'XOF'],
  [null, 'SV', 'USD'],
  [null, 'VE', 'VES'],
  [null, '419', 'USD'],
  [null, '', 'USD'],
  ['constructor', '__proto__', 'USD'],
  [null, null, 'USD'],
])('currency %s in region %s gives %s', (currencyCode, regionCode, expected) => {
  expect(defaultCurrency({ currencyCode, regionCode })).toBe(expected);
});
