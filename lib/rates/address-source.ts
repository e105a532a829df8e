import { HOUR, type Instant, isWithin } from '@/lib/calendar/instant';
import { Fault } from '@/lib/faults/fault';
import { createHttpClient } from '@/lib/http/client';
import type { Core } from '@/lib/runtime/edges';
import { fetchAfresh } from '@/lib/runtime/fetch-afresh';

import { type RateSource, tableRateSource } from './rate-source';
import { type RateTable, rateTableSchema } from './rate-table';

export const RATE_ADDRESS_KEY = ['rate-address'] as const;

const NAME = 'the rate address';
const FRESH_FOR = 6 * HOUR;

interface Fetched {
  readonly table: RateTable;
  readonly fetchedAt: Instant;
}

async function fetchTable(core: Core, address: string, signal: AbortSignal): Promise<Fetched> {
  const { base } = core.bundledRates;
  const http = createHttpClient({ name: NAME, hosts: [new URL(address).host] }, core, signal);
  const table = await http.json({ url: address }, rateTableSchema);
  if (table.base !== base) {
    throw new Fault('badReply', `The rate address gives rates against ${table.base}, not ${base}.`);
  }
  return { table, fetchedAt: core.clock.now() };
}

/** The publisher's own table. It is fetched whole, so the request tells nothing of the user. */
export async function addressRateSource(
  core: Core,
  address: string,
  force: boolean
): Promise<RateSource> {
  const { queries, clock } = core;
  const last = queries.getQueryData<Fetched>(RATE_ADDRESS_KEY);
  const isFresh =
    last && isWithin(clock.now(), { from: last.fetchedAt, to: last.fetchedAt + FRESH_FOR });
  const { table, fetchedAt } =
    isFresh && !force
      ? last
      : await fetchAfresh(queries, RATE_ADDRESS_KEY, (it) => fetchTable(core, address, it.signal));
  return tableRateSource(table, fetchedAt);
}
