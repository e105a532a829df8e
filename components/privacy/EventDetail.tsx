import { type ReactElement, useState } from 'react';
import { Platform, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { AnalyticsEvent } from '@/lib/analytics/analytics';
import { encodeLogs, fieldsOf } from '@/lib/analytics/otlp';
import { runtime } from '@/lib/runtime/app-runtime';

const CODE = { fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace' };

interface EventDetailProps {
  event: AnalyticsEvent;
}

/** Both views come from the encoder that the sender uses. */
export function EventDetail({ event }: EventDetailProps): ReactElement {
  const [isRaw, setIsRaw] = useState(false);
  const { build } = runtime.core;

  return (
    <View className="px-4 pb-1">
      <View className="gap-2 rounded-control bg-control p-3">
        {isRaw ? (
          <Text variant="caption" selectable style={CODE} testID="event-request">
            {encodeLogs([event], build)}
          </Text>
        ) : (
          Object.entries(fieldsOf(event, build)).map(([name, value]) => (
            <View key={name} className="flex-row flex-wrap justify-between gap-x-3">
              <Text variant="caption" tone="muted">
                {name}
              </Text>
              <Text variant="caption" selectable className="max-w-full font-medium">
                {String(value)}
              </Text>
            </View>
          ))
        )}
      </View>
      <Button
        variant="plain"
        label={isRaw ? 'Show the fields' : 'Show the raw request'}
        onPress={() => setIsRaw(!isRaw)}
        testID="show-request"
      />
    </View>
  );
}
