import { DAY, type Instant, SECOND } from '@/lib/calendar/instant';
import { Fault, type FaultKind } from '@/lib/faults/fault';

import type { WireFailure, WireReply } from './transport';

/** What a provider's error body says. */
export interface Complaint {
  /** The provider's own message. */
  readonly words?: string;
  /** Set where its error code overrules the HTTP status, such as a throttle sent as 403. */
  readonly kind?: Extract<
    FaultKind,
    'rejected' | 'signInAgain' | 'rateLimited' | 'unavailable' | 'refused'
  >;
  /** Our advice, shown after the provider's words. */
  readonly advice?: string;
  readonly retryAfterMs?: number;
}

/** A far-off time must not silence a source for good. */
export const LONGEST_PAUSE = DAY;

function kindOfStatus(status: number): NonNullable<Complaint['kind']> {
  if (status === 401 || status === 403) return 'rejected';
  if (status === 429) return 'rateLimited';
  return status >= 500 ? 'unavailable' : 'refused';
}

/** `Retry-After` is seconds or a date. */
export function askedWait(header: string | undefined, now: Instant): number {
  if (!header) return 0;
  const wait = /^\s*[\d.]+\s*$/.test(header) ? Number(header) * SECOND : Date.parse(header) - now;
  return wait || 0;
}

function asSentence(words: string): string {
  return /[.!?…。]$/.test(words) ? words : `${words}.`;
}

export function replyFault(
  name: string,
  { status, headers }: Omit<WireReply, 'body'>,
  complaint: Complaint,
  now: Instant
): Fault {
  const kind = complaint.kind ?? kindOfStatus(status);
  const headline = {
    rejected: 'Credentials rejected.',
    signInAgain: 'Sign in again.',
    rateLimited: `${name} is limiting requests (rate limit).`,
    unavailable: `${name} is unavailable (HTTP ${status}).`,
    refused: `${name} refused the request (HTTP ${status}).`,
  }[kind];
  const message = [headline, complaint.words && asSentence(complaint.words), complaint.advice];
  const wait = Math.max(askedWait(headers['retry-after'], now), complaint.retryAfterMs ?? 0);
  const retryAt = wait > 0 ? now + Math.min(Math.ceil(wait), LONGEST_PAUSE) : null;
  return new Fault(kind, message.filter(Boolean).join(' '), retryAt);
}

export function wireFault(name: string, failure: WireFailure): Fault {
  switch (failure) {
    case 'timeout':
      return new Fault(failure, `${name} took too long to answer. Try again later.`);
    case 'unreachable':
      return new Fault(failure, `Could not reach ${name}. Check your connection and try again.`);
    case 'blockedByBrowser':
      return new Fault(
        failure,
        `This browser could not reach ${name}, which may refuse calls from web pages. Check your connection, or use the phone app or the probe.`
      );
    case 'tooLarge':
      return new Fault(failure, `${name} sent a reply over the 20 MB limit.`);
    case 'redirected':
      return badReply(name, 'it led to another host');
  }
}

export function badReply(name: string, reason: string): Fault {
  return new Fault('badReply', `Could not read the reply from ${name}: ${reason}.`);
}
