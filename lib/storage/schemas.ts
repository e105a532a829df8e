import * as v from 'valibot';

import { isTimeZone } from '@/lib/calendar/zone';
import { isCurrency } from '@/lib/money/currencies';

const YEAR_10000 = 253_402_300_800_000;

export const integerSchema = v.pipe(v.number(), v.safeInteger());
export const instantSchema = v.pipe(v.number(), v.minValue(-YEAR_10000), v.maxValue(YEAR_10000));
export const currencySchema = v.pipe(v.string(), v.check(isCurrency));
export const timeZoneSchema = v.pipe(v.string(), v.check(isTimeZone));
