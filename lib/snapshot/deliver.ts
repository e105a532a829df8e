import { snapshotLink } from '@/modules/snapshot-link';

import { digestWithoutOrder } from './news';
import type { WidgetSnapshot } from './snapshot';

export function deliver(forWidgets: WidgetSnapshot, forWatch: WidgetSnapshot): Promise<void> {
  return snapshotLink.publish(
    JSON.stringify(forWidgets),
    JSON.stringify(forWatch),
    digestWithoutOrder(forWatch)
  );
}
