import { useState } from 'react';

import { toFault } from '@/lib/faults/fault';

import { showToast } from './toast';

interface Attempt {
  readonly busy: boolean;
  /** Runs the work and shows its failure, if any. Resolves to whether it succeeded. */
  run(work: () => Promise<unknown>): Promise<boolean>;
}

export function showFailure(error: unknown): void {
  showToast(toFault(error).message, 'negative');
}

export function useAttempt(): Attempt {
  const [busy, setBusy] = useState(false);
  return {
    busy,
    async run(work) {
      setBusy(true);
      try {
        await work();
        return true;
      } catch (error) {
        showFailure(error);
        return false;
      } finally {
        setBusy(false);
      }
    },
  };
}
