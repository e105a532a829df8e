import { Big } from 'big.js';

import type { FakeAdAccount } from '../../fakes/ad-account';
import type { FakeApi } from '../../fakes/fake-provider';
import { type FakeGoogleTokens, fakeGoogleTokens, googleError } from '../../fakes/google-token';
import type { Earning, Subject } from '../subject';

const REFRESH_TOKEN = '1//0gRefreshTokenForTheContractSuite';
const ACCESS_TOKEN = 'ya29.a0Zq7Lm4Xv9Kd2Pw8Rt5Yb3Nc6';

function accountWith(earnings: readonly Earning[], timeZone: string): FakeAdAccount {
  const dates = new Intl.DateTimeFormat('en-CA', { timeZone });
  const days: Record<string, string> = {};
  for (const { at, amount } of earnings) {
    const day = dates.format(new Date(at));
    days[day] = Big(days[day] ?? 0)
      .plus(amount)
      .toFixed();
  }
  return { id: 'pub-1234567890123456', timeZone, currency: earnings[0]?.currency, days };
}

/** All that AdMob and AdSense have in common as subjects. */
export function googleSubject(
  type: Subject['type'],
  { scope, dayZone }: { scope: string; dayZone: string },
  fake: (tokens: FakeGoogleTokens, accounts: FakeAdAccount[]) => FakeApi
): Subject {
  const grants = { [REFRESH_TOKEN]: { user: 'owner', scopes: [scope] } };
  const tokens = fakeGoogleTokens(grants, () => ACCESS_TOKEN);
  return {
    type,
    draft: { secret: REFRESH_TOKEN, accountRef: '', label: '' },
    otherSecrets: [ACCESS_TOKEN],
    fake: (earnings) => fake(tokens, [accountWith(earnings, dayZone)]),
    asksForRevenue: ({ url }) => url.pathname.endsWith(':generate'),
    error: (status, message) => googleError(status, 'UNKNOWN', message),
    oddThrottle: googleError(403, 'PERMISSION_DENIED', 'User Rate Limit Exceeded.', {
      errors: [{ domain: 'usageLimits', reason: 'userRateLimitExceeded' }],
    }),
    dayZone,
    paging: null,
    supports: { refunds: false, statuses: false, rowCurrencies: false },
  };
}
