import type { SurfacesInUse } from './surfaces-in-use';

/** A browser has neither. */
export async function surfacesInUse(): Promise<SurfacesInUse> {
  return { hasWidget: false, hasWatch: false };
}
