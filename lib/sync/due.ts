import { type Instant, MINUTE } from '@/lib/calendar/instant';
import { dayAt } from '@/lib/calendar/zone';
import type { Connection } from '@/lib/connections/connection';
import { LONGEST_PAUSE } from '@/lib/http/faults';

const FRESH_FOR = 15 * MINUTE;

/** Whether a connection should sync unasked: on launch, on return and in the background. */
export function isDue(connection: Connection, now: Instant, timeZone: string): boolean {
  const { lastSyncAt, lastError } = connection;
  const age = now - lastSyncAt;
  // A negative age means that the clock was turned back, so no saved time can be trusted.
  if (age < 0) return true;
  // A longer pause than any that is granted was set by a clock that ran ahead.
  const pause = (lastError?.retryAt ?? now) - now;
  if (pause > 0 && pause <= LONGEST_PAUSE) return false;
  return age > FRESH_FOR || dayAt(lastSyncAt, timeZone) !== dayAt(now, timeZone);
}
