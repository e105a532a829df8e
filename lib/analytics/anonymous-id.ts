import { type Instant, MINUTE } from '@/lib/calendar/instant';

const IDLE_LIMIT = 30 * MINUTE;

/** Random, in memory only, and new after 30 minutes with no activity. */
export interface AnonymousId {
  /** Looking does not count as activity. */
  peek(now: Instant): string;
  stamp(now: Instant): string;
  renew(): void;
}

export function createAnonymousId(newId: () => string): AnonymousId {
  let current: { readonly id: string; usedAt: Instant } | null = null;

  function at(now: Instant): NonNullable<typeof current> {
    // A clock that was turned back must not stretch an id's life.
    if (!current || Math.abs(now - current.usedAt) >= IDLE_LIMIT) {
      current = { id: newId(), usedAt: now };
    }
    return current;
  }

  return {
    peek: (now) => at(now).id,
    stamp: (now) => Object.assign(at(now), { usedAt: now }).id,
    renew: () => void (current = null),
  };
}
