import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date in no zone, as `2027-01-06`. Days sort and compare as text. */
export type Day = string;

/** Both ends are included. */
export interface DayRange {
  readonly first: Day;
  readonly last: Day;
}

function toDay(date: Date): Day {
  return formatISO(date, { representation: 'date' });
}

export function isDay(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && isValid(parseISO(text));
}

export function shiftDay(day: Day, days: number): Day {
  return toDay(addDays(parseISO(day), days));
}

/** The same day of another month, or that month's last day where it is shorter. */
export function shiftMonth(day: Day, months: number): Day {
  return toDay(addMonths(parseISO(day), months));
}

export function firstOfMonth(day: Day): Day {
  return `${day.slice(0, 8)}01`;
}

export function lastOfMonth(day: Day): Day {
  return toDay(lastDayOfMonth(parseISO(day)));
}

export function daysBetween(earlier: Day, later: Day): number {
  return differenceInCalendarDays(parseISO(later), parseISO(earlier));
}

export function daysOf({ first, last }: DayRange): Day[] {
  return eachDayOfInterval({ start: parseISO(first), end: parseISO(last) }).map(toDay);
}

export function singleDay(day: Day): DayRange {
  return { first: day, last: day };
}

export function daysEnding(last: Day, count: number): DayRange {
  return { first: shiftDay(last, 1 - count), last };
}
