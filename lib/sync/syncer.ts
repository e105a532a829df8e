import { type Connection, findSource } from '@/lib/connections/connection';
import { checkOnline } from '@/lib/network/online';
import type { Core } from '@/lib/runtime/edges';
import { fetchAfresh } from '@/lib/runtime/fetch-afresh';

import { isDue } from './due';
import { syncSource } from './sync-source';

export const SYNC_KEY = ['sync'] as const;

export function syncKey(connectionId: string): readonly string[] {
  return [...SYNC_KEY, connectionId];
}

export type SyncOutcome = 'done' | 'offline';

/** Each resolves when its connections have ended. Their errors are saved, never thrown. */
export interface Syncer {
  all(): Promise<SyncOutcome>;
  due(): Promise<SyncOutcome>;
  /** `sampleStatus` makes a sample source answer with that HTTP status. */
  one(connectionId: string, sampleStatus?: number): Promise<SyncOutcome>;
}

/** Ends a connection's sync, or every one, without saving anything. */
export function cancelSync({ queries }: Core, connectionId?: string): void {
  queries.removeQueries({ queryKey: connectionId ? syncKey(connectionId) : SYNC_KEY });
}

export function createSyncer(core: Core): Syncer {
  const { repository, queries, clock } = core;

  /** A second call for a connection joins the one under way. */
  async function run(id: string, sampleStatus?: number): Promise<void> {
    const work = fetchAfresh(queries, syncKey(id), async ({ signal }) => {
      const source = findSource(repository.current().sources, id);
      if (source) await syncSource(core, source, signal, sampleStatus);
      return null;
    });
    // It rejects only when cancelled.
    await work.catch(() => undefined);
  }

  async function sync(
    isWanted: (connection: Connection) => boolean,
    sampleStatus?: number
  ): Promise<SyncOutcome> {
    if (!(await checkOnline(core))) return 'offline';
    const wanted = repository
      .current()
      .sources.filter(({ connection }) => connection.enabled && isWanted(connection));
    await Promise.all(wanted.map(({ connection }) => run(connection.id, sampleStatus)));
    return 'done';
  }

  return {
    all: () => sync(() => true),
    due: () => sync((connection) => isDue(connection, clock.now(), clock.timeZone())),
    one: (id, sampleStatus) => sync((connection) => connection.id === id, sampleStatus),
  };
}
