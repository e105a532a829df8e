import { useEffect } from 'react';
import { create } from 'zustand';

const useDialogCount = create<number>(() => 0);

export function useIsDialogOpen(): boolean {
  return useDialogCount((count) => count > 0);
}

/** Counts the calling component as an open dialog for as long as it is mounted. */
export function useDialogPresence(): void {
  useEffect(() => {
    useDialogCount.setState((count) => count + 1);
    return () => useDialogCount.setState((count) => count - 1);
  }, []);
}
