import type { Day, DayRange } from './day';
import { DAY, HOUR, type Instant, MINUTE } from './instant';
import { dayAt, dayToNumber } from './zone';
import { offsetAt } from './zone-offset';

const DAY_STYLES = {
  short: { month: 'short', day: 'numeric' },
  weekday: { weekday: 'short', month: 'short', day: 'numeric' },
  full: { year: 'numeric', month: 'short', day: 'numeric' },
} as const;

const formatters = new Map<string, Intl.DateTimeFormat>();

/** The app's words are English, so dates are too, in the order that the locale's region uses. */
function englishOf(locale: string): string {
  return /^en\b/i.test(locale) ? locale : 'en-GB';
}

export function formatDay(
  day: Day,
  locale: string,
  style: keyof typeof DAY_STYLES = 'short'
): string {
  const key = `${locale} ${style}`;
  let formatter = formatters.get(key);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat(englishOf(locale), {
      ...DAY_STYLES[style],
      timeZone: 'UTC',
    });
    formatters.set(key, formatter);
  }
  return formatter.format(dayToNumber(day) * DAY);
}

export function formatDayRange({ first, last }: DayRange, locale: string): string {
  return first === last
    ? formatDay(first, locale)
    : `${formatDay(first, locale)} – ${formatDay(last, locale)}`;
}

/** The time of day as HH:MM. */
export function formatClock(instant: Instant, timeZone: string): string {
  return new Date(instant + offsetAt(instant, timeZone)).toISOString().slice(11, 16);
}

export interface Here {
  readonly now: Instant;
  readonly timeZone: string;
  readonly locale: string;
}

/** `09:30` for today. Any other day is named, so that an old time cannot pass for a recent one. */
export function formatMoment(instant: Instant, { now, timeZone, locale }: Here): string {
  const day = dayAt(instant, timeZone);
  const today = dayAt(now, timeZone);
  const clock = formatClock(instant, timeZone);
  if (day === today) return clock;
  const sameYear = day.slice(0, 4) === today.slice(0, 4) || Math.abs(now - instant) < 90 * DAY;
  return `${formatDay(day, locale, sameYear ? 'short' : 'full')}, ${clock}`;
}

export function formatAge(instant: Instant, here: Here): string {
  const age = here.now - instant;
  if (Math.abs(age) < MINUTE) return 'just now';
  if (age > 0 && age < HOUR) return `${Math.floor(age / MINUTE)} min ago`;
  return formatMoment(instant, here);
}
