import type { Connection } from '@/lib/connections/connection';
import { createHttpClient } from '@/lib/http/client';
import type { Core } from '@/lib/runtime/edges';
import type { Account, Credential, SourceType } from '@/lib/sources/kit/adapter';
import { providerOf } from '@/lib/sources/registry';
import { sampleEntries, sampleSnapshot } from '@/lib/sources/stand-in/sample-data';
import { createStandIn } from '@/lib/sources/stand-in/stand-in';

import type { AdapterFactory } from './reading';

export function providerAdapter(
  core: Core,
  type: SourceType,
  credential: Credential,
  known: Account | null
): AdapterFactory {
  const provider = providerOf(type);
  return (now, signal) => {
    const http = createHttpClient(provider, core, signal);
    return provider.createAdapter({ ...credential, http, now, known });
  };
}

/** `status` is the HTTP status that the stand-in answers with. */
export function sampleAdapter(core: Core, connection: Connection, status: number): AdapterFactory {
  const { type, account, createdAt } = connection;
  return (now, signal) =>
    createStandIn(
      {
        name: providerOf(type).name,
        entries: (since) => sampleEntries(type, { since, now, timeZone: account.timeZone }),
        ...(type === 'subscriptionAnalytics' && { snapshot: () => sampleSnapshot(now, createdAt) }),
        status: () => status,
      },
      core.clock,
      signal
    );
}
