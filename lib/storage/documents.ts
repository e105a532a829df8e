import * as v from 'valibot';

import { NO_PREMIUM, type Premium } from '@/lib/billing/premium-state';
import type { CurrencyCode } from '@/lib/money/currencies';
import type { OwnRate } from '@/lib/rates/rate-book';
import { EMPTY_RATE_CACHE, type RateCache } from '@/lib/rates/rate-cache';
import { daySchema, rateSchema, rateTableSchema } from '@/lib/rates/rate-table';

import { currencySchema, instantSchema } from './schemas';

export interface Settings {
  /** Null until onboarding is done. */
  readonly displayCurrency: CurrencyCode | null;
}

/** The saved records other than sources. Each name is also its storage key. */
export interface Documents {
  readonly settings: Settings;
  readonly ownRates: readonly OwnRate[];
  readonly rateCache: RateCache;
  readonly premium: Premium;
}

export type DocumentName = keyof Documents;

interface DocumentKind<T> {
  /** What a notice calls it. */
  readonly title: string;
  readonly schema: v.GenericSchema<unknown, T>;
  readonly initial: T;
  /** It outlasts "Delete all data". */
  readonly isKept: boolean;
}

export const DOCUMENTS: { readonly [Name in DocumentName]: DocumentKind<Documents[Name]> } = {
  settings: {
    title: 'Your settings',
    schema: v.object({ displayCurrency: v.nullable(currencySchema) }),
    initial: { displayCurrency: null },
    isKept: true,
  },
  ownRates: {
    title: 'Your own exchange rates',
    schema: v.array(
      v.object({
        from: currencySchema,
        to: currencySchema,
        rate: rateSchema,
        date: daySchema,
        enteredOn: v.optional(daySchema),
      })
    ),
    initial: [],
    isKept: false,
  },
  rateCache: {
    title: 'Cached exchange rates',
    schema: v.object({
      bundled: rateTableSchema.entries.rates,
      address: rateTableSchema.entries.rates,
      fetchedAt: v.nullable(instantSchema),
    }),
    initial: EMPTY_RATE_CACHE,
    isKept: false,
  },
  premium: {
    title: 'Your premium status',
    schema: v.object({
      isActive: v.boolean(),
      checkedAt: instantSchema,
      seenAt: instantSchema,
      unconfirmedFor: v.pipe(v.number(), v.minValue(0)),
    }),
    initial: NO_PREMIUM,
    isKept: true,
  },
};

export const DOCUMENT_NAMES = Object.keys(DOCUMENTS) as DocumentName[];

export function isDocumentName(key: string): key is DocumentName {
  return DOCUMENT_NAMES.some((name) => name === key);
}
