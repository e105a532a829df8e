import { formatDay } from '@/lib/calendar/format';
import type { Instant } from '@/lib/calendar/instant';
import { dayAt } from '@/lib/calendar/zone';
import { Fault } from '@/lib/faults/fault';
import type { HttpRequest } from '@/lib/http/client';
import { isCurrency } from '@/lib/money/currencies';

import type { Account, AdapterContext, EntryBatch, SourceAdapter } from '../kit/adapter';
import { createBatch, noRowFits } from '../kit/batch';
import { readPages } from '../kit/paging';
import { openSpan } from '../kit/window';
import { bookPayment, type List } from './booking';
import { type ListedRow, listReply, paymentRow, storeReply } from './replies';

export const NAME = 'Lemon Squeezy';
export const HOST = 'api.lemonsqueezy.com';

const JSON_API = 'application/vnd.api+json';
const PAGE_SIZE = 100;

/** A refund changes the old row, so it is found only by paging back to that row. */
const PAGES_PAST_WINDOW = 20;

type Filter = Record<string, string>;

const REFUND_FILTERS: Filter[] = [
  { 'filter[refunded]': 'true' },
  { 'filter[status]': 'partial_refund' },
];

export function createAdapter({ http, secret, accountRef }: AdapterContext): SourceAdapter {
  function request(path: string, query?: HttpRequest['query']): HttpRequest {
    return {
      url: `https://${HOST}/v1/${path}`,
      query,
      headers: { Authorization: `Bearer ${secret}`, Accept: JSON_API, 'Content-Type': JSON_API },
      secrets: [secret],
    };
  }

  async function fetchStore(): Promise<Account> {
    const reply = await http.json(request(`stores/${encodeURIComponent(accountRef)}`), storeReply);
    const { name, currency } = reply.data.attributes;
    const known = currency && isCurrency(currency) ? currency : null;
    return { ref: accountRef, name, timeZone: 'UTC', currency: known };
  }

  async function fetchEntries(since: Instant): Promise<EntryBatch> {
    const batch = createBatch(NAME, await fetchStore(), openSpan(since));
    const taken = new Map<string, Instant | null>();
    let isTest = false;

    /** Books a row once, though the refund filters list it again. Gives its time, if readable. */
    function takeRow(list: List, { id, attributes }: ListedRow): Instant | null {
      const earlier = taken.get(list + id);
      if (earlier !== undefined) return earlier;
      const payment = batch.read(paymentRow, attributes);
      taken.set(list + id, payment?.created_at ?? null);
      if (!payment) return null;
      isTest ||= payment.test_mode === true;
      bookPayment(batch, { list, id, since }, payment);
      return payment.created_at;
    }

    /** Lists are newest first, with no date filter. Gives how far back it got, if not to the end. */
    async function readList(list: List, filter: Filter = {}): Promise<Instant | null> {
      let oldest = Infinity;
      let pagesPast = 0;
      const isWhole = await readPages({
        name: NAME,
        first: 1,
        async fetchPage(page) {
          const paging = { 'page[size]': PAGE_SIZE, 'page[number]': page };
          const query = { 'filter[store_id]': accountRef, ...filter, ...paging };
          const { data, links, meta } = await http.json(request(list, query), listReply);
          const lastPage = meta?.page?.lastPage;
          const saysMore = Boolean(links?.next) || page < (lastPage ?? 0);
          const mayHaveMore = !links && !lastPage && data.length === PAGE_SIZE;
          return { rows: data, next: saysMore || mayHaveMore ? page + 1 : null };
        },
        idOf: (row) => row.id,
        visit(rows) {
          if (oldest < since) pagesPast += 1;
          const times = rows.flatMap((row) => takeRow(list, row) ?? []);
          // The other list's good rows must not let this one read as zero.
          if (rows.length > 1 && times.length === 0) throw noRowFits(NAME);
          oldest = times.pop() ?? oldest;
          return pagesPast >= PAGES_PAST_WINDOW ? 'stop' : undefined;
        },
      });
      return isWhole ? null : oldest;
    }

    function warnOfReach(what: string, oldest: Instant | null): void {
      if (oldest === null) return;
      const day = formatDay(dayAt(oldest, 'UTC'), 'en-GB', 'full');
      batch.warn(
        `The search for refunds reached back to ${what} of ${day}. It may miss older ones.`
      );
    }

    async function readInvoices(): Promise<void> {
      const oldest = await readList('subscription-invoices');
      warnOfReach('renewals', oldest);
      if (oldest === null) return;
      for (const filter of REFUND_FILTERS) {
        await readList('subscription-invoices', filter).catch((error: unknown) => {
          // The warning above already says that older refunds may be missed.
          if (!(error instanceof Fault && error.kind === 'refused')) throw error;
        });
      }
    }

    const [oldestOrder] = await Promise.all([readList('orders'), readInvoices()]);
    warnOfReach('orders', oldestOrder);
    return batch.finish({ isTest });
  }

  return { fetchEntries };
}
