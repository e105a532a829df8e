import { getLocales } from 'expo-localization';

import type { CurrencyCode } from '@/lib/money/currencies';
import { defaultCurrency } from '@/lib/money/default-currency';

/** Some systems add a variant, as in `en-US@posix`, that Intl refuses. */
const PLAIN_TAG = /^[a-z]{2,3}(-[A-Z][a-z]{3})?(-[A-Z]{2}|-\d{3})?/;

export interface DeviceLocale {
  readonly tag: string;
  readonly decimalMark: string;
  readonly currency: CurrencyCode;
}

export function deviceLocale(): DeviceLocale {
  const [locale] = getLocales();
  return {
    // The app's words run left to right, so its numbers must too.
    tag: (locale.textDirection !== 'rtl' && PLAIN_TAG.exec(locale.languageTag)?.[0]) || 'en-US',
    decimalMark: locale.decimalSeparator ?? '.',
    currency: defaultCurrency(locale),
  };
}
