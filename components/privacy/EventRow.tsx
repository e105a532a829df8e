import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { useMoment } from '@/hooks/useMoment';
import type { AnalyticsEvent } from '@/lib/analytics/analytics';
import { formatMoment } from '@/lib/calendar/format';

import { EventDetail } from './EventDetail';

interface EventRowProps {
  event: AnalyticsEvent;
  isWaiting: boolean;
}

export function EventRow({ event, isWaiting }: EventRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const time = formatMoment(event.at, useMoment());
  const props = Object.entries(event.props).map(([key, value]) => `${key}:\u00a0${value}`);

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
      {isOpen && <EventDetail event={event} />}
    </View>
  );
}
