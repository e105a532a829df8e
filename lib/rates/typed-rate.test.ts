import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { holds } from '@/tests/support/property';

import { readTypedRate } from './typed-rate';

const inBothLocales = (typed: string) => ['.', ','].map((mark) => readTypedRate(typed, mark));

test.each([
  ['1385.5', '1385.5'],
  ['1,385.5', '1385.5'],
  ['1.385,5', '1385.5'],
  ['1385,5', '1385.5'],
  ['1 385,50', '1385.5'],
  ['1’385.5', '1385.5'],
  [' ₩ 1,385.50\n', '1385.5'],
  ['1385,5 €', '1385.5'],
  ['+01385.', '1385'],
  ['１３８５．５', '1385.5'],
  ['١٬٣٨٥٫٥', '1385.5'],
  ['1.385.000', '1385000'],
  ['13,85,000.5', '1385000.5'],
  ['0,385', '0.385'],
  ['.00072', '0.00072'],
  ['1,3855', '1.3855'],
])('%j is %s in any locale', (typed, rate) => {
  expect(inBothLocales(typed)).toEqual([{ rate }, { rate }]);
});

test('an ambiguous rate follows the locale', () => {
  expect(inBothLocales('1,385')).toEqual([{ rate: '1385' }, { rate: '1.385' }]);
  expect(inBothLocales('1.385')).toEqual([{ rate: '1.385' }, { rate: '1385' }]);
});

test.each([
  [['', '  '], 'Enter a rate'],
  [['0', '0,00', '.0'], 'above zero'],
  [['-5', '−5', '$-5', '(5)'], 'negative'],
  [['1234567890.1234567'], 'at most 15 digits'],
  [['abc', '.', '1..5', '1.2.3', '1,38,5', '13 85', '1e3', '1/2', '5%', '1.3K'], 'one number'],
  [['1$50', '$1 = ₩1385', '$1 ₩385', '1385-1390'], 'one number'],
])('%j are refused', (typings, words) => {
  for (const typed of typings) {
    const refusal = { problem: expect.stringContaining(words) };
    expect(inBothLocales(typed), typed).toEqual([refusal, refusal]);
  }
});

test.each([
  ['en-US', '.'],
  ['en-IN', '.'],
  ['de-CH', '.'],
  ['de-DE', ','],
  ['fr-FR', ','],
])('a rate as %s writes it is read back', (locale, mark) => {
  const formatter = new Intl.NumberFormat(locale, { maximumFractionDigits: 5 });
  holds(
    fc.property(fc.integer({ min: 1 }), fc.nat(5), (digits, decimals) => {
      const rate = Number(`${digits}e-${decimals}`);
      expect(readTypedRate(formatter.format(rate), mark)).toEqual({ rate: String(rate) });
    })
  );
});
