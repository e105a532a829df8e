import type { ReactElement } from 'react';

import { WidgetGallery } from '@/components/widgets/WidgetGallery';

export default function WidgetsRoute(): ReactElement {
  return <WidgetGallery />;
}
