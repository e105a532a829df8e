import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AddSourceSheet } from '@/components/sources/AddSourceSheet';

export default function AddSourceRoute(): ReactElement {
  const { type } = useLocalSearchParams<{ type?: string }>();
  return <AddSourceSheet initialType={type} />;
}
