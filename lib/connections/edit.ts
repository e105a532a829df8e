import { DAY } from '@/lib/calendar/instant';
import { Fault, needsCredentials } from '@/lib/faults/fault';
import type { Core } from '@/lib/runtime/edges';
import { providerOf } from '@/lib/sources/registry';
import { applyReading, type Reading } from '@/lib/sync/reading';
import { cancelSync } from '@/lib/sync/syncer';

import { firstRead, saveWithSecret, testDraft } from './connect';
import { type Connection, findSource, type Source, withConnection } from './connection';
import { type Draft, requireValid, tidyDraft } from './draft';

export type HistoryChoice = 'keep' | 'replace' | 'cancel';

/** `isCertain` is false where the provider has not said which account one of the keys is for. */
export type AskAboutHistory = (isCertain: boolean) => Promise<HistoryChoice>;

function requireSource({ repository }: Core, id: string): Source {
  const source = findSource(repository.current().sources, id);
  if (!source) throw new Fault('unexpected', 'This source has been deleted.');
  return source;
}

/** Null where the provider has not said which account one of the two keys is for. */
function isSameAccount({ account, mode }: Connection, { batch }: Reading): boolean | null {
  if (batch.isTest !== (mode === 'test')) return false;
  return account.ref && batch.account.ref ? account.ref === batch.account.ref : null;
}

/** Another account starts a new history, so the user is asked where that would lose days. */
async function askIfNeeded(
  old: Source,
  reading: Reading,
  ask?: AskAboutHistory
): Promise<HistoryChoice | null> {
  const isSame = isSameAccount(old.connection, reading);
  const losesDays = old.history.covered.some(({ from }) => from < reading.batch.span.from - DAY);
  return ask && losesDays && !isSame ? ask(isSame === false) : null;
}

/** An empty secret keeps the saved one. Where only the label changes, nothing is fetched. */
export async function editConnection(
  core: Core,
  id: string,
  typed: Draft,
  signal?: AbortSignal,
  ask?: AskAboutHistory
): Promise<void> {
  const { repository, vault } = core;
  const before = requireSource(core, id);
  const provider = providerOf(before.connection.type);
  const tidied = tidyDraft(provider, typed);
  const { label } = tidied;
  if (isOnlyRenaming(before.connection, tidied)) {
    requireValid(provider, tidied, ['label']);
    return repository.exclusively((writer) => {
      return writer.putSource(withConnection(requireSource(core, id), { label }));
    });
  }

  const savedSecret = (await repository.exclusively(() => vault.read(before)))?.value ?? '';
  const draft = { ...tidied, secret: tidied.secret || savedSecret };
  const reading = await testDraft(core, provider, draft, { exceptId: id, signal });
  const isSameKey = draft.secret === savedSecret && !provider.auth.account;
  const choice = isSameKey ? 'keep' : await askIfNeeded(requireSource(core, id), reading, ask);
  if (choice === 'cancel') throw new Fault('unexpected', 'Nothing was changed.');

  await repository.exclusively(async (writer) => {
    const old = requireSource(core, id);
    const fresh = firstRead(core, old.slot, { ...old.connection, label }, reading);
    const { credentialId } = fresh.connection;
    const source =
      choice === 'keep' || isSameAccount(old.connection, reading)
        ? applyReading(withConnection(old, { label, credentialId }), reading)
        : fresh;
    await saveWithSecret(core, writer, { source, draft, signal });
    cancelSync(core, id);
  });
}

/** With nothing changed, credentials that were rejected are tested again: the cause may be gone. */
export function isOnlyRenaming(
  connection: Connection,
  { secret, accountRef, label }: Draft
): boolean {
  const { mode, type, account, lastError } = connection;
  if (mode === 'sample') return true;
  const keepsAccount = !providerOf(type).auth.account || accountRef === account.ref;
  const isRetrying =
    lastError !== null && needsCredentials(lastError.kind) && label === connection.label;
  return secret === '' && keepsAccount && !isRetrying;
}
