import type { DayRange } from '@/lib/calendar/day';
import type { Instant } from '@/lib/calendar/instant';
import { isTimeZone } from '@/lib/calendar/zone';
import { badReply, replyFault } from '@/lib/http/faults';
import { quoteSafely } from '@/lib/http/redact';

import { findAccount } from '../google/accounts';
import { bookReport, type DailyReport, dateParts } from '../google/daily-report';
import { complaintOf, errorIn } from '../google/errors';
import type { Account, AdapterContext, EntryBatch, SourceAdapter } from '../kit/adapter';
import { reportDays } from '../kit/window';
import { accounts, accountUrl, NAME } from './accounts';
import { type ReportPart, reportReply, reportRow } from './replies';

function reportSpec({ first, last }: DayRange, { currency }: Account): object {
  return {
    dateRange: { startDate: dateParts(first), endDate: dateParts(last) },
    dimensions: ['DATE'],
    metrics: ['ESTIMATED_EARNINGS'],
    ...(currency && { localizationSettings: { currencyCode: currency } }),
  };
}

export function createAdapter(context: AdapterContext): SourceAdapter {
  const { http, now, secrets } = context;

  /** The status is sent before the rows, so a failure midway arrives with HTTP 200. */
  function requireNoError(parts: ReportPart[]): void {
    if (!parts.some(({ error }) => error)) return;
    const status = errorIn(parts)?.code;
    if (!status) throw badReply(NAME, 'it ends in an error');
    const complaint = complaintOf(NAME, status, parts);
    const words = quoteSafely(complaint.words ?? '', secrets());
    throw replyFault(NAME, { status, headers: {} }, { ...complaint, words }, now);
  }

  async function fetchReport(
    account: Account,
    since: Instant
  ): Promise<DailyReport & { timeZone: string }> {
    const days = reportDays(since, now, account.timeZone);
    const parts = await http.json(
      {
        // The network report would leave out what other networks paid through mediation.
        url: `${accountUrl(account.ref)}/mediationReport:generate`,
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ reportSpec: reportSpec(days, account) }),
      },
      reportReply
    );
    requireNoError(parts);
    const header = parts.find((part) => part.header)?.header;
    const footer = parts.find((part) => part.footer)?.footer;
    if (!footer) throw badReply(NAME, 'the report is cut off');
    const rows = parts.flatMap(({ row }) => (row === undefined ? [] : [row]));
    // The count alone proves nothing: Google says that it may differ from the rows sent.
    const hasOtherParts = parts.some((part) => !part.header && !part.footer);
    if (rows.length === 0 && hasOtherParts && footer.matchingRowCount?.numerator) {
      throw badReply(NAME, 'none of its rows has the expected shape');
    }
    return {
      days,
      timeZone: header?.reportingTimeZone || account.timeZone,
      currency: header?.localizationSettings?.currencyCode || account.currency,
      rows,
      rowSchema: reportRow,
      warnings: footer.warnings.flatMap(({ description, type }) => description || type || []),
    };
  }

  async function fetchEntries(since: Instant): Promise<EntryBatch> {
    const account = await findAccount(NAME, accounts, context);
    const report = await fetchReport(account, since);
    const { timeZone } = report;
    if (timeZone === account.timeZone) return bookReport(NAME, account, report, secrets());

    // The account has moved to another zone, where today may be another date.
    if (!isTimeZone(timeZone)) throw badReply(NAME, 'the report’s time zone is not known');
    const moved = { ...account, timeZone };
    return bookReport(NAME, moved, await fetchReport(moved, since), secrets());
  }

  return { fetchEntries };
}
