import type { WireRequest } from '@/lib/http/transport';
import type { RateTable } from '@/lib/rates/rate-table';
import type { Edges } from '@/lib/runtime/edges';

import { fakeLemonSqueezy, type FakeStore, order } from '../fakes/lemon-squeezy';
import { createDevice } from './device';
import { directTransport } from './transports';

export const keyOf = (id: string) => `key-of-store-${id}-0123456789`;
export const draftFor = (id: string, label = '') => ({ secret: keyOf(id), accountRef: id, label });

interface ShopOptions {
  /** By store ID. By default, two stores with one sale each on the default day. */
  orders?: Record<string, FakeStore['orders']>;
  now?: string;
  timeZone?: string;
  rates?: RateTable;
  edges?: Partial<Edges>;
}

/** A running app that shows dollars, beside Lemon Squeezy stores that are not yet connected. */
export async function openShop({ orders, edges, ...options }: ShopOptions = {}) {
  const usual = { 1: [order('2027-01-06T09:00Z', 1000)], 2: [order('2027-01-06T10:00Z', 200)] };
  const stores: FakeStore[] = Object.entries(orders ?? usual).map(([id, rows]) => {
    return { id, key: keyOf(id), orders: rows };
  });
  const answer = directTransport(fakeLemonSqueezy(stores));
  const requests: WireRequest[] = [];
  const gates = new Map<string, Promise<void>>();
  const device = createDevice({
    ...options,
    async transport(request) {
      requests.push(request);
      await gates.get(request.headers.Authorization);
      return answer(request);
    },
  });
  const app = await device.launch(edges);
  await app.setDisplayCurrency('USD');
  return {
    app,
    device,
    stores,
    requests,
    connect: (id: string, label = '') => app.addConnection('storefront', draftFor(id, label)),
    /** Holds back the replies to one store's usual key, until the result is called. */
    hold(id: string) {
      let release: () => void;
      gates.set(`Bearer ${keyOf(id)}`, new Promise((resolve) => (release = resolve)));
      return release;
    },
  };
}

export const sourcesOf = (app) => app.core.repository.current().sources;
export const connectionsOf = (app) => sourcesOf(app).map(({ connection }) => connection);
export const todayOf = (app) => app.overview().totals.today.minor;
