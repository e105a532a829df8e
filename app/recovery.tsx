import type { ReactElement } from 'react';

import { StorageStatus } from '@/components/settings/StorageStatus';

export default function RecoveryRoute(): ReactElement {
  return <StorageStatus />;
}
