import type { Draft } from '@/lib/connections/draft';
import type { RateTable } from '@/lib/rates/rate-table';
import type { SourceType } from '@/lib/sources/kit/adapter';

import type { FakeApi, FakeRequest } from '../fakes/fake-provider';
import { createDevice } from '../support/device';
import { directTransport } from '../support/transports';

/** An hour before the test device's clock. */
export const TODAY = '2027-01-06T11:00:00Z';

export interface Setting {
  now?: string;
  timeZone?: string;
  rates?: RateTable;
  currency?: string;
}

/** The app with one source connected to `api`. Setting `answer` replaces the provider. */
export async function connectTo(
  type: SourceType,
  credentials: Pick<Draft, 'secret'> & Partial<Draft>,
  api: FakeApi,
  { currency = 'USD', ...setting }: Setting = {}
) {
  const provider = { answer: api, requests: [] as FakeRequest[] };
  const transport = directTransport((request) => {
    provider.requests.push(request);
    return provider.answer(request);
  });
  const device = createDevice({ transport, ...setting });
  const runtime = await device.launch();
  await runtime.setDisplayCurrency(currency);
  await runtime.addConnection(type, { accountRef: '', label: '', ...credentials });
  const source = () => runtime.core.repository.current().sources[0]!;

  return {
    device,
    runtime,
    provider,
    source,
    total: (period: 'today' | 'month' | 'last28' = 'last28') =>
      Number(runtime.overview().totals[period].minor),
    /** Each as `date kind amountMinor currency`, in order. */
    entries: () =>
      source()
        .history.entries.map((it) => `${it.date} ${it.kind} ${it.amountMinor} ${it.currency}`)
        .sort(),
    async syncAt(now: string) {
      device.now = Date.parse(now);
      await runtime.syncAll();
    },
  };
}
