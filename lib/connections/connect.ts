import { Fault } from '@/lib/faults/fault';
import { EMPTY_HISTORY } from '@/lib/history/history';
import { requireOnline } from '@/lib/network/online';
import type { Core } from '@/lib/runtime/edges';
import type { SourceType } from '@/lib/sources/kit/adapter';
import type { Provider } from '@/lib/sources/kit/provider';
import { providerOf } from '@/lib/sources/registry';
import type { Writer } from '@/lib/storage/repository';
import { providerAdapter } from '@/lib/sync/adapters';
import { applyReading, type Reading, takeReading } from '@/lib/sync/reading';

import { type Connection, type Source, withConnection } from './connection';
import { type Draft, requireValid, tidyDraft } from './draft';
import { requireFreeSlot, requireNew } from './guards';
import { distinctLabel } from './naming';
import { removeSamples } from './samples';

/** "Test connection": one whole fetch, which becomes the first sync if it is saved. */
export async function testDraft(
  core: Core,
  provider: Provider,
  draft: Draft,
  { exceptId, signal }: { exceptId?: string; signal?: AbortSignal }
): Promise<Reading> {
  requireValid(provider, draft, ['secret', 'accountRef', 'label']);
  await core.repository.exclusively(() => requireNew(core, provider, draft, exceptId));
  await requireOnline(core);
  return takeReading(providerAdapter(core, provider.type, draft, null), core.clock, signal);
}

/** The record's write is the moment of change: see `Vault`. */
export async function saveWithSecret(
  core: Core,
  writer: Writer,
  { source, draft, signal }: { source: Source; draft: Draft; signal?: AbortSignal }
): Promise<void> {
  const { vault, repository } = core;
  const { id, type, credentialId, account } = source.connection;
  const provider = providerOf(type);
  await requireNew(core, provider, { secret: draft.secret, accountRef: account.ref }, id);
  if (signal?.aborted) throw new Fault('unexpected', 'Cancelled. Nothing was saved.');
  await vault.settle(repository.current().sources);
  await vault.stage({
    connectionId: id,
    credentialId,
    kind: provider.auth.kind,
    value: draft.secret,
    expiresAt: draft.expiresAt ?? null,
  });
  try {
    await writer.putSource(source);
  } finally {
    // A staged secret works where it is, and the next launch settles it.
    await vault.settle(repository.current().sources).catch(() => undefined);
  }
}

type Identity = Pick<Connection, 'id' | 'type' | 'label' | 'enabled' | 'createdAt'>;

export function firstRead(core: Core, slot: number, identity: Identity, reading: Reading): Source {
  const { account, report } = reading.batch;
  const connection: Connection = {
    ...identity,
    account,
    credentialId: core.newId(),
    mode: 'live',
    lastSyncAt: reading.takenAt,
    lastError: null,
  };
  return applyReading({ slot, connection, history: EMPTY_HISTORY, report }, reading);
}

/** Tests the draft and saves it. Throws a `DraftProblem` or a `Fault`, and then saves nothing. */
export async function addConnection(
  core: Core,
  type: SourceType,
  typed: Draft,
  signal?: AbortSignal
): Promise<Connection> {
  const { repository } = core;
  const provider = providerOf(type);
  const draft = tidyDraft(provider, typed);
  requireFreeSlot(repository.current());
  const reading = await testDraft(core, provider, draft, { signal });

  return repository.exclusively(async (writer) => {
    const saved = repository.current();
    const { label } = draft;
    const identity = { id: core.newId(), type, label, enabled: true, createdAt: core.clock.now() };
    const read = firstRead(core, requireFreeSlot(saved), identity, reading);
    const source = withConnection(read, { label: distinctLabel(read.connection, saved.sources) });
    await saveWithSecret(core, writer, { source, draft, signal });
    // Any that stay are in no total, and go at the next launch.
    await removeSamples(core, writer).catch(() => undefined);
    return source.connection;
  });
}
