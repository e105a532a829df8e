import { expect, test } from 'vitest';

import { formatRate } from '@/lib/money/format';

import { createRateBook } from './rate-book';

const layer = (origin, rates) => ({ origin, table: { base: 'USD', rates } });
const bundled = layer('bundled', {
  '2027-01-04': { KRW: '1400' },
  '2027-01-01': { EUR: '0.8', KRW: '1000' },
});

function describing(book) {
  return (from: string, to: string, day: string) => {
    const found = book.find(from, to, day);
    return found && `${formatRate(found.rate, 'en')} ${found.date} ${found.origin}`;
  };
}

test('each currency takes its own latest rate on or before the day, never a later one', () => {
  const find = describing(createRateBook([bundled], []));
  expect(find('EUR', 'KRW', '2027-01-03')).toBe('1,250 2027-01-01 bundled');
  expect(find('EUR', 'KRW', '2027-01-04')).toBe('1,750 2027-01-01 bundled');
  expect(find('KRW', 'USD', '2027-06-01')).toBe('0.000714286 2027-01-04 bundled');
  expect(find('EUR', 'USD', '2026-12-31')).toBeNull();
  expect(find('GBP', 'USD', '2027-01-04')).toBeNull();
});

test('the rate address wins its own day, but not a later day of the bundled table', () => {
  const address = layer('address', { '2027-01-01': { KRW: '1100' } });
  const find = describing(createRateBook([bundled, address], []));
  expect(find('USD', 'KRW', '2027-01-02')).toBe('1,100 2027-01-01 address');
  expect(find('USD', 'KRW', '2027-01-05')).toBe('1,400 2027-01-04 bundled');
});

const own = [
  { from: 'KRW', to: 'USD', rate: '0.0008', date: '2027-01-10' },
  { from: 'USD', to: 'KRW', rate: '2000', date: '2027-01-02' },
  { from: 'GBP', to: 'USD', rate: '1.25', date: '2027-01-02' },
];

test('an own rate holds in both directions, from its date until the next one', () => {
  const find = describing(createRateBook([bundled], own));
  expect(find('USD', 'KRW', '2027-01-01')).toBe('1,000 2027-01-01 bundled');
  expect(find('USD', 'KRW', '2027-01-09')).toBe('2,000 2027-01-02 own');
  expect(find('KRW', 'USD', '2027-01-02')).toBe('0.0005 2027-01-02 own');
  expect(find('USD', 'KRW', '2027-01-10')).toBe('1,250 2027-01-10 own');
});

test('own rates are never chained, with each other or with a table', () => {
  const find = describing(createRateBook([bundled], own));
  expect(find('GBP', 'KRW', '2027-01-05')).toBeNull();
  expect(find('EUR', 'KRW', '2027-01-05')).toBe('1,750 2027-01-01 bundled');
});
