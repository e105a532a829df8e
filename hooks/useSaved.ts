import { findSource, type Source } from '@/lib/connections/connection';
import type { Saved } from '@/lib/storage/saved';
import { useSavedStore } from '@/stores/saved-store';

export function useSaved<T>(select: (saved: Saved) => T): T {
  return useSavedStore(({ saved }) => select(saved));
}

export function useSources(): readonly Source[] {
  return useSaved(({ sources }) => sources);
}

export function useSource(id: string): Source | undefined {
  return useSaved(({ sources }) => findSource(sources, id));
}
