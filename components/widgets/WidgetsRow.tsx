import { useRouter } from 'expo-router';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';

import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Row';

export function WidgetsRow(): ReactElement {
  const router = useRouter();
  return (
    <Row
      leading={<IconDisc glyph={LayoutGrid} />}
      title="Widgets"
      chevron
      onPress={() => router.navigate('/widgets')}
      testID="open-widgets"
    />
  );
}
