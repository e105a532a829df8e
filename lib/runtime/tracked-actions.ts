import type { PropsOf } from '@/lib/analytics/catalogue';
import { findSource } from '@/lib/connections/connection';
import { DraftProblem } from '@/lib/connections/draft';
import { toFault } from '@/lib/faults/fault';

import type { Runtime } from './create-runtime';

/** The same runtime, with an event for each change to the sources. */
export function withTrackedActions(runtime: Runtime): Runtime {
  const { repository, track } = runtime.core;

  async function changing(
    id: string,
    change: PropsOf<'source.changed'>['change'],
    work: () => Promise<void>
  ): Promise<void> {
    const connection = findSource(repository.current().sources, id)?.connection;
    await work();
    if (connection && connection.mode !== 'sample') {
      track('source.changed', { type: connection.type, change });
    }
  }

  return {
    ...runtime,
    async addConnection(type, draft, signal) {
      try {
        const added = await runtime.addConnection(type, draft, signal);
        const first = repository
          .current()
          .sources.every(({ connection: { id, mode } }) => id === added.id || mode === 'sample');
        track('source.connected', { type, first, test: added.mode === 'test' });
        return added;
      } catch (error) {
        const reason = error instanceof DraftProblem ? 'input' : toFault(error).kind;
        if (!signal?.aborted) track('source.refused', { type, reason });
        throw error;
      }
    },
    editConnection: (id, ...rest) =>
      changing(id, 'edited', () => runtime.editConnection(id, ...rest)),
    setEnabled: (id, enabled) =>
      changing(id, enabled ? 'enabled' : 'disabled', () => runtime.setEnabled(id, enabled)),
    deleteConnection: (id) => changing(id, 'deleted', () => runtime.deleteConnection(id)),
    addSamples: () => runtime.addSamples().then(() => track('samples.added', {})),
  };
}
