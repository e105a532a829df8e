import { useQuery } from '@tanstack/react-query';

import type { SwipeToDelete } from './SwipeToDelete';

/** Gestures are a third of the web build, so they arrive after the list. Rows work without them. */
export function useSwipeToDelete(): typeof SwipeToDelete | undefined {
  const { data } = useQuery({
    queryKey: ['swipe'],
    queryFn: async () => ({ component: (await import('./SwipeToDelete')).SwipeToDelete }),
    staleTime: Infinity,
  });
  return data?.component;
}
