import type { Core } from '@/lib/runtime/edges';
import { damagedSourceCount } from '@/lib/storage/saved';
import { sourceKey } from '@/lib/storage/source-record';
import { cancelSync } from '@/lib/sync/syncer';

import { findSource, withConnection } from './connection';

export function setEnabled(core: Core, id: string, enabled: boolean): Promise<void> {
  return core.repository.exclusively(async (writer) => {
    const source = findSource(core.repository.current().sources, id);
    if (!source) return;
    await writer.putSource(withConnection(source, { enabled }));
    if (!enabled) cancelSync(core, id);
  });
}

/** The record goes first: a secret left without one is an orphan, which the next launch removes. */
export function deleteConnection(core: Core, id: string): Promise<void> {
  const { repository, vault } = core;
  return repository.exclusively(async (writer) => {
    const source = findSource(repository.current().sources, id);
    if (!source) return;
    await writer.remove(sourceKey(source.slot));
    cancelSync(core, id);
    core.accessTokens.clear();
    await vault.remove(source.slot);
    await vault.settle(repository.current().sources);
  });
}

export function deleteAllData(core: Core): Promise<void> {
  return core.repository.exclusively(async (writer) => {
    cancelSync(core);
    core.accessTokens.clear();
    try {
      await writer.eraseAll();
    } finally {
      // Where storage refused, the sources that stay keep their keys.
      const saved = core.repository.current();
      if (saved.sources.length + damagedSourceCount(saved) === 0) await core.vault.removeAll();
    }
  });
}
