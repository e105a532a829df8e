import { SLOTS } from '@/lib/connections/connection';

import type { Disk } from './disk';
import { DOCUMENT_NAMES, DOCUMENTS } from './documents';
import { readRecord, removeRecord, writeRecord } from './record';
import { NOTHING_SAVED, type Saved } from './saved';
import { sourceKey } from './source-record';

/** Present while "Delete all data" is under way, so that the next launch can finish it. */
const MARK = 'erasing';

export const ERASED_KEYS = [
  ...SLOTS.map(sourceKey),
  ...DOCUMENT_NAMES.filter((name) => !DOCUMENTS[name].isKept),
];

export async function isEraseUnfinished(disk: Disk): Promise<boolean> {
  return (await readRecord(disk, MARK, Boolean)).state === 'read';
}

/** False where there is no room for the mark. */
export function beginErase(disk: Disk): Promise<boolean> {
  return writeRecord(disk, MARK, true).then(
    () => true,
    () => false
  );
}

export async function finishErase(disk: Disk): Promise<void> {
  for (const key of [...ERASED_KEYS, MARK]) await removeRecord(disk, key);
}

export function afterErase(saved: Saved): Saved {
  const kept = DOCUMENT_NAMES.filter((name) => DOCUMENTS[name].isKept);
  return {
    ...NOTHING_SAVED,
    ...Object.fromEntries(kept.map((name) => [name, saved[name]])),
    damaged: saved.damaged.filter(({ key }) => !ERASED_KEYS.includes(key)),
  };
}
