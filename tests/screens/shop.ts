import { fakeLemonSqueezy, type FakeStore, invoice, order } from '../fakes/lemon-squeezy';
import { addSource, onboard, phone } from './harness';

export const KEY = 'key-of-the-first-store';

/** On 6 January this is $19.99 today, $53.99 this month and $153.99 in 28 days. */
export function openShop(): FakeStore {
  const shop = {
    id: '51385',
    key: KEY,
    orders: [
      order('2027-01-06T08:00:00Z', 1999),
      order('2027-01-05T08:00:00Z', 2500),
      order('2026-12-20T08:00:00Z', 10_000),
      order('2026-12-05T08:00:00Z', 70_000),
    ],
    invoices: [invoice('2027-01-02T08:00:00Z', 900)],
  };
  phone.api = fakeLemonSqueezy([shop]);
  return shop;
}

export const SHOP_TOTALS = ['$19.99', '$53.99', '$153.99'];

export async function startWithShop(): Promise<FakeStore> {
  const shop = openShop();
  await onboard();
  await addSource('storefront', { secret: KEY, account: shop.id });
  return shop;
}
