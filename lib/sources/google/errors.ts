import * as v from 'valibot';

import type { Complaint } from '@/lib/http/faults';

import { shaped } from '../kit/fields';

const text = v.fallback(v.optional(v.string()), undefined);
const reasons = v.fallback(v.array(v.fallback(v.object({ reason: text }), {})), []);

const errorReply = v.object({
  error: v.object({
    code: v.fallback(v.optional(v.number()), undefined),
    message: text,
    status: text,
    details: reasons,
    errors: reasons,
  }),
});

type GoogleError = v.InferOutput<typeof errorReply>['error'];

const THROTTLES = [
  'dailyLimitExceeded',
  'rateLimitExceeded',
  'userRateLimitExceeded',
  'quotaExceeded',
  'RATE_LIMIT_EXCEEDED',
  'RESOURCE_EXHAUSTED',
];
const MISSING_SCOPE = ['ACCESS_TOKEN_SCOPE_INSUFFICIENT', 'insufficientPermissions'];
const API_DISABLED = ['SERVICE_DISABLED', 'accessNotConfigured'];

/** A streamed report holds its error in an array, perhaps after some rows. */
export function errorIn(body: unknown): GoogleError | undefined {
  return [body].flat().flatMap((part) => shaped(errorReply, part)?.error ?? [])[0];
}

export function complaintOf(name: string, status: number, body: unknown): Complaint {
  const error = errorIn(body);
  const words = error?.message;
  const codes = error ? [...error.details, ...error.errors].map(({ reason }) => reason) : [];
  const is403 = (known: string[]): boolean => {
    return status === 403 && [error?.status, ...codes].some((code) => known.includes(code ?? ''));
  };

  if (is403(THROTTLES)) return { words, kind: 'rateLimited' };
  if (is403(MISSING_SCOPE)) {
    return { words, kind: 'signInAgain', advice: `Allow access to ${name} when Google asks.` };
  }
  if (is403(API_DISABLED)) {
    const advice = `The app’s publisher must enable the ${name} API. Signing in will not help.`;
    return { words, kind: 'refused', advice };
  }
  if (status === 401 || status === 403) {
    return { words, advice: `Use a Google account that can see this ${name} account’s reports.` };
  }
  return { words };
}
