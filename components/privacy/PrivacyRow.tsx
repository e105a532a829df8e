import { useRouter } from 'expo-router';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';

import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Row';

export function PrivacyRow(): ReactElement {
  const router = useRouter();
  return (
    <Row
      leading={<IconDisc glyph={Shield} />}
      title="Privacy"
      chevron
      onPress={() => router.navigate('/privacy')}
      testID="open-privacy"
    />
  );
}
