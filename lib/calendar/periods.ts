import { type Day, type DayRange, daysEnding, firstOfMonth, shiftDay, singleDay } from './day';
import type { Instant } from './instant';
import { dayAt, dayStart } from './zone';

export type Period = 'today' | 'month' | 'last28';

export const SYNC_DAYS = 35;

export function rangeOf(period: Period, today: Day): DayRange {
  if (period === 'today') return singleDay(today);
  return period === 'month' ? { first: firstOfMonth(today), last: today } : daysEnding(today, 28);
}

/** A sync asks for everything from local midnight 35 days before today. */
export function syncWindowStart(now: Instant, timeZone: string): Instant {
  return dayStart(shiftDay(dayAt(now, timeZone), -SYNC_DAYS), timeZone);
}
