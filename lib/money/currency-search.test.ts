import { expect, it } from 'vitest';

import { currencyName, DISPLAY_CURRENCIES } from './currencies';
import { searchCurrencies } from './currency-search';

it.each([
  ['won', 'KRW'],
  ['  EURO ', 'EUR'],
  ['euros', 'EUR'],
  ['dollar', 'USD'],
  ['us   dollar', 'USD'],
  ['U.S. dollars', 'USD'],
  ['can dollars', 'CAD'],
  ['pounds', 'GBP'],
  ['sterling', 'GBP'],
  ['zloty', 'PLN'],
  ['colon', 'CRC'],
  ['Bolívar', 'VES'],
  ["pa'anga", 'TOP'],
  ['kor', 'KRW'],
  ['bgn', 'EUR'],
  ['$', 'USD'],
  ['R$', 'BRL'],
  ['€', 'EUR'],
  ['£', 'GBP'],
  ['₩', 'KRW'],
  ['￦', 'KRW'],
  ['원', 'KRW'],
  ['¥', 'JPY'],
])('puts the best match for "%s" first', (query, code) => {
  expect(searchCurrencies(query)[0]).toBe(code);
});

it('finds every currency first by its code, and by its name', () => {
  for (const code of DISPLAY_CURRENCIES) {
    expect(searchCurrencies(code.toLowerCase())[0]).toBe(code);
    expect(searchCurrencies(currencyName(code))[0]).toBe(code);
  }
});

it('lists all that share a word or a symbol, and no others', () => {
  expect(searchCurrencies('won')).toEqual(['KRW', 'KPW']);
  expect(searchCurrencies('¥')).toEqual(['JPY', 'CNY']);
  expect(searchCurrencies('$')).toEqual(expect.arrayContaining(['CAD', 'MXN']));
});

it('lists every currency once for an empty query, the commonest first', () => {
  const all = searchCurrencies(' ');
  expect(all.slice(0, 3)).toEqual(['USD', 'EUR', 'GBP']);
  expect([...all].sort()).toEqual(DISPLAY_CURRENCIES);
});

it.each(['bitcoin', 'euro dollar', '[a-z]+', '__proto__'])('finds nothing for "%s"', (query) => {
  expect(searchCurrencies(query)).toEqual([]);
});
