import { type DayRange, shiftDay } from '@/lib/calendar/day';
import type { Instant, Span } from '@/lib/calendar/instant';
import { dayAt } from '@/lib/calendar/zone';

/** For a list with no end date: everything from `since` on. */
export function openSpan(since: Instant): Span {
  return { from: since, to: Infinity };
}

/** The dates to ask a daily report for, in its own zone: the window, and a day more. */
export function reportDays(since: Instant, now: Instant, timeZone: string): DayRange {
  return { first: shiftDay(dayAt(since, timeZone), -1), last: dayAt(now, timeZone) };
}
