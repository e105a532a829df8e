import type { Day } from '@/lib/calendar/day';
import type { Instant } from '@/lib/calendar/instant';
import type { MoneyMode, Source } from '@/lib/connections/connection';
import { combinedEarners, countedSources, shownMode } from '@/lib/connections/counted';
import { createRateBook } from '@/lib/rates/rate-book';
import type { RateTable } from '@/lib/rates/rate-table';
import { damagedSourceCount, type Saved } from '@/lib/storage/saved';
import { type Totals, totalsFor } from '@/lib/totals/totals';
import { createViewpoint, type Earner, type Viewpoint } from '@/lib/totals/viewpoint';

/** The combined figures at one local day. Every surface that shows them starts from this. */
export interface Overview {
  readonly view: Viewpoint;
  readonly mode: MoneyMode;
  readonly counted: readonly Source[];
  readonly earners: readonly Earner[];
  readonly totals: Totals;
  /** The oldest last success among the counted sources. */
  readonly updatedAt: Instant | null;
  /** Saved sources that could not be read, and so are missing from every figure. */
  readonly unreadable: number;
}

export function overviewOf(
  saved: Saved,
  bundled: RateTable,
  { today, timeZone }: { today: Day; timeZone: string }
): Overview {
  const { base } = bundled;
  const rates = createRateBook(
    [
      { origin: 'bundled', table: { base, rates: saved.rateCache.bundled } },
      { origin: 'bundled', table: bundled },
      { origin: 'address', table: { base, rates: saved.rateCache.address } },
    ],
    saved.ownRates
  );
  const currency = saved.settings.displayCurrency ?? base;
  const view = createViewpoint({ today, timeZone, currency }, rates);
  const counted = countedSources(saved.sources);
  const earners = combinedEarners(counted);
  const successes = counted.map(({ connection }) => connection.lastSyncAt);
  return {
    view,
    mode: shownMode(saved.sources),
    counted,
    earners,
    totals: totalsFor(earners, view),
    updatedAt: counted.length > 0 ? Math.min(...successes) : null,
    unreadable: damagedSourceCount(saved),
  };
}
