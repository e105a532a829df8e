import { type Day, type DayRange } from './day';
import { DAY, HOUR, type Instant, type Span } from './instant';
import { offsetAt } from './zone-offset';

const dayNames = new Map<number, Day>();

export function dayFromNumber(daysSince1970: number): Day {
  let day = dayNames.get(daysSince1970);
  if (!day) {
    day = new Date(daysSince1970 * DAY).toISOString().slice(0, 10);
    dayNames.set(daysSince1970, day);
  }
  return day;
}

export function dayToNumber(day: Day): number {
  return Date.parse(`${day}T00:00:00Z`) / DAY;
}

export function isTimeZone(name: string): boolean {
  try {
    offsetAt(Date.UTC(2024, 0), name);
    return true;
  } catch {
    return false;
  }
}

export function dayAt(instant: Instant, timeZone: string): Day {
  return dayFromNumber(Math.floor((instant + offsetAt(instant, timeZone)) / DAY));
}

/** Where a clock change skips or repeats midnight, this is still the day's first moment. */
export function dayStart(day: Day, timeZone: string): Instant {
  const midnight = dayToNumber(day) * DAY;
  const candidates = [midnight - DAY, midnight + DAY].map((near) => {
    return midnight - offsetAt(near, timeZone);
  });
  return Math.min(...candidates.filter((instant) => dayAt(instant, timeZone) >= day));
}

export function dayNoon(day: Day, timeZone: string): Instant {
  const noon = dayToNumber(day) * DAY + 12 * HOUR;
  return noon - offsetAt(noon - offsetAt(noon, timeZone), timeZone);
}

export function spanOf({ first, last }: DayRange, timeZone: string): Span {
  return {
    from: dayStart(first, timeZone),
    to: dayStart(dayFromNumber(dayToNumber(last) + 1), timeZone),
  };
}
