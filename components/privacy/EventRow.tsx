import { type ReactElement, useState } from 'react';
import { Platform, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useMoment } from '@/hooks/useMoment';
import type { AnalyticsEvent } from '@/lib/analytics/analytics';
import { formatMoment } from '@/lib/calendar/format';
import { runtime } from '@/lib/runtime/app-runtime';

const CODE = { fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace' };

/** Only line breaks are added, so it is still the same JSON. */
function inLines(json: string): string {
  return json.replace(/\{"(key|timeUnixNano)"|"(scopeLogs|eventName|body|value)":/g, '\n$&');
}

interface EventRowProps {
  event: AnalyticsEvent;
  isWaiting: boolean;
}

export function EventRow({ event, isWaiting }: EventRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const time = formatMoment(event.at, useMoment());
  const props = Object.entries(event.props).map(([key, value]) => `${key}: ${value}`);

  return (
    <View>
      <Row
        title={event.name}
        subtitle={[time, ...props].join(' · ')}
        trailing={isWaiting ? <Badge label="Waiting" /> : undefined}
        chevron={!isOpen}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        testID="event"
      />
      {isOpen && (
        <View className="mx-4 mb-4 rounded-control bg-control p-3">
          <Text variant="caption" selectable style={CODE} testID="event-text">
            {inLines(runtime.privacy.wireTextOf(event))}
          </Text>
        </View>
      )}
    </View>
  );
}
