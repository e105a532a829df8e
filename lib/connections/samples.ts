import { DAY } from '@/lib/calendar/instant';
import { EMPTY_HISTORY } from '@/lib/history/history';
import type { Core } from '@/lib/runtime/edges';
import { SOURCE_TYPES, type SourceType } from '@/lib/sources/kit/adapter';
import { SAMPLE_PROFILES } from '@/lib/sources/stand-in/sample-profiles';
import type { Writer } from '@/lib/storage/repository';
import { freeSlots } from '@/lib/storage/saved';
import { sourceKey } from '@/lib/storage/source-record';
import { sampleAdapter } from '@/lib/sync/adapters';
import { applyReading, type Reading, takeReading } from '@/lib/sync/reading';
import { cancelSync } from '@/lib/sync/syncer';

import type { Connection, Source } from './connection';

async function sampleSource(core: Core, type: SourceType, slot: number): Promise<Source> {
  const now = core.clock.now();
  const connection: Connection = {
    id: core.newId(),
    type,
    label: SAMPLE_PROFILES[type].label,
    account: { ref: '', name: '', timeZone: core.clock.timeZone(), currency: null },
    credentialId: core.newId(),
    mode: 'sample',
    enabled: true,
    lastSyncAt: now,
    lastError: null,
    createdAt: now,
  };
  const readAt = (instant: number): Promise<Reading> => {
    return takeReading(sampleAdapter(core, connection, 200), { ...core.clock, now: () => instant });
  };
  // A sync of four weeks ago gives the comparisons something to compare with.
  const readings = [await readAt(now - 28 * DAY), await readAt(now)] as const;
  const blank = { slot, connection, history: EMPTY_HISTORY, report: readings[0].batch.report };
  return readings.reduce<Source>(applyReading, blank);
}

/** One made-up source of each type. It does nothing where there are sources already. */
export function addSamples(core: Core): Promise<void> {
  return core.repository.exclusively(async (writer) => {
    const saved = core.repository.current();
    if (saved.sources.length > 0) return;
    const slots = freeSlots(saved);
    for (const [index, type] of SOURCE_TYPES.entries()) {
      const slot = slots[index];
      if (slot !== undefined) await writer.putSource(await sampleSource(core, type, slot));
    }
  });
}

export async function removeSamples(core: Core, writer: Writer): Promise<void> {
  for (const { slot, connection } of core.repository.current().sources) {
    if (connection.mode !== 'sample') continue;
    await writer.remove(sourceKey(slot));
    cancelSync(core, connection.id);
  }
}
