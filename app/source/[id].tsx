import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SourceDetail } from '@/components/sources/detail/SourceDetail';

export default function SourceRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SourceDetail id={id} />;
}
