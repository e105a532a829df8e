import { HOUR } from '@/lib/calendar/instant';
import { Fault } from '@/lib/faults/fault';
import { createHttpClient } from '@/lib/http/client';
import type { Core } from '@/lib/runtime/edges';

import { type RateSource, tableRateSource } from './rate-source';
import { rateTableSchema } from './rate-table';

export const RATE_ADDRESS_KEY = ['rate-address'] as const;

const NAME = 'the rate address';
const FRESH_FOR = 6 * HOUR;

/** The publisher's own table. It is fetched whole, so the request tells nothing of the user. */
export function addressRateSource(
  core: Core,
  address: string,
  force: boolean
): Promise<RateSource> {
  const { base } = core.bundledRates;
  return core.queries.fetchQuery({
    queryKey: RATE_ADDRESS_KEY,
    staleTime: force ? 0 : FRESH_FOR,
    async queryFn({ signal }) {
      const service = { name: NAME, hosts: [new URL(address).host] };
      const http = createHttpClient(service, core, signal);
      const table = await http.json({ url: address }, rateTableSchema);
      if (table.base !== base) {
        throw new Fault(
          'badReply',
          `The rate address gives rates against ${table.base}, not ${base}.`
        );
      }
      return tableRateSource(table, core.clock.now());
    },
  });
}
