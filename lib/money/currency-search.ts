import { type CurrencyCode, currencyName, DISPLAY_CURRENCIES, successorOf } from './currencies';

// prettier-ignore
const COMMONEST: readonly CurrencyCode[] = [
  'USD', 'EUR', 'GBP', 'JPY', 'KRW', 'CAD', 'AUD', 'INR', 'CNY', 'CHF',
  'BRL', 'MXN', 'SGD', 'HKD', 'NZD', 'SEK', 'NOK', 'DKK', 'PLN',
];

/** Symbols and words that people use but that the English name lacks. */
const ALIASES: Readonly<Record<CurrencyCode, string>> = {
  AED: 'united arab emirates',
  AUD: 'A$ AU$',
  BDT: '৳',
  BRL: 'R$ reais',
  CAD: 'C$ CA$ canada',
  CHF: 'switzerland',
  CNY: '¥ 元 renminbi rmb china',
  CZK: 'Kč',
  DKK: 'kr kroner denmark',
  EUR: '€ european',
  GBP: '£ sterling uk united kingdom great britain',
  HKD: 'HK$',
  HUF: 'Ft hungary',
  IDR: 'Rp',
  ILS: '₪ nis',
  INR: '₹',
  JPY: '¥ 円',
  KRW: '₩ 원',
  MXN: 'MX$ mexico',
  MYR: 'RM',
  NGN: '₦',
  NOK: 'kr kroner norway',
  NZD: 'NZ$',
  PHP: '₱',
  PLN: 'zł poland',
  RUB: '₽ rouble',
  SEK: 'kr kronor sweden',
  SGD: 'S$',
  THB: '฿ thailand',
  TRY: '₺ turkey türkiye',
  TWD: 'NT$',
  UAH: '₴ ukraine',
  USD: 'US$ usa american united states',
  VND: '₫',
};

/** Symbols that a whole family of currencies shares. */
const FAMILY_SYMBOLS: readonly (readonly [family: RegExp, symbol: string])[] = [
  [/Dollar|Peso/, '$'],
  [/Pound/, '£'],
];

/** NFKD also turns the full-width ￦ and ￥ of East Asian keyboards into the usual symbols. */
function wordsOf(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f.'’]/g, '')
    .replace(/ł/g, 'l')
    .split(/[\s,()-]+/)
    .filter(Boolean);
}

function searchWordsOf(code: CurrencyCode): string[] {
  const name = currencyName(code);
  const symbols = FAMILY_SYMBOLS.filter(([family]) => family.test(name)).map(([, sign]) => sign);
  return wordsOf([code, name, ALIASES[code] ?? '', ...symbols].join(' '));
}

const CANDIDATES = [...new Set([...COMMONEST, ...DISPLAY_CURRENCIES])].map((code) => ({
  code,
  words: searchWordsOf(code),
}));

function isWholeWord(typed: string, word: string): boolean {
  return typed === word || typed === `${word}s`;
}

function isStartOfWord(typed: string, word: string): boolean {
  return word.startsWith(typed) || isWholeWord(typed, word);
}

function codesMatching(
  typedWords: readonly string[],
  matches: (typed: string, word: string) => boolean
): CurrencyCode[] {
  return CANDIDATES.filter(({ words }) =>
    typedWords.every((typed) => words.some((word) => matches(typed, word)))
  ).map(({ code }) => code);
}

/** Best first: the exact code, whole words, then words begun. Ties go to the commoner currency. */
export function searchCurrencies(query: string): CurrencyCode[] {
  const typedWords = wordsOf(query);
  const typedCode = typedWords.join('').toUpperCase();
  const exactCode = successorOf(typedCode) ?? typedCode;
  return [
    ...new Set([
      ...DISPLAY_CURRENCIES.filter((code) => code === exactCode),
      ...codesMatching(typedWords, isWholeWord),
      ...codesMatching(typedWords, isStartOfWord),
    ]),
  ];
}
