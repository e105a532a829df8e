import type { ConsentState } from '@/lib/consent/consent-state';
import { useConsentStore } from '@/stores/consent-store';

export function useConsent(): ConsentState {
  return useConsentStore();
}
