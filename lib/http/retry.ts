import { formatMoment } from '@/lib/calendar/format';
import { type Instant, MINUTE, SECOND } from '@/lib/calendar/instant';
import type { Clock } from '@/lib/clock/clock';
import { Fault } from '@/lib/faults/fault';

const WAITS = [2 * SECOND, 4 * SECOND, 8 * SECOND];
const LONGEST_WAIT = MINUTE;

function comeBackLater(fault: Fault, retryAt: Instant, clock: Clock): Fault {
  const here = { now: clock.now(), timeZone: clock.timeZone(), locale: 'en-GB' };
  const when = formatMoment(Math.ceil(retryAt / MINUTE) * MINUTE, here);
  return new Fault(fault.kind, `${fault.message} Try again after ${when}.`, retryAt);
}

/** Tries once, then up to three more times while the answer is a rate limit or an outage. */
export async function withRetries<T>(
  attempt: () => Promise<T>,
  clock: Clock,
  signal: AbortSignal
): Promise<T> {
  for (let retries = 0; ; retries += 1) {
    try {
      return await attempt();
    } catch (error) {
      const canPass =
        error instanceof Fault && (error.kind === 'rateLimited' || error.kind === 'unavailable');
      if (!canPass || signal.aborted) throw error;
      const asked = error.retryAt === null ? 0 : error.retryAt - clock.now();
      if (asked > LONGEST_WAIT) throw comeBackLater(error, clock.now() + asked, clock);
      const wait = WAITS[retries];
      if (wait === undefined) throw new Fault(error.kind, `${error.message} Try again later.`);
      await clock.sleep(Math.max(wait, asked), signal);
    }
  }
}
