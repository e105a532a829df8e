import { create } from 'zustand';

import { runtime } from '@/lib/runtime/app-runtime';
import { NOTHING_SAVED, type Saved } from '@/lib/storage/saved';

interface SavedState {
  /** False until storage has been read. */
  readonly isOpen: boolean;
  readonly saved: Saved;
}

/** A mirror of what storage holds. Changes go through the runtime, never through this store. */
export const useSavedStore = create<SavedState>(() => ({ isOpen: false, saved: NOTHING_SAVED }));

/** Returns a way to stop mirroring. */
export function mirrorSaved(): () => void {
  const { repository } = runtime.core;
  const copy = (): void => useSavedStore.setState({ isOpen: true, saved: repository.current() });
  const stop = repository.subscribe(copy);
  void runtime.open().then(copy);
  return () => {
    stop();
    useSavedStore.setState(useSavedStore.getInitialState());
  };
}
