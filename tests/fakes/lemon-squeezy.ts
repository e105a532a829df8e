import { type FakeApi, json } from './fake-provider';

type Row = { id: string; attributes: Record<string, unknown> };

let nextId = 1000;

/** An order as the API sends it. `total` is in hundredths. */
export function order(at: string, total: number, more: Record<string, unknown> = {}): Row {
  const { id = (nextId += 1), ...attributes } = more;
  const stamp = new Date(at).toISOString().replace('Z', '000Z');
  return {
    id: String(id),
    attributes: {
      currency: 'USD',
      currency_rate: '1.00000000',
      status: 'paid',
      refunded: false,
      refunded_at: null,
      refunded_amount: 0,
      total,
      total_usd: Math.round(total * Number(attributes.currency_rate ?? 1)),
      created_at: stamp,
      updated_at: stamp,
      test_mode: false,
      ...attributes,
    },
  };
}

export function invoice(at: string, total: number, more: Record<string, unknown> = {}): Row {
  return order(at, total, { billing_reason: 'renewal', ...more });
}

export interface FakeStore {
  id: string;
  key: string;
  name?: string;
  orders?: Row[];
  invoices?: Row[];
}

export function lemonSqueezyError(status: number, title: string, detail: string) {
  return json(
    { jsonapi: { version: '1.0' }, errors: [{ detail, status: `${status}`, title }] },
    status
  );
}

function page(type: string, rows: Row[], url: URL) {
  const query = url.searchParams;
  const refunded = query.get('filter[refunded]');
  const status = query.get('filter[status]');
  const matching = rows
    .filter(({ attributes }) => !refunded || String(attributes.refunded) === refunded)
    .filter(({ attributes }) => !status || attributes.status === status)
    .sort((a, b) => (String(a.attributes.created_at) < String(b.attributes.created_at) ? 1 : -1));
  const perPage = Math.min(100, Number(query.get('page[size]') ?? 10));
  const currentPage = Number(query.get('page[number]') ?? 1);
  const lastPage = Math.max(1, Math.ceil(matching.length / perPage));
  const link = (number: number) => `${url.origin}${url.pathname}?page%5Bnumber%5D=${number}`;
  return json({
    meta: { page: { currentPage, lastPage, perPage, total: matching.length } },
    links: {
      first: link(1),
      last: link(lastPage),
      ...(currentPage < lastPage && { next: link(currentPage + 1) }),
    },
    data: matching
      .slice((currentPage - 1) * perPage, currentPage * perPage)
      .map((row) => ({ type, ...row })),
  });
}

/** Reads `stores` on every request, so a test can change them between syncs. */
export function fakeLemonSqueezy(stores: FakeStore[]): FakeApi {
  return ({ url, headers }) => {
    const visible = stores.filter(({ key }) => headers.authorization === `Bearer ${key}`);
    if (visible.length === 0) return lemonSqueezyError(401, 'Unauthorized', 'Unauthenticated.');
    const [, , resource, id = url.searchParams.get('filter[store_id]')] = url.pathname.split('/');
    const store = visible.find((it) => it.id === id);
    if (store && resource === 'stores') {
      const attributes = { name: store.name ?? `Store ${id}`, currency: 'USD' };
      return json({ data: { type: 'stores', id, attributes } });
    }
    if (store && resource === 'orders') return page(resource, store.orders ?? [], url);
    if (store && resource === 'subscription-invoices') {
      return page(resource, store.invoices ?? [], url);
    }
    return lemonSqueezyError(404, 'Not Found', 'The related resource does not exist.');
  };
}
