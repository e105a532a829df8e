import { lazy, type ReactElement, Suspense } from 'react';

const WidgetGallery = lazy(async () => {
  return { default: (await import('@/components/glance-screens')).WidgetGallery };
});

export default function WidgetsRoute(): ReactElement {
  return (
    <Suspense>
      <WidgetGallery />
    </Suspense>
  );
}
