import { Big } from 'big.js';

import { daysWithin, type FakeAdAccount, readableBy } from './ad-account';
import { type FakeApi, json } from './fake-provider';
import { ADMOB_SCOPE, type FakeGoogleTokens, googleError } from './google-token';

export function adMobRow(date: string, microsValue: string) {
  return {
    row: {
      dimensionValues: { DATE: { value: date } },
      metricValues: { ESTIMATED_EARNINGS: { microsValue } },
    },
  };
}

function describe({ id, timeZone = 'UTC', currency = 'USD' }: FakeAdAccount) {
  return {
    name: `accounts/${id}`,
    publisherId: id,
    reportingTimeZone: timeZone,
    currencyCode: currency,
  };
}

function report(account: FakeAdAccount, body: string) {
  const { dateRange, dimensions, metrics, timeZone } = JSON.parse(body).reportSpec;
  const days = daysWithin(account, dateRange.startDate, dateRange.endDate);
  if (!days || timeZone || `${dimensions} ${metrics}` !== 'DATE ESTIMATED_EARNINGS') {
    return json(
      [{ error: { code: 400, message: 'Invalid report.', status: 'INVALID_ARGUMENT' } }],
      400
    );
  }
  const { currencyCode, reportingTimeZone } = describe(account);
  const rows = days.map(([day, amount]) => {
    return adMobRow(day.replaceAll('-', ''), Big(amount).times(1e6).toFixed(0));
  });
  const footer = {
    ...(rows.length > 0 && { matchingRowCount: String(rows.length) }),
    warnings: account.warnings?.map((description) => ({ type: 'OTHER', description })),
  };
  const header = { dateRange, localizationSettings: { currencyCode }, reportingTimeZone };
  return json([{ header }, ...rows.reverse(), { footer }]);
}

/** Serves the token endpoint too. A user's first account is the one last opened in the console. */
export function fakeAdMob(tokens: FakeGoogleTokens, accounts: FakeAdAccount[]): FakeApi {
  return tokens.guard(ADMOB_SCOPE, ({ method, url, body }, user) => {
    const visible = readableBy(accounts, user);
    if (visible.length === 0) {
      return googleError(
        401,
        'UNAUTHENTICATED',
        'Request is missing required authentication credential.'
      );
    }
    if (url.pathname === '/v1/accounts')
      return json({ account: visible.slice(0, 1).map(describe) });
    const [, , , id, action] = url.pathname.split('/');
    const account = visible.find((it) => it.id === id);
    if (!account)
      return googleError(403, 'PERMISSION_DENIED', 'The caller does not have permission');
    if (!action) return json(describe(account));
    if (method === 'POST' && action === 'mediationReport:generate') return report(account, body);
    return googleError(404, 'NOT_FOUND', 'Method not found.');
  });
}
