import { dropExpiredSignIn } from '@/lib/oauth/pending';
import type { Core } from '@/lib/runtime/edges';
import type { Writer } from '@/lib/storage/repository';
import { damagedSourceCount } from '@/lib/storage/saved';
import { keyMissing, withFault } from '@/lib/sync/sync-source';

import { shownMode } from './counted';
import { removeSamples } from './samples';

/** Finishes or rolls back whatever a kill cut short, and finds sources whose key is gone. */
export async function recover(core: Core, writer: Writer): Promise<void> {
  const { repository, vault } = core;
  if (shownMode(repository.current().sources) !== 'sample') await removeSamples(core, writer);

  const saved = repository.current();
  // A record that could not be read may still own a secret.
  if (damagedSourceCount(saved) === 0) {
    await vault.settle(saved.sources);
    await vault.removeOrphans(saved.sources);
  }
  await dropExpiredSignIn(core);
  for (const source of saved.sources) {
    if (source.connection.mode !== 'sample' && !(await vault.read(source))) {
      writer.showSource(withFault(source, keyMissing(source)));
    }
  }
}
