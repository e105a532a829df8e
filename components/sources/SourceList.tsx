import { useRouter } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { useSyncNow } from '@/components/ui/useSyncNow';
import { useSources } from '@/hooks/useSaved';
import { MAX_CONNECTIONS } from '@/lib/connections/connection';
import { shownMode } from '@/lib/connections/counted';

import { SourceRow } from './SourceRow';
import { useSwipeToDelete } from './useSwipeToDelete';

export function SourceList(): ReactElement {
  const router = useRouter();
  const sources = useSources();
  const { busy, sync } = useSyncNow();
  const add = (): void => router.navigate('/add-source');
  const swipe = useSwipeToDelete();
  const isEmpty = sources.length === 0;

  return (
    <Screen
      title="Sources"
      subtitle={isEmpty ? undefined : `${sources.length} of ${MAX_CONNECTIONS}`}
      actions={<IconButton glyph={Plus} label="Add source" onPress={add} testID="add-source" />}
      onRefresh={isEmpty ? undefined : () => sync()}
      refreshing={busy}>
      {isEmpty ? (
        <EmptyState
          glyph={Layers}
          title="Connect your first source"
          message="The app reads each one directly, and your keys stay on this device.">
          <Button label="Choose a source" glyph={Plus} onPress={add} />
        </EmptyState>
      ) : (
        <RowGroup
          footer={
            shownMode(sources) === 'sample'
              ? 'These are made up. They go when you add your first real source.'
              : 'Swipe a source to the left to delete it.'
          }>
          {sources.map(({ connection }) => (
            <SourceRow key={connection.id} connection={connection} swipe={swipe} />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}
