import { type Href, useRouter } from 'expo-router';

/** A screen opened by a link or a reload has nothing behind it, so it goes to `home` instead. */
export function useGoBack(home: Href): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace(home));
}
