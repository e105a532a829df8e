import { useRouter } from 'expo-router';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';

import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Row';

export function WatchRow(): ReactElement {
  const router = useRouter();
  return (
    <Row
      leading={<IconDisc glyph={Watch} />}
      title="Watch"
      chevron
      onPress={() => router.navigate('/watch')}
      testID="open-watch"
    />
  );
}
