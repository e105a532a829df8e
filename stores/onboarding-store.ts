import { create } from 'zustand';

import type { CurrencyCode } from '@/lib/money/currencies';

interface OnboardingState {
  /** The choice so far. It is saved when onboarding ends. */
  readonly currency: CurrencyCode | null;
}

export const useOnboardingStore = create<OnboardingState>(() => ({ currency: null }));
