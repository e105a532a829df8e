import { parseISO } from 'date-fns/parseISO';

import type { Instant } from '@/lib/calendar/instant';
import { isTimeZone } from '@/lib/calendar/zone';
import { offsetAt } from '@/lib/calendar/zone-offset';

import { UsageError } from './usage-error';

/** The parser alone would take `20` for the year 2000, and an offset that it cannot read for UTC. */
const ISO_8601 =
  /^(\d{4}-?(?:\d\d-?\d\d|W\d\d-?\d|\d{3}))(?:[T ]([\d:.,]+)(Z|[+-](?:[01]\d|2[0-3])(?::?[0-5]\d)?)?)?$/;

/** Node takes a `TZ` that it does not know for UTC, so the name is checked here. */
export function readTimeZone(): string {
  const named = (process.env.TZ ?? '').trim().replace(/^:/, '');
  if (named === '' || named.startsWith('/')) {
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    return timeZone && isTimeZone(timeZone) ? timeZone : 'UTC';
  }
  if (!isTimeZone(named)) throw new UsageError('TZ: give a zone like Asia/Seoul.');
  return new Intl.DateTimeFormat('en', { timeZone: named }).resolvedOptions().timeZone;
}

/** A time with no offset is one on the clocks of `timeZone`. */
export function readNow(text: string, timeZone: string): Instant {
  const [, date, time = '00', offset] = ISO_8601.exec(text.trim().toUpperCase()) ?? [];
  const read = parseISO(`${date}T${time}${offset ?? 'Z'}`).getTime();
  if (Number.isNaN(read)) throw new UsageError('--now: give an instant like 2027-01-06T09:00:00Z.');
  return offset ? read : read - offsetAt(read - offsetAt(read, timeZone), timeZone);
}
