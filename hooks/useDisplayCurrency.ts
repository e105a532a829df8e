import { deviceLocale } from '@/lib/locale/device-locale';
import type { CurrencyCode } from '@/lib/money/currencies';
import { runtime } from '@/lib/runtime/app-runtime';
import { useOnboardingStore } from '@/stores/onboarding-store';

import { useSaved } from './useSaved';

/** During onboarding this is the choice so far, which starts as the locale's currency. */
export function useDisplayCurrency(): CurrencyCode {
  const saved = useSaved(({ settings }) => settings.displayCurrency);
  const pending = useOnboardingStore(({ currency }) => currency);
  return saved ?? pending ?? deviceLocale().currency;
}

export async function chooseCurrency(currency: CurrencyCode): Promise<void> {
  const isOnboarded = runtime.core.repository.current().settings.displayCurrency !== null;
  if (isOnboarded) await runtime.setDisplayCurrency(currency);
  else useOnboardingStore.setState({ currency });
}
