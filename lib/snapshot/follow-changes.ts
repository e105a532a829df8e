import { SECOND } from '@/lib/calendar/instant';
import type { Core } from '@/lib/runtime/edges';
import { SYNC_KEY } from '@/lib/sync/syncer';

import type { Publisher } from './publisher';

/** Long enough for a burst to end, and for a launch to draw its figures first. */
const PAUSE = 1 * SECOND;

/** One slow provider holds back the others' figures for this many pauses at most. */
const MOST_PAUSES = 10;

const RETRY_AFTER = [5 * SECOND, 30 * SECOND, 120 * SECOND];

export interface Follower {
  /** Publishes once the changes have settled. */
  soon(): void;
  /** Publishes at once. It never rejects: a failure is tried again. */
  now(options?: { exactAge: boolean }): Promise<void>;
  stop(): void;
}

/** Publishes after every change to what is saved. */
export function followChanges({ repository, queries }: Core, publisher: Publisher): Follower {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let pauses = 0;
  let failures = 0;

  function after(wait: number, task: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(task, wait);
  }

  async function now(options?: { exactAge: boolean }): Promise<void> {
    clearTimeout(timer);
    pauses = 0;
    try {
      await publisher.publish(options);
      failures = 0;
    } catch {
      const wait = RETRY_AFTER[failures];
      failures += 1;
      if (wait !== undefined && pauses === 0) after(wait, () => void now(options));
    }
  }

  function pause(): void {
    pauses += 1;
    after(PAUSE, () => {
      if (pauses < MOST_PAUSES && queries.isFetching({ queryKey: SYNC_KEY }) > 0) pause();
      else void now();
    });
  }

  function soon(): void {
    failures = 0;
    if (pauses === 0) pause();
  }

  let hadSources = false;
  const unsubscribe = repository.subscribe(() => {
    const hasSources = repository.current().sources.length > 0;
    if (!hasSources) publisher.noteEmptied();
    // People close the app right after deleting their data, so that does not wait.
    if (hadSources && !hasSources) void now();
    else soon();
    hadSources = hasSources;
  });

  return {
    soon,
    now,
    stop() {
      unsubscribe();
      clearTimeout(timer);
    },
  };
}
