import { type Overview, overviewOf } from '@/lib/overview/overview';
import { runtime } from '@/lib/runtime/app-runtime';
import type { Saved } from '@/lib/storage/saved';
import { useMomentStore } from '@/stores/moment-store';
import { useSavedStore } from '@/stores/saved-store';

let last: { inputs: readonly unknown[]; overview: Overview } | undefined;

/** Worked out once for all screens, and again only when something that it depends on changes. */
function sharedOverview(saved: Saved, today: string, timeZone: string): Overview {
  const { sources, damaged, settings, ownRates, rateCache } = saved;
  const inputs = [sources, damaged, settings, ownRates, rateCache.address, today, timeZone];
  if (!last || inputs.some((input, index) => input !== last?.inputs[index])) {
    last = { inputs, overview: overviewOf(saved, runtime.core.bundledRates, { today, timeZone }) };
  }
  return last.overview;
}

export function useOverview(): Overview {
  const today = useMomentStore((moment) => moment.today);
  const timeZone = useMomentStore((moment) => moment.timeZone);
  return useSavedStore(({ saved }) => sharedOverview(saved, today, timeZone));
}
