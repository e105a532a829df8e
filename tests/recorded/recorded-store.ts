import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { type FakeApi, json } from '../fakes/fake-provider';

/** Real replies, which stay outside the repository. Tests run from the project's root. */
const FOLDER = resolve(process.env.RECORDED_DIR ?? '../shared/recorded');

export const RECORDED_STORE = { id: '51385', key: 'recorded-store-key-0123456789' };

/** The right totals in pence, as the recordings' README gives them. */
export const RECORDED_TOTALS = [
  { now: '2024-01-13T21:30Z', timeZone: 'UTC', today: 0, month: 5999, last28: 5999 },
  { now: '2024-01-13T10:00Z', timeZone: 'Asia/Seoul', today: 1199, month: 5999, last28: 5999 },
  { now: '2024-02-04T20:00Z', timeZone: 'Europe/London', today: 0, month: 0, last28: 1199 },
  { now: '2024-02-04T10:00Z', timeZone: 'Asia/Seoul', today: 0, month: 0, last28: 5999 },
];

const FILES: Record<string, string> = {
  [`/v1/stores/${RECORDED_STORE.id}`]: 'lemon-squeezy-store.json',
  '/v1/orders': 'lemon-squeezy-orders.json',
  '/v1/subscription-invoices': 'lemon-squeezy-subscription-invoices.json',
};

/** Answers with the recorded bytes, to `RECORDED_STORE.key` alone. */
export const recordedStore: FakeApi = ({ url, headers }) => {
  if (headers.authorization !== `Bearer ${RECORDED_STORE.key}`) {
    return json({ errors: [{ detail: 'Unauthenticated.', status: '401' }] }, 401);
  }
  const file = FILES[url.pathname];
  if (!file) return json({ errors: [{ title: 'Not Found', status: '404' }] }, 404);
  return {
    status: 200,
    headers: { 'content-type': 'application/vnd.api+json' },
    body: readFileSync(resolve(FOLDER, file), 'utf8'),
  };
};
