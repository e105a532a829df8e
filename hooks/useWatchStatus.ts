import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { Fault } from '@/lib/faults/fault';
import { publisher } from '@/lib/runtime/app-snapshot';
import { snapshotLink, type WatchStatus } from '@/modules/snapshot-link';

export type { WatchStatus };

interface WatchLink {
  /** Null until the system has answered. */
  readonly status: WatchStatus | null;
  sendNow(): Promise<void>;
}

export function useWatchStatus(): WatchLink {
  const { data, isError, refetch } = useQuery({
    queryKey: ['snapshot', 'watchStatus'],
    queryFn: () => snapshotLink.getStatus(),
    refetchOnMount: 'always',
  });

  useEffect(() => {
    const subscriptions = [
      snapshotLink.addListener('onStatusChange', () => void refetch()),
      // People leave for the Watch app to pair or to install, and come back.
      AppState.addEventListener('change', (state) => state === 'active' && void refetch()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [refetch]);

  return {
    status: isError ? null : (data ?? null),
    async sendNow() {
      try {
        await publisher.publish({ exactAge: true });
        await snapshotLink.resend();
      } catch (error) {
        if (error instanceof Fault) throw error;
        throw new Fault('unreachable', 'Could not send. Open the app on your watch and try again.');
      } finally {
        await refetch();
      }
    },
  };
}
