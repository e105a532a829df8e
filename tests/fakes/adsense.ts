import { Big } from 'big.js';

import { daysWithin, type FakeAdAccount, readableBy } from './ad-account';
import { type FakeApi, json } from './fake-provider';
import { ADSENSE_SCOPE, type FakeGoogleTokens, googleError } from './google-token';

export interface FakeAdSenseAccount extends FakeAdAccount {
  name?: string;
  state?: string;
}

const ACCOUNTS_PER_PAGE = 2;

export function adSenseHeaders(currencyCode: string) {
  return [
    { name: 'DATE', type: 'DIMENSION' },
    { name: 'ESTIMATED_EARNINGS', type: 'METRIC_CURRENCY', currencyCode },
  ];
}

export function adSenseRow(...values: string[]) {
  return { cells: values.map((value) => ({ value })) };
}

function describe({ id, name = id, state = 'READY', timeZone = 'UTC' }: FakeAdSenseAccount) {
  return { name: `accounts/${id}`, displayName: name, state, timeZone: { id: timeZone } };
}

function list(accounts: FakeAdSenseAccount[], query: URLSearchParams) {
  const start = Number(query.get('pageToken') ?? 0);
  const end = start + ACCOUNTS_PER_PAGE;
  return json({
    ...(accounts.length > 0 && { accounts: accounts.slice(start, end).map(describe) }),
    ...(end < accounts.length && { nextPageToken: String(end) }),
  });
}

function report(account: FakeAdSenseAccount, query: URLSearchParams) {
  const date = (name: string) => ({
    year: query.get(`${name}.year`),
    month: query.get(`${name}.month`),
    day: query.get(`${name}.day`),
  });
  const days = daysWithin(account, date('startDate'), date('endDate'));
  const asked = ['dateRange', 'dimensions', 'metrics'].map((name) => query.get(name)).join();
  if (!days || asked !== 'CUSTOM,DATE,ESTIMATED_EARNINGS') {
    return googleError(400, 'INVALID_ARGUMENT', 'Request contains an invalid argument.');
  }
  const total = days.reduce((sum, [, amount]) => sum.plus(amount), Big(0));
  return json({
    headers: adSenseHeaders(account.currency ?? 'USD'),
    warnings: account.warnings,
    ...(days.length > 0 && {
      totalMatchedRows: String(days.length),
      rows: days.map((cells) => adSenseRow(...cells)),
      totals: { cells: [{}, { value: total.toFixed() }] },
      averages: { cells: [{}, { value: total.div(days.length).toFixed(2) }] },
    }),
  });
}

/** Serves the token endpoint too. It reads `accounts` on every request. */
export function fakeAdSense(tokens: FakeGoogleTokens, accounts: FakeAdSenseAccount[]): FakeApi {
  return tokens.guard(ADSENSE_SCOPE, ({ method, url }, user) => {
    const visible = readableBy(accounts, user);
    if (url.pathname === '/v2/accounts') return list(visible, url.searchParams);
    const [, , , id, action] = url.pathname.split('/');
    const account = visible.find((it) => it.id === id);
    if (!account)
      return googleError(403, 'PERMISSION_DENIED', 'The caller does not have permission');
    if (!action) return json(describe(account));
    if (method === 'GET' && action === 'reports:generate') return report(account, url.searchParams);
    return googleError(404, 'NOT_FOUND', 'Method not found.');
  });
}
