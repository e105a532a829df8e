import {
  type CurrencyFacts,
  EVERYDAY_CURRENCIES,
  RETIRED_CURRENCIES,
  SPECIAL_CURRENCIES,
} from './currency-table';

/** An upper-case ISO 4217 code. */
export type CurrencyCode = string;

// A Map, so that a provider's "constructor" or "__proto__" is not taken for a currency.
const FACTS = new Map<CurrencyCode, CurrencyFacts>(
  Object.entries({ ...EVERYDAY_CURRENCIES, ...SPECIAL_CURRENCIES, ...RETIRED_CURRENCIES })
);

export const DISPLAY_CURRENCIES: readonly CurrencyCode[] = Object.keys(EVERYDAY_CURRENCIES).sort();

function factsOf(code: CurrencyCode): CurrencyFacts {
  const facts = FACTS.get(code);
  if (!facts) throw new RangeError(`Unknown currency: ${code}`);
  return facts;
}

/** True for retired currencies too, so that old records stay readable. */
export function isCurrency(code: string): boolean {
  return FACTS.has(code);
}

/** Decimal places of the minor unit. Throws on an unknown code, since a guess would be off 100-fold. */
export function exponentOf(code: CurrencyCode): number {
  return factsOf(code).exponent;
}

/** The English name. Throws on an unknown code. */
export function currencyName(code: CurrencyCode): string {
  return factsOf(code).name;
}

/** What replaced a retired currency; null for any other code. */
export function successorOf(code: CurrencyCode): CurrencyCode | null {
  return FACTS.get(code)?.successor ?? null;
}
