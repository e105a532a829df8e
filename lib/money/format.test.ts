import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { holds } from '@/tests/support/property';

import {
  formatCount,
  formatMoney,
  formatPercent,
  formatRate,
  formatShortMoney,
  formatWholeMoney,
} from './format';
import { parseDecimal } from './ratio';

const plain = (text: string) => text.replace(/\s/g, ' ');

test.each([
  [123_456n, 'USD', 'en-US', '$1,234.56'],
  [-5n, 'USD', 'en-US', '-$0.05'],
  [123_456n, 'EUR', 'de-DE', '1.234,56 €'],
  [123_456n, 'EUR', 'fr-FR', '1 234,56 €'],
  [12_345_678n, 'INR', 'en-IN', '₹1,23,456.78'],
  [1_234_567_890_123n, 'KRW', 'ko-KR', '₩1,234,567,890,123'],
  [1234n, 'KWD', 'en-US', 'KWD 1.234'],
  // Intl would give these two no decimals.
  [150_050n, 'HUF', 'en-US', 'HUF 1,500.50'],
  [1500n, 'IQD', 'en-US', 'IQD 1.500'],
  [-9_007_199_254_740_993n, 'USD', 'en-US', 'USD -90071992547409.93'],
])('%d %s in %s is %s', (minor, currency, locale, text) => {
  expect(plain(formatMoney(minor, currency, locale))).toBe(text);
});

test('no digit of any amount is lost', () => {
  holds(
    fc.property(fc.bigInt({ min: 0n, max: 10n ** 17n }), (minor) => {
      expect(BigInt(formatMoney(minor, 'EUR', 'de-DE').replace(/\D/g, ''))).toBe(minor);
    })
  );
});

test.each([
  [0n, 'USD', 'en-US', '$0'],
  [25n, 'USD', 'en-US', '$0.25'],
  [1200n, 'USD', 'en-US', '$12'],
  [1204n, 'USD', 'en-US', '$12.04'],
  [-1296n, 'USD', 'en-US', '-$12.96'],
  [4n, 'KWD', 'en-US', 'KWD 0.004'],
  [95_049n, 'USD', 'en-US', '$950'],
  [99_950n, 'USD', 'en-US', '$1K'],
  [-124_500n, 'USD', 'en-US', '-$1.25K'],
  [99_950_000n, 'USD', 'en-US', '$1M'],
  [125_000n, 'EUR', 'de-DE', '1,25K €'],
  [999n, 'KRW', 'ko-KR', '₩999'],
  [13_580_000n, 'KRW', 'ko-KR', '₩13.6M'],
  [1_234_567_890_123n, 'KRW', 'en-US', '₩1.23T'],
])('%d %s in %s shortens to %s', (minor, currency, locale, text) => {
  expect(plain(formatShortMoney(minor, currency, locale))).toBe(text);
});

test('an estimate drops its cents, and a small loss is no negative zero', () => {
  expect(formatWholeMoney(123_450n, 'USD', 'en-US')).toBe('$1,235');
  expect(formatWholeMoney(-49n, 'USD', 'en-US')).toBe('$0');
});

test('counts are grouped by locale', () => expect(formatCount(12_345, 'de-DE')).toBe('12.345'));

test.each([
  ['0.125', 'en-US', '12.5%'],
  ['0.125', 'de-DE', '12,5%'],
  ['0.5', 'en-US', '50%'],
  ['-0.0004', 'en-US', '0%'],
  ['-1.005', 'en-US', '-101%'],
  ['12.345', 'en-US', '1,235%'],
])('%s in %s is %s', (share, locale, text) => {
  expect(formatPercent(parseDecimal(share), locale)).toBe(text);
});

test.each([
  ['1385.5', 'en-US', '1,385.5'],
  ['1385.5', 'de-DE', '1.385,5'],
  ['0.000721761097', 'en-US', '0.000721761'],
  ['0.9999996', 'en-US', '1'],
  ['12345678.9', 'en-US', '12,345,679'],
])('the rate %s in %s is %s', (rate, locale, text) => {
  expect(formatRate(parseDecimal(rate), locale)).toBe(text);
});
