import { type Href, router, useNavigation } from 'expo-router';
import { useCallback } from 'react';

/** A screen opened by a link or a reload has nothing behind it, so it goes to `home` instead. */
export function useGoBack(home: Href): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    // A second tap, or a save that ends after the screen has gone, must not close another.
    if (!navigation.isFocused()) return;
    if (router.canGoBack()) router.back();
    else router.replace(home);
  }, [navigation, home]);
}
