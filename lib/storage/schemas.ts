import * as v from 'valibot';

import { type Instant, isWithin } from '@/lib/calendar/instant';
import { isTimeZone } from '@/lib/calendar/zone';
import { isCurrency } from '@/lib/money/currencies';

const YEARS = { from: Date.UTC(1900, 0), to: Date.UTC(9999, 0) };

export function isStorable(instant: Instant): boolean {
  return isWithin(instant, YEARS);
}

export const integerSchema = v.pipe(v.number(), v.safeInteger());
export const instantSchema = v.pipe(v.number(), v.check(isStorable));
export const currencySchema = v.pipe(v.string(), v.check(isCurrency));
export const timeZoneSchema = v.pipe(v.string(), v.check(isTimeZone));
