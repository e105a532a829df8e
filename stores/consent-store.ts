import { create } from 'zustand';

import { CONSENT_LOADING, type ConsentState } from '@/lib/consent/consent-state';
import { runtime } from '@/lib/runtime/app-runtime';

/** A mirror for screens. Changes go through `runtime.privacy`, never through this store. */
export const useConsentStore = create<ConsentState>(() => CONSENT_LOADING);

/** Returns a way to stop mirroring. */
export function mirrorConsent(): () => void {
  const { consent, subscribe } = runtime.privacy;
  const copy = (): void => useConsentStore.setState(consent.current(), true);
  const stop = subscribe(copy);
  copy();
  return () => {
    stop();
    useConsentStore.setState(CONSENT_LOADING, true);
  };
}
