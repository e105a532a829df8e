import type { Instant } from '@/lib/calendar/instant';
import { dayAt } from '@/lib/calendar/zone';
import type { Connection } from '@/lib/connections/connection';
import { createHttpClient } from '@/lib/http/client';
import { signedInClient } from '@/lib/oauth/signed-in-client';
import type { Core } from '@/lib/runtime/edges';
import type { Account, Credential, SourceType } from '@/lib/sources/kit/adapter';
import { providerOf } from '@/lib/sources/registry';
import { sampleEntries, sampleSnapshot } from '@/lib/sources/stand-in/sample-data';
import { createStandIn } from '@/lib/sources/stand-in/stand-in';

import type { AdapterFactory } from './reading';

/** Google's quota is shared by every install, so a change of zone is looked for only once a day. */
function wasReadToday(core: Core, type: SourceType, account: Account, now: Instant): boolean {
  const { ref, timeZone } = account;
  return core.repository.current().sources.some(({ connection }) => {
    const isSame = connection.type === type && connection.account.ref === ref;
    return isSame && dayAt(connection.lastSyncAt, timeZone) === dayAt(now, timeZone);
  });
}

export function providerAdapter(
  core: Core,
  type: SourceType,
  credential: Credential,
  known: Account | null
): AdapterFactory {
  const provider = providerOf(type);
  return (now, signal) => {
    if (provider.auth.kind === 'oauthRefresh') {
      const signedIn = signedInClient(core, provider, credential.secret, signal);
      const recent = known && wasReadToday(core, type, known, now) ? known : null;
      return provider.createAdapter({ ...credential, ...signedIn, now, known: recent });
    }
    const http = createHttpClient(provider, core, signal);
    const secrets = (): string[] => [credential.secret];
    return provider.createAdapter({ ...credential, http, secrets, now, known });
  };
}

/** `status` is the HTTP status that the stand-in answers with. */
export function sampleAdapter(core: Core, connection: Connection, status: number): AdapterFactory {
  const { type, account, createdAt } = connection;
  return (now, signal) =>
    createStandIn(
      {
        name: providerOf(type).name,
        entries: (since) =>
          sampleEntries(type, { since, now, startedAt: createdAt, timeZone: account.timeZone }),
        ...(type === 'subscriptionAnalytics' && { snapshot: () => sampleSnapshot(now, createdAt) }),
        status: () => status,
      },
      core.clock,
      signal
    );
}
