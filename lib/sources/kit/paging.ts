import { badReply } from '@/lib/http/faults';

import { MAX_RECORDS, tooManyRecords } from './batch';

/** Beyond the record limit, for rows that are read only to look for refunds of old orders. */
const SPARE_ROWS = 2_500;
const MAX_PAGES = 2_000;

export interface Page<Row, Cursor> {
  readonly rows: readonly Row[];
  /** Null on the last page. */
  readonly next: Cursor | null;
}

export interface Listing<Row, Cursor> {
  /** The provider's name, for errors. */
  readonly name: string;
  readonly first: Cursor;
  fetchPage(cursor: Cursor): Promise<Page<Row, Cursor>>;
  idOf(row: Row): string;
  /** Takes each page's rows that were not seen before. Returning 'stop' ends the listing. */
  visit(rows: readonly Row[]): 'stop' | void;
}

/**
 * Reads a list page by page, each row once, since a sale made meanwhile shifts the rows.
 * Resolves to whether it reached the end. A list that repeats itself or never ends is a fault.
 */
export async function readPages<Row, Cursor>(listing: Listing<Row, Cursor>): Promise<boolean> {
  const seen = new Set<string>();
  let cursor = listing.first;
  for (let pages = 1; ; pages += 1) {
    const { rows, next } = await listing.fetchPage(cursor);
    const fresh = rows.filter((row) => seen.size < seen.add(listing.idOf(row)).size);
    const verdict = listing.visit(fresh);
    if (next === null || verdict === 'stop') return next === null;
    if (fresh.length === 0) throw badReply(listing.name, 'its pages repeat without end');
    if (seen.size > MAX_RECORDS + SPARE_ROWS) throw tooManyRecords(listing.name);
    if (pages === MAX_PAGES) throw badReply(listing.name, 'its pages do not end');
    cursor = next;
  }
}
