import * as v from 'valibot';

import type { Complaint } from '@/lib/http/faults';

import { decimalField, instantField, shaped } from '../kit/fields';

/** Paging needs each row's key. The rest of a row is read on its own, as `transactionRow`. */
export const listReply = v.array(
  v.looseObject({ transactionKey: v.string(), mId: v.nullish(v.string()) })
);

export type ListedRow = v.InferOutput<typeof listReply>[number];

/** Amounts are in major units, and positive on cancel rows too. */
export const transactionRow = v.object({
  paymentKey: v.string(),
  status: v.string(),
  transactionAt: instantField,
  currency: v.string(),
  amount: decimalField,
});

export type Transaction = v.InferOutput<typeof transactionRow>;

export const paymentReply = v.object({
  approvedAt: v.nullable(v.string()),
  currency: v.nullish(v.string()),
  cancels: v.nullish(v.array(v.unknown()), []),
});

export type Payment = v.InferOutput<typeof paymentReply>;

export const cancelRow = v.object({
  transactionKey: v.nullish(v.string()),
  cancelAmount: decimalField,
  canceledAt: instantField,
  cancelStatus: v.nullish(v.string(), 'DONE'),
});

const errorBody = v.object({ code: v.string(), message: v.nullish(v.string()) });
const errorReply = v.union([
  errorBody,
  v.pipe(
    v.object({ error: errorBody }),
    v.transform(({ error }) => error)
  ),
]);

/** These codes overrule their status: a bad key can come as 400, and a throttle as 403. */
const KINDS = new Map<string, Complaint['kind']>([
  ['INVALID_API_KEY', 'rejected'],
  ['UNAUTHORIZED_KEY', 'rejected'],
  ['FORBIDDEN_CONSECUTIVE_REQUEST', 'rateLimited'],
]);

export function readError(_status: number, body: unknown): Complaint {
  const error = shaped(errorReply, body);
  return error ? { words: error.message ?? error.code, kind: KINDS.get(error.code) } : {};
}
