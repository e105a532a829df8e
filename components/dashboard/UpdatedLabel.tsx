import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useMoment } from '@/hooks/useMoment';
import { useIsOffline, useSyncingCount } from '@/hooks/useSyncState';
import { formatAge, formatMoment } from '@/lib/calendar/format';
import type { Instant } from '@/lib/calendar/instant';
import { plural } from '@/lib/overview/wording';

interface UpdatedLabelProps {
  updatedAt: Instant;
}

export function UpdatedLabel({ updatedAt }: UpdatedLabelProps): ReactElement {
  const moment = useMoment();
  const syncing = useSyncingCount();
  const age = formatAge(updatedAt, moment);

  if (useIsOffline()) {
    return (
      <View className="flex-row items-center gap-1.5">
        <Icon glyph={CloudOff} size={14} tone="warning" />
        <Text variant="caption" tone="warning" className="shrink font-medium" testID="updated">
          {`Offline · updated ${formatMoment(updatedAt, moment)}`}
        </Text>
      </View>
    );
  }
  return (
    <Text variant="caption" tone="muted" testID="updated">
      {syncing > 0 ? `Syncing ${plural(syncing, 'source')} · updated ${age}` : `Updated ${age}`}
    </Text>
  );
}
