import { durationBucket } from '@/lib/analytics/buckets';
import { findSource, type Source, withConnection } from '@/lib/connections/connection';
import { requireNoTwin } from '@/lib/connections/guards';
import { Fault, type FaultKind, toFault } from '@/lib/faults/fault';
import { checkOnline } from '@/lib/network/online';
import type { Core } from '@/lib/runtime/edges';
import { providerOf } from '@/lib/sources/registry';
import type { Writer } from '@/lib/storage/repository';

import { providerAdapter, sampleAdapter } from './adapters';
import { type AdapterFactory, applyReading, takeReading } from './reading';

export function keyMissing({ connection }: Source): Fault {
  return new Fault(
    'keyMissing',
    providerOf(connection.type).auth.kind === 'apiKey'
      ? 'The key is no longer on this device. Enter it again.'
      : 'The sign-in is no longer on this device. Sign in again.'
  );
}

export function withFault(source: Source, { kind, message, retryAt }: Fault): Source {
  return withConnection(source, { lastError: { kind, message, retryAt } });
}

async function adapterFor(core: Core, source: Source, status: number): Promise<AdapterFactory> {
  const { mode, type, account } = source.connection;
  if (mode === 'sample') return sampleAdapter(core, source.connection, status);
  const secret = await core.repository.exclusively(() => core.vault.read(source));
  if (!secret) throw keyMissing(source);
  return providerAdapter(core, type, { secret: secret.value, accountRef: account.ref }, account);
}

/** Reads one source and saves the outcome, good or bad. It never throws. */
export async function syncSource(
  core: Core,
  started: Source,
  signal: AbortSignal,
  sampleStatus = 200
): Promise<void> {
  const { repository, clock } = core;
  const startedAt = clock.now();

  function report(outcome: 'ok' | FaultKind): void {
    const { type, mode } = started.connection;
    if (mode === 'sample' || signal.aborted) return;
    core.track('sync.finished', {
      type,
      outcome,
      duration: durationBucket(clock.now() - startedAt),
    });
  }

  /** An outcome is dropped where its connection has since gone, or has other credentials. */
  function save(change: (source: Source, writer: Writer) => Promise<void>): Promise<void> {
    return repository.exclusively(async (writer) => {
      const source = findSource(repository.current().sources, started.connection.id);
      const isCurrent = source?.connection.credentialId === started.connection.credentialId;
      if (source && isCurrent && !signal.aborted) await change(source, writer);
    });
  }

  try {
    const adapter = await adapterFor(core, started, sampleStatus);
    const reading = await takeReading(adapter, clock, signal);
    await save((source, writer) => {
      requireNoTwin(repository.current(), source.connection, reading.batch.account.ref);
      return writer.putSource(applyReading(source, reading));
    });
    report('ok');
  } catch (error) {
    const fault = toFault(error);
    const mayBeOffline = ['unreachable', 'blockedByBrowser', 'timeout'].includes(fault.kind);
    // Losing the network is not the source's fault, and the offline label already says so.
    if (mayBeOffline && !(await checkOnline(core))) return report('offline');
    report(fault.kind);
    await save(async (source, writer) => {
      const failed = withFault(source, fault);
      await writer.putSource(failed).catch(() => writer.showSource(failed));
    });
  }
}
