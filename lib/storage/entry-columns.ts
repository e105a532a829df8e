import * as v from 'valibot';

import { DAY, QUARTER_HOUR } from '@/lib/calendar/instant';
import { dayAt, dayFromNumber, dayToNumber } from '@/lib/calendar/zone';
import { ENTRY_KINDS, type RevenueEntry } from '@/lib/history/history';

import { currencySchema, isStorable } from './schemas';

const integers = v.custom<number[]>(
  (value) => Array.isArray(value) && value.every(Number.isSafeInteger)
);

/** Entries of one kind and currency, as columns: a tenth of the size of a list of objects. */
export const seriesSchema = v.pipe(
  v.object({
    kind: v.picklist(ENTRY_KINDS),
    currency: currencySchema,
    unit: v.picklist(['quarterHour', 'day']),
    /** Units since the entry before; the first counts from 1970. */
    steps: integers,
    minor: integers,
    /** Left out where all are zero. */
    fractions: v.optional(integers),
  }),
  v.check(({ steps, minor, fractions = minor }) => {
    return steps.length === minor.length && fractions.length === minor.length;
  })
);

type Series = v.InferOutput<typeof seriesSchema>;

/** Takes folded entries, whose times are whole quarter-hours. */
export function toSeries(entries: readonly RevenueEntry[]): Series[] {
  const groups = new Map<string, Pick<Series, 'kind' | 'currency' | 'unit'> & { rows: Row[] }>();
  type Row = { position: number; entry: RevenueEntry };
  for (const entry of entries) {
    const { kind, currency, at, date } = entry;
    const unit = at === null ? 'day' : 'quarterHour';
    let group = groups.get(kind + currency + unit);
    if (!group) groups.set(kind + currency + unit, (group = { kind, currency, unit, rows: [] }));
    group.rows.push({ position: at === null ? dayToNumber(date) : at / QUARTER_HOUR, entry });
  }
  return [...groups.values()].map(({ rows, ...heading }) => {
    rows.sort((a, b) => a.position - b.position);
    const fractions = rows.map(({ entry }) => entry.fraction);
    return {
      ...heading,
      steps: rows.map(({ position }, index) => position - (rows[index - 1]?.position ?? 0)),
      minor: rows.map(({ entry }) => entry.amountMinor),
      ...(fractions.some(Boolean) && { fractions }),
    };
  });
}

export function fromSeries(all: readonly Series[], timeZone: string): RevenueEntry[] {
  const entries: RevenueEntry[] = [];
  for (const { kind, currency, unit, steps, minor, fractions } of all) {
    let position = 0;
    minor.forEach((amountMinor, index) => {
      position += steps[index] ?? 0;
      const at = unit === 'day' ? null : position * QUARTER_HOUR;
      // No calendar could place it, and it would break every total, not only its own.
      if (!isStorable(at ?? position * DAY)) throw new RangeError('An entry has no real date');
      const date = at === null ? dayFromNumber(position) : dayAt(at, timeZone);
      entries.push({ date, at, amountMinor, fraction: fractions?.[index] ?? 0, currency, kind });
    });
  }
  return entries;
}
