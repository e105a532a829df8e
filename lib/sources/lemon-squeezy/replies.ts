import * as v from 'valibot';

import type { Complaint } from '@/lib/http/faults';

import { decimalField, idField, instantField, shaped } from '../kit/fields';

export const storeReply = v.object({
  data: v.object({
    attributes: v.object({ name: v.nullish(v.string(), ''), currency: v.nullish(v.string()) }),
  }),
});

export const listReply = v.object({
  data: v.array(v.object({ id: idField, attributes: v.unknown() })),
  links: v.nullish(v.object({ next: v.nullish(v.string()) })),
  meta: v.nullish(v.object({ page: v.nullish(v.object({ lastPage: v.nullish(v.number()) })) })),
});

export type ListedRow = v.InferOutput<typeof listReply>['data'][number];

/** Orders and subscription invoices share these. Amounts are hundredths, and may be fractional. */
export const paymentRow = v.object({
  status: v.string(),
  billing_reason: v.nullish(v.string()),
  currency: v.string(),
  currency_rate: v.nullish(decimalField),
  total: decimalField,
  total_usd: v.nullish(decimalField),
  refunded: v.nullish(v.boolean()),
  refunded_amount: v.nullish(decimalField),
  refunded_amount_usd: v.nullish(decimalField),
  refunded_at: v.nullish(instantField),
  created_at: instantField,
  updated_at: v.nullish(instantField),
  test_mode: v.nullish(v.boolean()),
});

export type Payment = v.InferOutput<typeof paymentRow>;

const errorReply = v.object({
  errors: v.array(v.object({ detail: v.nullish(v.string()), title: v.nullish(v.string()) })),
});

export function readError(status: number, body: unknown): Complaint {
  const first = shaped(errorReply, body)?.errors[0];
  return {
    words: first?.detail ?? first?.title ?? undefined,
    advice: status === 404 ? 'Check the store ID, and that this key can see the store.' : undefined,
  };
}
