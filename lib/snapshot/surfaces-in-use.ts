import { snapshotLink } from '@/modules/snapshot-link';

import { hasPlacedWidget } from './placed-widgets';

export interface SurfacesInUse {
  readonly hasWidget: boolean;
  readonly hasWatch: boolean;
}

/** Never rejects: what the system will not tell counts as not in use. */
export async function surfacesInUse(): Promise<SurfacesInUse> {
  const [hasWidget, watch] = await Promise.all([
    hasPlacedWidget().catch(() => false),
    snapshotLink.getStatus().catch(() => null),
  ]);
  return { hasWidget, hasWatch: watch?.support === 'known' && watch.isAppInstalled };
}
