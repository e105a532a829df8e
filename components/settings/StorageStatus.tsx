import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useSyncNow } from '@/components/ui/useSyncNow';
import { useAppStage } from '@/hooks/useAppStage';
import { useGoBack } from '@/hooks/useGoBack';
import { useSaved } from '@/hooks/useSaved';

import { DamagedRecordCard } from './DamagedRecordCard';

export function StorageStatus(): ReactElement {
  const goBack = useGoBack('/settings');
  const canLeave = useAppStage() === 'ready';
  const { busy, sync } = useSyncNow();
  const damaged = useSaved((saved) => saved.damaged);
  const isFull = useSaved(({ sources }) => {
    return sources.some(
      ({ connection }) => connection.enabled && connection.lastError?.kind === 'storage'
    );
  });

  return (
    <Screen title="Storage" onBack={canLeave ? goBack : undefined}>
      {isFull && (
        <Card className="gap-3 p-5">
          <Text level={2} variant="heading">
            Storage is full
          </Text>
          <Text tone="muted">
            New figures could not be saved, so you see the last ones that were. Free some space on
            this device, or delete a source that you no longer need. Then sync again.
          </Text>
          <Button label="Sync again" busy={busy} onPress={() => sync()} />
        </Card>
      )}
      {damaged.map((record) => (
        <DamagedRecordCard key={record.key} record={record} />
      ))}
      {!isFull && damaged.length === 0 && (
        <EmptyState
          glyph={ShieldCheck}
          title="All saved data is readable"
          message="Figures are kept on this device for 400 days. Keys are kept apart from them, and there is no copy anywhere else."
        />
      )}
    </Screen>
  );
}
