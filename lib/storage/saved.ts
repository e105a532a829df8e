import * as v from 'valibot';

import { SLOTS, type Source } from '@/lib/connections/connection';

import type { Disk } from './disk';
import { DOCUMENT_NAMES, DOCUMENTS, type Documents, isDocumentName } from './documents';
import { type Damage, readRecord } from './record';
import { decodeSource, sourceKey } from './source-record';

export interface DamagedRecord {
  readonly key: string;
  readonly damage: Damage;
}

/** What storage holds right now. */
export interface Saved extends Documents {
  /** Oldest first. */
  readonly sources: readonly Source[];
  /** Records that could not be read. Nothing overwrites them until the user says so. */
  readonly damaged: readonly DamagedRecord[];
}

export const NOTHING_SAVED: Saved = {
  ...(Object.fromEntries(
    DOCUMENT_NAMES.map((name) => [name, DOCUMENTS[name].initial])
  ) as unknown as Documents),
  sources: [],
  damaged: [],
};

export function inOrderOfCreation(sources: readonly Source[]): Source[] {
  return [...sources].sort(
    (a, b) => a.connection.createdAt - b.connection.createdAt || a.slot - b.slot
  );
}

export function damagedSourceCount({ damaged }: Pick<Saved, 'damaged'>): number {
  return damaged.filter(({ key }) => !isDocumentName(key)).length;
}

export function freeSlots({ sources, damaged }: Saved): number[] {
  return SLOTS.filter(
    (slot) =>
      !sources.some((source) => source.slot === slot) &&
      !damaged.some(({ key }) => key === sourceKey(slot))
  );
}

/** Each record is read by itself, so one bad record does not take the others with it. */
export async function readSaved(disk: Disk): Promise<Saved> {
  const damaged: DamagedRecord[] = [];
  async function read<T>(key: string, decode: (data: unknown) => T): Promise<T[]> {
    const result = await readRecord(disk, key, decode);
    if (result.state === 'read') return [result.value];
    if (result.state !== 'missing') damaged.push({ key, damage: result.state });
    return [];
  }
  const [sources, documents] = await Promise.all([
    Promise.all(SLOTS.map((slot) => read(sourceKey(slot), (data) => decodeSource(slot, data)))),
    Promise.all(
      DOCUMENT_NAMES.map((name) => {
        return read(name, (data) => [name, v.parse(DOCUMENTS[name].schema, data)] as const);
      })
    ),
  ]);
  return {
    ...NOTHING_SAVED,
    ...Object.fromEntries(documents.flat()),
    sources: inOrderOfCreation(sources.flat()),
    damaged: damaged.sort((a, b) => (a.key < b.key ? -1 : 1)),
  };
}
