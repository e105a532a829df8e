import * as v from 'valibot';

import type { Complaint } from '@/lib/http/faults';

import { decimalField, idField, shaped, unixTimeField } from '../kit/fields';

export const selfReply = v.object({
  result: v.object({ id: idField, username: v.fallback(v.string(), '') }),
});

export interface ListedRow {
  readonly id: string;
  readonly fields: unknown;
}

const identified = v.looseObject({ transaction_id: idField });

const asList = v.pipe(
  v.array(identified),
  v.transform((rows) => rows.map((fields): ListedRow => ({ id: fields.transaction_id, fields })))
);

const byTransactionId = v.pipe(
  v.custom<object>((value) => typeof value === 'object' && !Array.isArray(value)),
  v.transform((rows) => {
    return Object.entries(rows).map(([key, fields]: [string, unknown]): ListedRow => {
      return { id: shaped(identified, fields)?.transaction_id ?? key, fields };
    });
  })
);

/** The official SDK shows an object, some clients a list. Null is none, but absence is a fault. */
export const milestonesReply = v.object({
  result: v.object({ milestones: v.nullable(v.union([asList, byTransactionId])) }),
});

/** `amount` is in major units. */
export const milestoneRow = v.object({
  status: v.string(),
  bidder_id: idField,
  amount: decimalField,
  currency: v.object({ code: v.string() }),
  time_created: v.nullish(unixTimeField),
  time_released: v.nullish(unixTimeField),
});

const errorReply = v.object({ message: v.nullish(v.string()), error_code: v.nullish(v.string()) });

const EXPIRY_ADVICE =
  'Freelancer.com tokens last 30 days, and a new one ends the old. Generate another and enter it here.';

export function readError(status: number, body: unknown): Complaint {
  const error = shaped(errorReply, body);
  const words = error?.message ?? undefined;
  if (error?.error_code?.endsWith('.RATE_LIMITED')) return { words, kind: 'rateLimited' };
  const isBadToken = status === 401 || error?.error_code?.endsWith('.NOT_AUTHENTICATED');
  return isBadToken ? { words, kind: 'rejected', advice: EXPIRY_ADVICE } : { words };
}
