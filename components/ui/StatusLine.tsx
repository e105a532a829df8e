import type { ReactElement } from 'react';

import { useConnectionStatus } from '@/hooks/useSyncState';
import type { Connection, ConnectionStatus } from '@/lib/connections/connection';

import { SyncAge } from './SyncAge';
import { Text, type TextProps } from './Text';

const LOOKS: Record<ConnectionStatus, { word: string; tone: TextProps['tone'] }> = {
  connected: { word: 'Connected', tone: 'positive' },
  syncing: { word: 'Syncing…', tone: 'default' },
  error: { word: 'Error', tone: 'negative' },
  disabled: { word: 'Disabled', tone: 'muted' },
};

interface StatusLineProps {
  connection: Connection;
  /** Leaves the status out while all is well. */
  isQuiet?: boolean;
}

/** A connection's status and the time of its last successful sync. */
export function StatusLine({ connection, isQuiet = false }: StatusLineProps): ReactElement {
  const status = useConnectionStatus(connection);
  const { word, tone } = LOOKS[status];
  const showsStatus = !isQuiet || status !== 'connected';
  return (
    <Text variant="caption" tone="muted">
      {showsStatus && (
        <Text variant="caption" tone={tone} className="font-medium">
          {word}
        </Text>
      )}
      {showsStatus ? ' · synced ' : 'Synced '}
      <SyncAge since={connection.lastSyncAt} />
    </Text>
  );
}
