import { fakeAdMob } from './admob';
import { type FakeAdSenseAccount, fakeAdSense } from './adsense';
import type { FakeApi, FakeReply, FakeRequest } from './fake-provider';
import { ADMOB_SCOPE, ADSENSE_SCOPE, fakeGoogleTokens } from './google-token';

export const PUB = 'pub-1111111111111111';
export const OTHER_PUB = 'pub-2222222222222222';
export const REPORT = ':generate';

export const REFRESH_TOKENS = {
  adNetwork: '1//0gXk29fLqPz7VbN4mTs8Wd',
  adsPlatform: '1//0hRy63cJwEu5GaH1nQv2Zo',
};

export type AdType = keyof typeof REFRESH_TOKENS;

/** Google's three hosts, told apart by path. One user has the same account in both products. */
export function fakeGoogle(account: Partial<FakeAdSenseAccount> = {}) {
  const tokens = fakeGoogleTokens({
    [REFRESH_TOKENS.adNetwork]: { user: 'owner', scopes: [ADMOB_SCOPE] },
    [REFRESH_TOKENS.adsPlatform]: { user: 'owner', scopes: [ADSENSE_SCOPE] },
  });
  const first = (): FakeAdSenseAccount => ({ id: PUB, days: { '2027-01-06': '5.00' }, ...account });
  const accounts: Record<AdType, [FakeAdSenseAccount, ...FakeAdSenseAccount[]]> = {
    adNetwork: [first()],
    adsPlatform: [first()],
  };
  const requests: FakeRequest[] = [];
  /** By the end of a path. Giving undefined leaves a request to the fake. */
  const answers: Record<
    string,
    (request: FakeRequest) => Promise<FakeReply | void> | FakeReply | void
  > = {};

  const api: FakeApi = async (request) => {
    requests.push(request);
    const { pathname } = request.url;
    const [, answer] = Object.entries(answers).find(([end]) => pathname.endsWith(end)) ?? [];
    const fake = pathname.startsWith('/v2/')
      ? fakeAdSense(tokens, accounts.adsPlatform)
      : fakeAdMob(tokens, accounts.adNetwork);
    return (await answer?.(request)) ?? fake(request);
  };

  const sentTo = (end: string) => requests.filter(({ url }) => url.pathname.endsWith(end));
  return { api, tokens, accounts, requests, answers, sentTo };
}
