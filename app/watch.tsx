import { lazy, type ReactElement, Suspense } from 'react';

const WatchSettings = lazy(async () => {
  return { default: (await import('@/components/glance-screens')).WatchSettings };
});

export default function WatchRoute(): ReactElement {
  return (
    <Suspense>
      <WatchSettings />
    </Suspense>
  );
}
