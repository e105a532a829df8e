import { useRouter } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { useSyncNow } from '@/components/ui/useSyncNow';
import { useConnectionStatus } from '@/hooks/useSyncState';
import type { Connection, ConnectionError } from '@/lib/connections/connection';
import { needsCredentials } from '@/lib/faults/fault';
import { providerOf } from '@/lib/sources/registry';

interface SourceTroubleProps {
  connection: Connection;
  error: ConnectionError;
}

/** The last sync's error, with the one action that can cure it. */
export function SourceTrouble({ connection, error }: SourceTroubleProps): ReactElement {
  const { id, type, mode } = connection;
  const router = useRouter();
  const { sync } = useSyncNow();
  const isSyncing = useConnectionStatus(connection) === 'syncing';

  return (
    <View className="gap-2">
      <Callout tone="negative" glyph={CircleAlert} text={error.message} testID="source-error" />
      {needsCredentials(error.kind) && mode !== 'sample' ? (
        <Button
          label={providerOf(type).auth.kind === 'apiKey' ? 'Enter the key' : 'Sign in again'}
          onPress={() => router.navigate(`/edit-source/${id}`)}
          testID="source-cure"
        />
      ) : (
        <Button
          variant="secondary"
          label="Try again"
          busy={isSyncing}
          onPress={() => sync(id)}
          testID="source-cure"
        />
      )}
    </View>
  );
}
