import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { useAttempt } from '@/components/ui/useAttempt';
import { useConsent } from '@/hooks/useConsent';
import { runtime } from '@/lib/runtime/app-runtime';

interface AnalyticsIdProps {
  id: string;
}

export function AnalyticsId({ id }: AnalyticsIdProps): ReactElement {
  const isKept = useConsent().installId !== null;
  const { busy, run } = useAttempt();
  const { collectorHost, resetId } = runtime.privacy;

  async function reset(): Promise<void> {
    if (await run(resetId)) showToast('You have a new ID', 'positive');
  }

  return (
    <RowGroup
      title="Your analytics ID"
      footer={
        isKept &&
        collectorHost &&
        'To have the publisher erase what was already sent, give them this ID. Note it before you reset it or turn tracking off.'
      }>
      <View className="gap-0.5 px-4 py-3">
        <Text variant="label" numeric selectable testID="analytics-id">
          {id}
        </Text>
        <Text variant="caption" tone="muted">
          {isKept
            ? 'Random, and kept until you reset it or turn tracking off.'
            : 'Anonymous. It is new at each launch, and after 30 idle minutes.'}
        </Text>
      </View>
      <Row
        leading={<IconDisc glyph={RotateCcw} />}
        title="Reset ID"
        subtitle="Nothing links the old one to the new"
        disabled={busy}
        onPress={() => void reset()}
        testID="reset-id"
      />
    </RowGroup>
  );
}
