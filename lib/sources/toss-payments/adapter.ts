import type { DayRange } from '@/lib/calendar/day';
import { type Instant, SECOND } from '@/lib/calendar/instant';
import { spanOf } from '@/lib/calendar/zone';
import type { HttpRequest } from '@/lib/http/client';
import { quoteSafely } from '@/lib/http/redact';

import type { AdapterContext, EntryBatch, SourceAdapter } from '../kit/adapter';
import { createBatch } from '../kit/batch';
import { readPages } from '../kit/paging';
import { reportDays } from '../kit/window';
import { bookPayment, isCancel } from './booking';
import { merchantOf, ZONE } from './merchant';
import {
  type ListedRow,
  listReply,
  type Payment,
  paymentReply,
  type Transaction,
  transactionRow,
} from './replies';

export const NAME = 'Toss Payments';
export const HOST = 'api.tosspayments.com';

const PAGE_SIZE = 5000;

/** Toss says that a list can take a minute. */
const LIST_TIMEOUT = 70 * SECOND;

/** Toss throttles look-ups that come in a burst. */
const LOOKUPS_AT_ONCE = 3;

export function createAdapter({ http, secret, now, known }: AdapterContext): SourceAdapter {
  const basic = btoa(`${secret}:`);
  const secrets = [secret, basic];

  function request(path: string, query?: HttpRequest['query']): HttpRequest {
    return {
      url: `https://${HOST}/v1/${path}`,
      query,
      headers: { Authorization: `Basic ${basic}`, 'Accept-Language': 'en-US' },
      secrets,
    };
  }

  async function fetchRows({ first, last }: DayRange): Promise<ListedRow[]> {
    // The bounds are Korean time, and a bare date would mean the start of that day.
    const dates = { startDate: `${first}T00:00:00`, endDate: `${last}T23:59:59` };
    const pages: (readonly ListedRow[])[] = [];
    await readPages<ListedRow, HttpRequest['query']>({
      name: NAME,
      first: {},
      async fetchPage(cursor) {
        const list = request('transactions', { ...dates, limit: PAGE_SIZE, ...cursor });
        const rows = await http.json({ ...list, timeoutMs: LIST_TIMEOUT }, listReply);
        const lastRow = rows.length >= PAGE_SIZE ? rows[rows.length - 1] : undefined;
        return { rows, next: lastRow ? { startingAfter: lastRow.transactionKey } : null };
      },
      idOf: (row) => row.transactionKey,
      visit: (rows) => void pages.push(rows),
    });
    return pages.flat();
  }

  async function fetchPayments(keys: readonly string[]): Promise<Map<string, Payment>> {
    const waiting = [...keys];
    const payments = new Map<string, Payment>();
    async function work(): Promise<void> {
      for (let key = waiting.pop(); key !== undefined; key = waiting.pop()) {
        const lookUp = request(`payments/${encodeURIComponent(key)}`);
        payments.set(key, await http.json(lookUp, paymentReply));
      }
    }
    await Promise.all(Array.from({ length: LOOKUPS_AT_ONCE }, work));
    return payments;
  }

  async function fetchEntries(since: Instant): Promise<EntryBatch> {
    const days = reportDays(since, now, ZONE);
    const listed = await fetchRows(days);
    const { account, warning } = merchantOf(listed, known);
    const batch = createBatch(NAME, account, { from: since, to: spanOf(days, ZONE).to });
    if (warning) batch.warn(quoteSafely(warning, secrets));

    const byPayment = new Map<string, Transaction[]>();
    for (const item of listed) {
      const row = batch.read(transactionRow, item);
      if (!row) continue;
      const rows = byPayment.get(row.paymentKey) ?? [];
      rows.push(row);
      byPayment.set(row.paymentKey, rows);
    }
    const cancelled = [...byPayment].filter(([, rows]) => rows.some(isCancel));
    const payments = await fetchPayments(cancelled.map(([key]) => key));
    for (const [key, rows] of byPayment) bookPayment(batch, since, rows, payments.get(key));
    return batch.finish({ isTest: secret.startsWith('test_') });
  }

  return { fetchEntries };
}
