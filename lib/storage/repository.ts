import type { Source } from '@/lib/connections/connection';
import { Fault } from '@/lib/faults/fault';

import type { Disk } from './disk';
import { type DocumentName, DOCUMENTS, type Documents, isDocumentName } from './documents';
import { afterErase, beginErase, ERASED_KEYS, finishErase, isEraseUnfinished } from './erase';
import { removeRecord, requireReadable, writeRecord } from './record';
import { inOrderOfCreation, NOTHING_SAVED, readSaved, type Saved } from './saved';
import { encodeSource, sourceKey } from './source-record';
import { takeTurns } from './turns';

/** Each change is written first and published after, so no figure shows that was not saved. */
export interface Writer {
  load(): Promise<void>;
  putSource(source: Source): Promise<void>;
  /** Publishes without writing: for an error that must show even when it cannot be saved. */
  showSource(source: Source): void;
  put<Name extends DocumentName>(name: Name, value: Documents[Name]): Promise<void>;
  /** Publishes without writing: for a choice that must hold even when it cannot be saved. */
  show<Name extends DocumentName>(name: Name, value: Documents[Name]): void;
  /** Removes a source's record or a document, damaged or not. */
  remove(key: string): Promise<void>;
  eraseAll(): Promise<void>;
}

export interface Repository {
  current(): Saved;
  subscribe(listener: () => void): () => void;
  /** Runs `task` alone, after those before it. It is the only way to change what is saved. */
  exclusively<T>(task: (writer: Writer) => Promise<T>): Promise<T>;
}

export function createRepository(disk: Disk): Repository {
  const listeners = new Set<() => void>();
  let saved = NOTHING_SAVED;
  let isErasing = false;
  const inTurn = takeTurns();

  function publish(changes: Partial<Saved>): void {
    saved = { ...saved, ...changes };
    listeners.forEach((listener) => listener());
  }

  async function completeErase(): Promise<void> {
    await finishErase(disk);
    isErasing = false;
  }

  async function write(key: string, data: unknown): Promise<void> {
    if (saved.damaged.some((record) => record.key === key)) {
      throw new Fault('storage', 'Could not save over unreadable data. See Settings → Storage.');
    }
    // Otherwise the next launch would finish the erase, and take this record with it.
    if (isErasing) await completeErase();
    await writeRecord(disk, key, data);
  }

  function showSource(source: Source): void {
    const others = saved.sources.filter(({ slot }) => slot !== source.slot);
    publish({ sources: inOrderOfCreation([...others, source]) });
  }

  const writer: Writer = {
    async load() {
      const [found, isUnfinished] = await Promise.all([readSaved(disk), isEraseUnfinished(disk)]);
      isErasing = isUnfinished;
      publish(isErasing ? afterErase(found) : found);
      if (isErasing) await completeErase().catch(() => undefined);
    },
    async putSource(source) {
      await write(sourceKey(source.slot), encodeSource(source));
      showSource(source);
    },
    showSource,
    async put(name, value) {
      await write(name, requireReadable(DOCUMENTS[name].schema, value));
      publish({ [name]: value });
    },
    show: (name, value) => publish({ [name]: value }),
    async remove(key) {
      await removeRecord(disk, key);
      publish({
        ...(isDocumentName(key)
          ? { [key]: DOCUMENTS[key].initial }
          : { sources: saved.sources.filter(({ slot }) => sourceKey(slot) !== key) }),
        damaged: saved.damaged.filter((record) => record.key !== key),
      });
    },
    async eraseAll() {
      // Full storage must not stop the one action that frees it: records go until the mark fits.
      const left = [...ERASED_KEYS];
      while (!isErasing && !(await beginErase(disk))) {
        const key = left.shift();
        if (key === undefined) return;
        await writer.remove(key);
      }
      isErasing = true;
      publish(afterErase(saved));
      await completeErase();
    },
  };

  return {
    current: () => saved,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    exclusively: (task) => inTurn(() => task(writer)),
  };
}
