import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';
import { usePremiumPreview } from '@/components/ui/glance/usePremiumPreview';
import { useGoBack } from '@/hooks/useGoBack';
import { useMoment } from '@/hooks/useMoment';
import { accessoryOf } from '@/lib/snapshot/accessory';
import { watchCopy } from '@/lib/snapshot/build-snapshot';
import { WATCH_MESSAGES } from '@/lib/snapshot/captions';
import { pickFrame } from '@/lib/snapshot/pick-frame';

import { Complications } from './Complications';
import { WatchLink } from './WatchLink';
import { WatchPreview } from './WatchPreview';

export function WatchSettings(): ReactElement {
  const goBack = useGoBack('/settings');
  const { snapshot, tierSwitch, upgrade } = usePremiumPreview('Unlock the watch app');
  const copy = watchCopy(snapshot);
  const shown = pickFrame(copy, useMoment().now);

  return (
    <Screen title="Watch" onBack={goBack} footer={upgrade}>
      {tierSwitch}
      <WatchPreview snapshot={copy} shown={shown} />
      <WatchLink />
      <Complications accessory={accessoryOf(copy, shown, WATCH_MESSAGES[copy.state])} />
    </Screen>
  );
}
