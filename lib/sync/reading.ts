import type { Instant } from '@/lib/calendar/instant';
import { syncWindowStart } from '@/lib/calendar/periods';
import type { Clock } from '@/lib/clock/clock';
import { type Source, withConnection } from '@/lib/connections/connection';
import type { SubscriptionSnapshot } from '@/lib/history/history';
import { addSnapshot, mergeWindow } from '@/lib/history/merge';
import type { EntryBatch, SourceAdapter } from '@/lib/sources/kit/adapter';

/** All that one sync read. */
export interface Reading {
  readonly batch: EntryBatch;
  readonly snapshot: SubscriptionSnapshot | null;
  /** When it began: nothing later is sure to be in it. */
  readonly takenAt: Instant;
}

export type AdapterFactory = (now: Instant, signal: AbortSignal) => SourceAdapter;

export async function takeReading(
  createAdapter: AdapterFactory,
  clock: Clock,
  cancel?: AbortSignal
): Promise<Reading> {
  const takenAt = clock.now();
  const requests = new AbortController();
  const stop = (): void => requests.abort();
  cancel?.addEventListener('abort', stop);
  if (cancel?.aborted) stop();
  try {
    const adapter = createAdapter(takenAt, requests.signal);
    const batch = await adapter.fetchEntries(syncWindowStart(takenAt, clock.timeZone()));
    return { batch, snapshot: (await adapter.fetchSnapshot?.()) ?? null, takenAt };
  } finally {
    // One failed request ends the adapter's others.
    stop();
    cancel?.removeEventListener('abort', stop);
  }
}

export function applyReading(source: Source, { batch, snapshot, takenAt }: Reading): Source {
  const { account, mode } = source.connection;
  const merged = mergeWindow(source.history, batch, takenAt);
  return {
    ...withConnection(source, {
      // Some providers name the account only in their rows, and a quiet month has none.
      account: { ...batch.account, ref: batch.account.ref || account.ref },
      mode: batch.isTest ? 'test' : mode,
      lastSyncAt: takenAt,
      lastError: null,
    }),
    history: snapshot ? addSnapshot(merged, snapshot) : merged,
    report: batch.report,
  };
}
