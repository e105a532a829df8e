import { nameOf } from './calendar';

export type Fraction = [top: bigint, bottom: bigint];

export interface TypedRate {
  from: string;
  to: string;
  rate: string;
  date: string;
}

export const MINOR_PER_MAJOR = { USD: 100n, EUR: 100n, GBP: 100n, KRW: 1n, JPY: 1n, KWD: 1000n };
export const CURRENCIES = Object.keys(MINOR_PER_MAJOR);

/** Days have gaps, the yen starts late and the dinar has no rate at all. */
export const RATES = {
  base: 'USD',
  rates: {
    '2026-01-01': { EUR: '0.9', GBP: '0.75', KRW: '1400' },
    '2026-10-20': { EUR: '0.8571', KRW: '1358.19' },
    '2026-11-02': { GBP: '0.7433', KRW: '1385.5' },
    '2026-12-15': { EUR: '0.8', GBP: '0.8', JPY: '151.37' },
    '2027-01-04': { EUR: '0.87654321', KRW: '1299.99', JPY: '149' },
    '2027-03-10': { EUR: '0.91', GBP: '0.7712', KRW: '1420.07' },
  } as Record<string, Record<string, string>>,
};

export const plus = ([a, b]: Fraction, [c, d]: Fraction): Fraction =>
  b % d === 0n ? [a + c * (b / d), b] : [a * d + c * b, b * d];
export const times = ([a, b]: Fraction, [c, d]: Fraction): Fraction => [a * c, b * d];
const flip = ([a, b]: Fraction): Fraction => [b, a];

export function nearest([top, bottom]: Fraction): bigint {
  if (top < 0n) return -nearest([-top, bottom]);
  return top / bottom + (2n * (top % bottom) >= bottom ? 1n : 0n);
}

function decimal(text: string): Fraction {
  const [whole, decimals = ''] = text.split('.');
  return [BigInt(whole + decimals), 10n ** BigInt(decimals.length)];
}

function perDollar(currency: string, date: string): Fraction | undefined {
  if (currency === 'USD') return [1n, 1n];
  const day = Object.keys(RATES.rates).findLast((it) => it <= date && RATES.rates[it][currency]);
  return day && decimal(RATES.rates[day][currency]);
}

export const pairOf = ({ from, to }) => [from, to].sort().join();

export function rateOf(from: string, to: string, day: number, own: TypedRate[]): Fraction | null {
  if (from === to) return [1n, 1n];
  const date = nameOf(day);
  const [typed] = own
    .filter((it) => it.date <= date && pairOf(it) === pairOf({ from, to }))
    .sort((a, b) => b.date.localeCompare(a.date));
  if (typed) return typed.from === from ? decimal(typed.rate) : flip(decimal(typed.rate));
  const [a, b] = [perDollar(from, date), perDollar(to, date)];
  return a && b ? times(b, flip(a)) : null;
}
