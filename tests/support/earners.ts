import { dayAt } from '@/lib/calendar/zone';
import { EMPTY_HISTORY, type History, type RevenueEntry } from '@/lib/history/history';
import { createRateBook, type OwnRate } from '@/lib/rates/rate-book';
import type { RateTable } from '@/lib/rates/rate-table';
import { createViewpoint } from '@/lib/totals/viewpoint';

/** `when` is an instant, or a date alone for a whole day's total. The source's zone is UTC. */
export function entry(when: string | number, amountMinor: number, more = {}): RevenueEntry {
  const at = new Date(when).getTime();
  const isWholeDay = /^\d{4}-\d\d-\d\d$/.test(String(when));
  const money = { amountMinor, fraction: 0, currency: 'USD', kind: 'sale' as const };
  return { date: dayAt(at, 'UTC'), at: isWholeDay ? null : at, ...money, ...more };
}

export const span = (from: string, to: string) => ({ from: Date.parse(from), to: Date.parse(to) });

/** Unless told otherwise, its syncs have covered everything. */
export function earner(entries: RevenueEntry[], more: Partial<History> = {}, id = 'only') {
  const covered = [span('2020-01-01', '2030-01-01')];
  return { id, history: { ...EMPTY_HISTORY, entries, covered, ...more } };
}

export function viewOn(
  today: string,
  {
    timeZone = 'UTC',
    currency = 'USD',
    rates = {} as RateTable['rates'],
    own = [] as OwnRate[],
  } = {}
) {
  const book = createRateBook([{ origin: 'bundled', table: { base: 'USD', rates } }], own);
  return createViewpoint({ today, timeZone, currency }, book);
}
