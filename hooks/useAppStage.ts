import { useSavedStore } from '@/stores/saved-store';

export type AppStage = 'opening' | 'settingsUnreadable' | 'onboarding' | 'ready';

export function useAppStage(): AppStage {
  return useSavedStore(({ isOpen, saved }) => {
    if (!isOpen) return 'opening';
    if (saved.damaged.some(({ key }) => key === 'settings')) return 'settingsUnreadable';
    return saved.settings.displayCurrency ? 'ready' : 'onboarding';
  });
}
