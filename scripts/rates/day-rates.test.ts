import { expect, it } from 'vitest';

import { readDayRates } from './day-rates';

const published = (rates, date = '2026-09-29') => `{"date":"${date}","usd":{${rates}}}`;

it('keeps every digit, and writes no exponent', () => {
  const day = readDayRates(published('"krw":1358.1234567890123456789,"kwd":3.1e-7,"irr":1E+21'));
  expect(day).toEqual({
    date: '2026-09-29',
    rates: { IRR: '1000000000000000000000', KRW: '1358.1234567890123456789', KWD: '0.00000031' },
  });
});

it('leaves out the base, and all that is not in the currency table', () => {
  const day = readDayRates(published('"usd":1,"btc":0,"xau":0.0002,"dem":1.7,"eur":0.88'));
  expect(day.rates).toEqual({ EUR: '0.88' });
});

it.each([
  ['a rate of zero', published('"eur":0')],
  ['a negative rate', published('"eur":-1')],
  ['a missing rate', published('"eur":null')],
  ['no currency', published('"btc":1')],
  ['an impossible date', published('"eur":1', '2026-02-30')],
  ['a file cut short', published('"eur":1').slice(0, -1)],
])('refuses %s', (_, text) => {
  expect(() => readDayRates(text)).toThrow();
});
