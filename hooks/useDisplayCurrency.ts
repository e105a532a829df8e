import { deviceLocale } from '@/lib/locale/device-locale';
import type { CurrencyCode } from '@/lib/money/currencies';
import { runtime } from '@/lib/runtime/app-runtime';
import { useOnboardingStore } from '@/stores/onboarding-store';

import { useSaved } from './useSaved';

interface DisplayCurrency {
  readonly currency: CurrencyCode;
  choose(currency: CurrencyCode): Promise<void>;
}

/** During onboarding this is the choice so far, which starts as the locale's currency. */
export function useDisplayCurrency(): DisplayCurrency {
  const saved = useSaved(({ settings }) => settings.displayCurrency);
  const pending = useOnboardingStore(({ currency }) => currency);
  return {
    currency: saved ?? pending ?? deviceLocale().currency,
    async choose(currency) {
      if (saved) await runtime.setDisplayCurrency(currency);
      else useOnboardingStore.setState({ currency });
    },
  };
}
