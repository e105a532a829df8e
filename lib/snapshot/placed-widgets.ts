import { snapshotLink } from '@/modules/snapshot-link';

export async function hasPlacedWidget(): Promise<boolean> {
  return (await snapshotLink.getWidgetFamilies()).length > 0;
}
