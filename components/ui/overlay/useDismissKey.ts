import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Answers Escape on the web and Back on Android. */
export function useDismissKey(enabled: boolean, onDismiss: () => void): void {
  const dismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    if (!enabled) return;

    if (Platform.OS !== 'web') {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        dismiss();
        return true;
      });
      return () => subscription.remove();
    }

    function dismissOnEscape(event: KeyboardEvent): void {
      if (event.key === 'Escape' && !event.repeat && !event.isComposing) dismiss();
    }
    // Captured, because text inputs stop their key events from bubbling.
    document.addEventListener('keydown', dismissOnEscape, true);
    return () => document.removeEventListener('keydown', dismissOnEscape, true);
  }, [enabled]);
}
