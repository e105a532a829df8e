import * as v from 'valibot';

import { parseInstant, SECOND } from '@/lib/calendar/instant';
import { parseDecimal } from '@/lib/money/ratio';

/** A JSON number or decimal string, read exactly. */
export const decimalField = v.pipe(
  v.union([v.number(), v.string()]),
  v.transform(parseDecimal),
  v.nonNullable(v.custom<ReturnType<typeof parseDecimal>>(() => true))
);

/** An ISO 8601 time with its offset. */
export const instantField = v.pipe(
  v.string(),
  v.transform(parseInstant),
  v.nonNullable(v.nullable(v.number()))
);

/** As seconds this is the year 5138, and as milliseconds 1973. */
const FEWEST_MILLISECONDS = 1e11;

/** A Unix time. Providers' references and replies disagree on the unit, so its size decides. */
export const unixTimeField = v.pipe(
  v.number(),
  v.minValue(0),
  v.transform((time) => Math.floor(time < FEWEST_MILLISECONDS ? time * SECOND : time)),
  v.maxValue(FEWEST_MILLISECONDS * SECOND)
);

/** An id, which providers send as text or as a number. */
export const idField = v.pipe(v.union([v.string(), v.number()]), v.transform(String));

/** The value in the schema's shape, or null. For error bodies and other parts that may be absent. */
export function shaped<T>(schema: v.GenericSchema<unknown, T>, value: unknown): T | null {
  const parsed = v.safeParse(schema, value, { abortEarly: true });
  return parsed.success ? parsed.output : null;
}
