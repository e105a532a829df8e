import { Fault } from '@/lib/faults/fault';
import type { Core } from '@/lib/runtime/edges';
import type { Credential, SourceType } from '@/lib/sources/kit/adapter';
import type { Provider } from '@/lib/sources/kit/provider';
import { freeSlots, type Saved } from '@/lib/storage/saved';

import { type Connection, MAX_CONNECTIONS, type Source } from './connection';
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

function othersOfType({ sources }: Saved, wanted: SourceType, exceptId?: string): Source[] {
  return sources.filter(({ connection: { id, type, mode } }) => {
    return id !== exceptId && type === wanted && mode !== 'sample';
  });
}

function twinProblem(others: readonly Source[], accountRef: string): string | null {
  const twin = others.find(({ connection }) => accountRef && connection.account.ref === accountRef);
  return twin ? `This account is already connected as “${titleOf(twin.connection)}”.` : null;
}

/** A provider that names the account only in its rows can show a twin long after it was added. */
export function requireNoTwin(saved: Saved, { id, type, account }: Connection, ref: string): void {
  const problem = account.ref === '' && twinProblem(othersOfType(saved, type, id), ref);
  if (problem) throw new Fault('refused', `${problem} Delete this one, or it would count twice.`);
}

/** An account connected twice would count twice. `exceptId` is the connection being edited. */
export async function requireNew(
  { repository, vault }: Core,
  provider: Provider,
  { secret, accountRef }: Credential,
  exceptId?: string
): Promise<void> {
  const others = othersOfType(repository.current(), provider.type, exceptId);
  const hasAccountField = provider.auth.kind === 'apiKey' && provider.auth.account;
  const problem = twinProblem(others, accountRef);
  if (problem) throw new DraftProblem(hasAccountField ? 'accountRef' : 'secret', problem);
  for (const other of others) {
    if ((await vault.read(other))?.value !== secret) continue;
    const cure = hasAccountField ? ' Create a separate key for each account.' : '';
    throw new DraftProblem(
      'secret',
      `This key is already connected as “${titleOf(other.connection)}”.${cure}`
    );
  }
}
