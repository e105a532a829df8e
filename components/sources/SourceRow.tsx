import { useRouter } from 'expo-router';
import { memo, type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { SourceDisc } from '@/components/ui/SourceDisc';
import { StatusLine } from '@/components/ui/StatusLine';
import { Text } from '@/components/ui/Text';
import type { Connection } from '@/lib/connections/connection';
import { titleOf } from '@/lib/connections/naming';
import { MODE_LABELS } from '@/lib/overview/wording';
import { providerOf } from '@/lib/sources/registry';

import { DeleteSourceDialog } from './DeleteSourceDialog';
import type { SwipeToDelete } from './SwipeToDelete';

interface SourceRowProps {
  connection: Connection;
  swipe: typeof SwipeToDelete | undefined;
}

/** A swipe to the left asks whether to delete. */
export const SourceRow = memo(function SourceRow({
  connection,
  swipe: Swipe,
}: SourceRowProps): ReactElement {
  const router = useRouter();
  // With a mouse, the end of a drag also arrives as a click.
  const isSwiping = useRef(false);
  const [isAsking, setIsAsking] = useState(false);
  const { name, category } = providerOf(connection.type);
  const title = titleOf(connection);
  const modeLabel = MODE_LABELS[connection.mode];

  const row = (
    <Row
      className="bg-card"
      leading={<SourceDisc type={connection.type} />}
      title={title}
      subtitle={
        <>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="caption" tone="muted" className="shrink">
              {title === name ? category : name}
            </Text>
            {modeLabel && <Badge label={modeLabel} tone="warning" />}
          </View>
          <StatusLine connection={connection} />
        </>
      }
      chevron
      onPress={() => !isSwiping.current && router.navigate(`/source/${connection.id}`)}
      accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
      onAccessibilityAction={() => setIsAsking(true)}
      testID="source-row"
    />
  );

  return (
    <>
      {Swipe ? (
        <Swipe
          isOpen={isAsking}
          onOpen={() => setIsAsking(true)}
          onDragChange={(isDragging) => (isSwiping.current = isDragging)}>
          {row}
        </Swipe>
      ) : (
        row
      )}
      <DeleteSourceDialog
        connection={connection}
        open={isAsking}
        onClose={() => {
          setIsAsking(false);
          isSwiping.current = false;
        }}
      />
    </>
  );
});
