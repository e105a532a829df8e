import { type Moment, useMomentStore } from '@/stores/moment-store';

/** Renders again each minute. */
export function useMoment(): Moment {
  return useMomentStore();
}

export function useLocale(): string {
  return useMomentStore(({ locale }) => locale);
}
