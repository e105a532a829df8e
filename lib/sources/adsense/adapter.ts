import type { Day } from '@/lib/calendar/day';
import type { Instant } from '@/lib/calendar/instant';
import { badReply } from '@/lib/http/faults';
import { isLess, wholeRatio } from '@/lib/money/ratio';

import { findAccount } from '../google/accounts';
import { bookReport, dateParts } from '../google/daily-report';
import type { AdapterContext, EntryBatch, SourceAdapter } from '../kit/adapter';
import { decimalField, shaped } from '../kit/fields';
import { reportDays } from '../kit/window';
import { accounts, accountUrl, NAME } from './accounts';
import { reportReply, reportRow } from './replies';

/** `TOTAL_EARNINGS` has come back as zeros for accounts with earnings. */
const METRIC = 'ESTIMATED_EARNINGS';

function dateQuery(name: string, date: Day): Record<string, number> {
  const { year, month, day } = dateParts(date);
  return { [`${name}.year`]: year, [`${name}.month`]: month, [`${name}.day`]: day };
}

export function createAdapter(context: AdapterContext): SourceAdapter {
  const { http, now, secrets } = context;

  async function fetchEntries(since: Instant): Promise<EntryBatch> {
    const account = await findAccount(NAME, accounts, context);
    const days = reportDays(since, now, account.timeZone);
    const query = {
      dateRange: 'CUSTOM',
      ...dateQuery('startDate', days.first),
      ...dateQuery('endDate', days.last),
      dimensions: 'DATE',
      metrics: METRIC,
      reportingTimeZone: 'ACCOUNT_TIME_ZONE',
    };
    const { headers, rows, totalMatchedRows, totals, warnings } = await http.json(
      { url: `${accountUrl(account.ref)}/reports:generate`, query },
      reportReply
    );

    const dateColumn = headers.findIndex(({ name }) => name === 'DATE');
    const amountColumn = headers.findIndex(({ name }) => name === METRIC);
    if (dateColumn < 0 || amountColumn < 0) throw badReply(NAME, 'a column is missing');
    const total = shaped(decimalField, totals?.cells[amountColumn]?.value);
    const isShort = totalMatchedRows && isLess(wholeRatio(rows.length), totalMatchedRows);
    if (isShort || (rows.length === 0 && total?.numerator)) {
      throw badReply(NAME, 'some of its rows are missing');
    }

    const currency = headers[amountColumn]?.currencyCode ?? null;
    const rowSchema = reportRow(dateColumn, amountColumn);
    return bookReport(NAME, account, { days, currency, rows, rowSchema, warnings }, secrets());
  }

  return { fetchEntries };
}
