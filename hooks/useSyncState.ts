import { skipToken, useIsFetching, useQuery } from '@tanstack/react-query';

import { type Connection, type ConnectionStatus, statusOf } from '@/lib/connections/connection';
import { ONLINE_KEY } from '@/lib/network/online';
import { SYNC_KEY, syncKey } from '@/lib/sync/syncer';

export function useSyncingCount(): number {
  return useIsFetching({ queryKey: SYNC_KEY });
}

export function useConnectionStatus(connection: Connection): ConnectionStatus {
  return statusOf(connection, useIsFetching({ queryKey: syncKey(connection.id) }) > 0);
}

export function useIsOffline(): boolean {
  return useQuery<boolean>({ queryKey: ONLINE_KEY, queryFn: skipToken }).data === false;
}
