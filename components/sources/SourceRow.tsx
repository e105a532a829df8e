import { useRouter } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { SourceDisc } from '@/components/ui/SourceDisc';
import { StatusLine } from '@/components/ui/StatusLine';
import { Text } from '@/components/ui/Text';
import type { Connection } from '@/lib/connections/connection';
import { titleOf } from '@/lib/connections/naming';
import { MODE_LABELS } from '@/lib/overview/wording';
import { providerOf } from '@/lib/sources/registry';

import { DeleteSourceDialog } from './DeleteSourceDialog';

function DeleteHint(): ReactElement {
  return (
    <View aria-hidden className="w-24 items-center justify-center gap-1 bg-negative-wash">
      <Icon glyph={Trash2} tone="negative" />
      <Text variant="caption" tone="negative" className="font-medium">
        Delete
      </Text>
    </View>
  );
}

interface SourceRowProps {
  connection: Connection;
}

/** A swipe to the left asks whether to delete. */
export const SourceRow = memo(function SourceRow({ connection }: SourceRowProps): ReactElement {
  const router = useRouter();
  const swipe = useRef<SwipeableMethods>(null);
  // With a mouse, the end of a drag also arrives as a click.
  const isSwiping = useRef(false);
  const [isAsking, setIsAsking] = useState(false);
  const { name, category } = providerOf(connection.type);
  const title = titleOf(connection);
  const modeLabel = MODE_LABELS[connection.mode];

  return (
    <>
      <Swipeable
        ref={swipe}
        overshootRight={false}
        rightThreshold={48}
        renderRightActions={DeleteHint}
        onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
        onSwipeableWillOpen={() => setIsAsking(true)}
        onSwipeableClose={() => (isSwiping.current = false)}>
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
          onPress={() => !isSwiping.current && router.push(`/source/${connection.id}`)}
          accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
          onAccessibilityAction={() => setIsAsking(true)}
          testID="source-row"
        />
      </Swipeable>
      <DeleteSourceDialog
        connection={connection}
        open={isAsking}
        onClose={() => {
          setIsAsking(false);
          isSwiping.current = false;
          swipe.current?.close();
        }}
      />
    </>
  );
});
