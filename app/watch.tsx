import type { ReactElement } from 'react';

import { WatchSettings } from '@/components/watch/WatchSettings';

export default function WatchRoute(): ReactElement {
  return <WatchSettings />;
}
