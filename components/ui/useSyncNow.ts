import { runtime } from '@/lib/runtime/app-runtime';

import { showToast } from './toast';
import { useAttempt } from './useAttempt';

interface SyncNow {
  /** True only during a sync that the user asked for here. */
  readonly busy: boolean;
  /** Syncs one connection, or with no id every enabled one. */
  sync(id?: string, sampleStatus?: number): void;
}

export function useSyncNow(): SyncNow {
  const { busy, run } = useAttempt();
  return {
    busy,
    sync(id, sampleStatus) {
      void run(async () => {
        const outcome = await (id ? runtime.syncOne(id, sampleStatus) : runtime.syncAll());
        if (outcome === 'offline') showToast('No connection. Showing saved figures.', 'warning');
      });
    },
  };
}
