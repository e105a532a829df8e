import type { Core } from '@/lib/runtime/edges';
import type { Credential } from '@/lib/sources/kit/adapter';
import type { Provider } from '@/lib/sources/kit/provider';
import { freeSlots, type Saved } from '@/lib/storage/saved';

import { MAX_CONNECTIONS } from './connection';
import { DraftProblem } from './draft';
import { titleOf } from './naming';

export function requireFreeSlot(saved: Saved): number {
  const [slot] = freeSlots(saved);
  if (slot !== undefined) return slot;
  throw new DraftProblem(
    'secret',
    `You have ${MAX_CONNECTIONS} sources, which is the limit. Delete one to add another.`
  );
}

/** An account connected twice would count twice. `exceptId` is the connection being edited. */
export async function requireNew(
  { repository, vault }: Core,
  provider: Provider,
  { secret, accountRef }: Credential,
  exceptId?: string
): Promise<void> {
  const others = repository.current().sources.filter(({ connection }) => {
    const { id, type, mode } = connection;
    return id !== exceptId && type === provider.type && mode !== 'sample';
  });
  const twin = others.find(({ connection }) => accountRef && connection.account.ref === accountRef);
  const hasAccountField = provider.auth.kind === 'apiKey' && provider.auth.account;
  if (twin) {
    throw new DraftProblem(
      hasAccountField ? 'accountRef' : 'secret',
      `This account is already connected as “${titleOf(twin.connection)}”.`
    );
  }
  for (const other of others) {
    if ((await vault.read(other))?.value !== secret) continue;
    const cure = hasAccountField ? ' Create a separate key for each account.' : '';
    throw new DraftProblem(
      'secret',
      `This key is already connected as “${titleOf(other.connection)}”.${cure}`
    );
  }
}
