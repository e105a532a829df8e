import { DAY, type Instant } from '@/lib/calendar/instant';

import type { Entitlement } from './billing-service';

const GRACE = 7 * DAY;

export interface Premium extends Entitlement {
  /** What the clock read when the store was last asked, whether or not it answered. */
  readonly seenAt: Instant;
  /** How long the clock has run forward since the store last answered. */
  readonly unconfirmedFor: number;
}

export const NO_PREMIUM: Premium = { isActive: false, checkedAt: 0, seenAt: 0, unconfirmedFor: 0 };

export function confirmed({ isActive, checkedAt }: Entitlement): Premium {
  return { isActive, checkedAt, seenAt: checkedAt, unconfirmedFor: 0 };
}

/** With the store unreachable, premium lasts 7 days. Turning the clock back returns none of them. */
export function unconfirmed(premium: Premium, now: Instant): Premium {
  if (!premium.isActive) return premium;
  const unconfirmedFor = premium.unconfirmedFor + Math.max(0, now - premium.seenAt);
  return { ...premium, isActive: unconfirmedFor <= GRACE, seenAt: now, unconfirmedFor };
}
