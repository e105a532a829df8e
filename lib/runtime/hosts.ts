import { CONSENT_PAGE } from '@/lib/oauth/links';
import { PROVIDERS } from '@/lib/sources/registry';

import type { Edges } from './edges';

export interface HostUse {
  readonly host: string;
  readonly why: string;
}

/** Every host that this build can call, taken from what its HTTP clients are allowed. */
export function hostsOf(
  { google, rateAddress }: Pick<Edges, 'google' | 'rateAddress'>,
  collectorHost: string | null
): HostUse[] {
  const providers = PROVIDERS.filter(({ auth }) => auth.kind === 'apiKey' || google);
  const providerHosts = [...new Set(providers.flatMap(({ hosts }) => hosts))].map((host) => {
    const names = providers.filter(({ hosts }) => hosts.includes(host)).map(({ name }) => name);
    return { host, why: `Only if you connect ${names.join(' or ')}` };
  });
  const others: [string | null, string][] = [
    [google && new URL(CONSENT_PAGE).host, 'Opens in your browser when you sign in with Google'],
    [
      rateAddress && new URL(rateAddress).host,
      'Exchange rates. The whole table is fetched, so nothing is told about you',
    ],
    [collectorHost, 'Usage events, only while you share them'],
  ];
  return [...providerHosts, ...others.flatMap(([host, why]) => (host ? [{ host, why }] : []))];
}
