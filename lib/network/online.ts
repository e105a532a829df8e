import { Fault } from '@/lib/faults/fault';
import type { Core } from '@/lib/runtime/edges';

export const ONLINE_KEY = ['online'] as const;

/** Asks the system, and leaves the answer where screens can watch it. */
export async function checkOnline({ connectivity, queries }: Core): Promise<boolean> {
  const isOnline = await connectivity.isOnline();
  queries.setQueryData(ONLINE_KEY, isOnline);
  return isOnline;
}

export async function requireOnline(core: Core): Promise<void> {
  if (!(await checkOnline(core))) {
    throw new Fault('offline', 'You are offline. Connect to the internet and try again.');
  }
}
