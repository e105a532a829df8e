import * as v from 'valibot';

import { type DailyReport, dayField } from '../google/daily-report';
import { decimalField } from '../kit/fields';

export const accountReply = v.object({
  name: v.string(),
  displayName: v.nullish(v.string(), ''),
  state: v.nullish(v.string()),
  // An account that is not set up yet must not hide the others.
  timeZone: v.nullish(v.object({ id: v.nullish(v.string()) })),
});

/** Google leaves out an empty list. */
export const accountsReply = v.object({
  accounts: v.nullish(v.array(accountReply), []),
  nextPageToken: v.nullish(v.string()),
});

const cellsRow = v.object({ cells: v.array(v.object({ value: v.optional(v.unknown()) })) });

export const reportReply = v.object({
  headers: v.array(v.object({ name: v.string(), currencyCode: v.nullish(v.string()) })),
  rows: v.nullish(v.array(v.unknown()), []),
  totalMatchedRows: v.nullish(decimalField),
  totals: v.fallback(v.optional(cellsRow), undefined),
  warnings: v.nullish(v.array(v.string()), []),
});

/** Cells are in the order of the headers. Amounts are decimals in major units. */
export function reportRow(dateColumn: number, amountColumn: number): DailyReport['rowSchema'] {
  return v.pipe(
    cellsRow,
    v.transform(({ cells }): unknown => {
      return { date: cells[dateColumn]?.value, amount: cells[amountColumn]?.value };
    }),
    v.object({ date: dayField, amount: decimalField })
  );
}
