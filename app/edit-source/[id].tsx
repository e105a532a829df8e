import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditSourceSheet } from '@/components/sources/EditSourceSheet';

export default function EditSourceRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditSourceSheet id={id} />;
}
