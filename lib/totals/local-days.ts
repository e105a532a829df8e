import type { Day } from '@/lib/calendar/day';
import { dayAt } from '@/lib/calendar/zone';
import { type EntryKind, type History, instantOf } from '@/lib/history/history';
import { type FineUnits, toFine } from '@/lib/money/amount';
import type { CurrencyCode } from '@/lib/money/currencies';

/** The entries of one local day that share a kind, a currency and so a rate. */
export interface Lot {
  readonly date: Day;
  readonly currency: CurrencyCode;
  readonly kind: EntryKind;
  amount: FineUnits;
}

type LotsByDay = ReadonlyMap<Day, readonly Lot[]>;

const remembered = new WeakMap<History, { timeZone: string; lots: LotsByDay }>();

function sortIntoDays(history: History, timeZone: string): LotsByDay {
  const byDay = new Map<Day, Lot[]>();
  let lot: Lot | undefined;
  let lotDay: Day | undefined;
  for (const entry of history.entries) {
    const day = dayAt(instantOf(entry, history.timeZone), timeZone);
    const { date, currency, kind } = entry;
    // Stored entries come in runs of one kind and currency, so the last lot usually fits.
    if (day !== lotDay || lot?.date !== date || lot.currency !== currency || lot.kind !== kind) {
      let lots = byDay.get(day);
      if (!lots) byDay.set(day, (lots = []));
      lot = lots.find((it) => it.date === date && it.currency === currency && it.kind === kind);
      if (!lot) lots.push((lot = { date, currency, kind, amount: 0n }));
      lotDay = day;
    }
    lot.amount += toFine(entry);
  }
  return byDay;
}

/** The only pass over entries. It is kept until the history or the zone changes. */
export function lotsByLocalDay(history: History, timeZone: string): LotsByDay {
  let known = remembered.get(history);
  if (known?.timeZone !== timeZone) {
    known = { timeZone, lots: sortIntoDays(history, timeZone) };
    remembered.set(history, known);
  }
  return known.lots;
}
