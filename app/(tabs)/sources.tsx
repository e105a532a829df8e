import type { ReactElement } from 'react';

import { SourceList } from '@/components/sources/SourceList';

export default function SourcesRoute(): ReactElement {
  return <SourceList />;
}
