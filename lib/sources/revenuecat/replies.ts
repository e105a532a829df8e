import * as v from 'valibot';

import type { Complaint } from '@/lib/http/faults';
import { isCurrency } from '@/lib/money/currencies';

import { shaped, unixTimeField } from '../kit/fields';

export const NAME = 'RevenueCat';

/** Every call asks for this one, as `unit` in a reply is only a symbol. */
export const CURRENCY = 'USD';

/** One code holds for a whole reply, so an unknown one fails the sync and skips no row. */
const currencyField = v.pipe(v.nullish(v.string(), CURRENCY), v.toUpperCase(), v.check(isCurrency));

export const overviewReply = v.object({
  currency: currencyField,
  metrics: v.array(v.object({ id: v.string(), value: v.optional(v.unknown()) })),
});

export type OverviewReply = v.InferOutput<typeof overviewReply>;

export const countField = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

/** `values` interleaves the measures: each point's `measure` is an index into `measures`. */
export const chartReply = v.object({
  resolution: v.nullish(v.pipe(v.string(), v.notValues(['week', 'month', 'quarter', 'year']))),
  yaxis_currency: currencyField,
  measures: v.array(v.object({ display_name: v.nullish(v.string(), '') })),
  values: v.array(
    v.object({ cohort: unixTimeField, measure: v.number(), value: v.optional(v.unknown()) })
  ),
});

export type Chart = v.InferOutput<typeof chartReply>;

const errorReply = v.object({
  type: v.nullish(v.string()),
  message: v.nullish(v.string()),
  backoff_ms: v.fallback(v.nullish(v.number()), null),
});

const ADVICE: Readonly<Record<number, string>> = {
  401: 'It must be a V2 secret key.',
  403: 'Check the project ID, and that the key can read both Overview and Charts.',
  404: 'Check the project ID.',
};

export function readError(status: number, body: unknown): Complaint {
  const error = shaped(errorReply, body);
  const isLocked = status === 423 || error?.type === 'resource_locked_error';
  const isThrottled = error?.type === 'rate_limit_error';
  return {
    words: error?.message ?? undefined,
    kind: isThrottled ? 'rateLimited' : isLocked ? 'unavailable' : undefined,
    advice: isThrottled ? undefined : ADVICE[status],
    retryAfterMs: error?.backoff_ms ?? undefined,
  };
}
