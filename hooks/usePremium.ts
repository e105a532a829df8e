import { useEffect } from 'react';
import { AppState } from 'react-native';

import { checkPremium } from '@/lib/billing/premium';
import { billing } from '@/lib/runtime/app-billing';
import { runtime } from '@/lib/runtime/app-runtime';

import { useSaved } from './useSaved';

export function useIsPremium(): boolean {
  return useSaved(({ premium }) => premium.isActive);
}

function check(): void {
  void runtime.open().then(() => checkPremium(runtime.core, billing));
}

/** Asks the store on launch, on every return, and when it tells of a change. */
export function usePremiumCheck(): void {
  useEffect(() => {
    check();
    const appState = AppState.addEventListener('change', (state) => state === 'active' && check());
    const stopListening = billing.onChange(check);
    return () => {
      appState.remove();
      stopListening();
    };
  }, []);
}
