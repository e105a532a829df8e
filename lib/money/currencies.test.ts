import { describe, expect, it } from 'vitest';

import {
  currencyName,
  DISPLAY_CURRENCIES,
  exponentOf,
  isCurrency,
  successorOf,
} from './currencies';

const withExponent = (exponent) =>
  DISPLAY_CURRENCIES.filter((code) => exponentOf(code) === exponent).join(' ');

describe('the currency table', () => {
  it('has the minor units of ISO 4217', () => {
    expect(withExponent(0)).toBe('BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF');
    expect(withExponent(3)).toBe('BHD IQD JOD KWD LYD OMR TND');
    expect(['CLF', 'UYW'].map(exponentOf)).toEqual([4, 4]);
  });

  it.each(['HUF', 'IDR', 'COP', 'PKR'])('keeps two places for %s, where Intl has none', (code) => {
    expect(exponentOf(code)).toBe(2);
  });

  it.each(['', 'usd', 'BTC', 'XAU', 'XDR', 'USN', 'XXX', '__proto__', 'constructor'])(
    'does not know "%s"',
    (code) => {
      expect(isCurrency(code)).toBe(false);
      expect(() => exponentOf(code)).toThrow('Unknown currency');
      expect(successorOf(code)).toBeNull();
    }
  );

  it.each([
    ['ANG', 'XCG'],
    ['BGN', 'EUR'],
    ['HRK', 'EUR'],
    ['SLL', 'SLE'],
    ['ZWL', 'ZWG'],
  ])('reads the retired %s but offers %s', (retired, successor) => {
    expect(exponentOf(retired)).toBe(2);
    expect(successorOf(retired)).toBe(successor);
    expect(DISPLAY_CURRENCIES).not.toContain(retired);
    expect(DISPLAY_CURRENCIES).toContain(successor);
  });

  it('offers a sorted list of distinct names, with no accounting unit', () => {
    expect(DISPLAY_CURRENCIES).toEqual([...DISPLAY_CURRENCIES].sort());
    expect(DISPLAY_CURRENCIES).not.toContain('CLF');
    expect(new Set(DISPLAY_CURRENCIES.map(currencyName)).size).toBe(DISPLAY_CURRENCIES.length);
    expect(currencyName('KRW')).toBe('South Korean Won');
  });
});
