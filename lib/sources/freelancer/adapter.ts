import type { Instant } from '@/lib/calendar/instant';
import { Fault } from '@/lib/faults/fault';
import type { HttpRequest } from '@/lib/http/client';

import type { AdapterContext, EntryBatch, SourceAdapter } from '../kit/adapter';
import { createBatch } from '../kit/batch';
import { readPages } from '../kit/paging';
import { openSpan } from '../kit/window';
import { bookMilestones } from './booking';
import { type ListedRow, milestonesReply, selfReply } from './replies';

export const NAME = 'Freelancer.com';
export const HOST = 'www.freelancer.com';

const PAGE_SIZE = 100;
const MAX_PAGES = 50;
const NEWEST_FIRST = { sort_field: 'time_released', sort_direction: 'desc' };

export function createAdapter({ http, secret }: AdapterContext): SourceAdapter {
  let order: HttpRequest['query'] = NEWEST_FIRST;

  /** The trailing slash is part of each path. */
  function request(path: string, query?: HttpRequest['query']): HttpRequest {
    return {
      url: `https://${HOST}/api/${path}/`,
      query,
      headers: { 'Freelancer-OAuth-V1': secret },
      secrets: [secret],
    };
  }

  async function fetchMilestones(userId: string, offset: number): Promise<ListedRow[]> {
    const filter = { 'bidders[]': userId, 'statuses[]': 'cleared' };
    const query = { ...filter, ...order, limit: PAGE_SIZE, offset };
    try {
      const reply = await http.json(request('projects/0.1/milestones', query), milestonesReply);
      return reply.result.milestones ?? [];
    } catch (error) {
      // That it can sort by release time is not documented. The order cannot change midway.
      const isRefused = error instanceof Fault && error.kind === 'refused';
      if (!isRefused || !order || offset > 0) throw error;
      order = undefined;
      return fetchMilestones(userId, offset);
    }
  }

  async function fetchEntries(since: Instant): Promise<EntryBatch> {
    const { result: user } = await http.json(request('users/0.1/self'), selfReply);
    const account = { ref: user.id, name: user.username, timeZone: 'UTC', currency: null };
    const batch = createBatch(NAME, account, openSpan(since));
    const pages: (readonly ListedRow[])[] = [];

    // There is no date filter, and parsing an object loses the order, so every page is read.
    const isWhole = await readPages({
      name: NAME,
      first: 0,
      async fetchPage(offset) {
        const rows = await fetchMilestones(user.id, offset);
        return { rows, next: rows.length > 0 ? offset + rows.length : null };
      },
      idOf: (row) => row.id,
      visit(rows) {
        if (rows.length === 0) return 'stop';
        if (pages.push(rows) <= MAX_PAGES) return undefined;
        throw new Fault(
          'tooLarge',
          `${NAME} lists over ${MAX_PAGES} pages of milestones, the limit.`
        );
      },
    });
    if (!isWhole && (pages[pages.length - 1]?.length ?? 0) >= PAGE_SIZE) {
      batch.warn(`${NAME} repeated a full page of milestones, so some may be missing.`);
    }
    bookMilestones(batch, pages.flat(), { userId: user.id, since });
    return batch.finish();
  }

  return { fetchEntries };
}
