import type { Instant } from '@/lib/calendar/instant';

export const FAULT_KINDS = [
  'rejected',
  'signInAgain',
  'keyMissing',
  'keychain',
  'rateLimited',
  'unavailable',
  'refused',
  'timeout',
  'offline',
  'unreachable',
  'blockedByBrowser',
  'badReply',
  'tooLarge',
  'storage',
  'unexpected',
] as const;

export type FaultKind = (typeof FAULT_KINDS)[number];

/** A failure in words for the user. It holds no request and no cause, so it holds no credential. */
export class Fault extends Error {
  constructor(
    readonly kind: FaultKind,
    message: string,
    /** When the provider said to come back. */
    readonly retryAt: Instant | null = null
  ) {
    super(message);
    this.name = 'Fault';
  }
}

/** Any other error's message may quote a request, so it is not passed on. */
export function toFault(error: unknown): Fault {
  return error instanceof Fault
    ? error
    : new Fault('unexpected', 'Something went wrong in the app. Nothing was changed. Try again.');
}

export function needsCredentials(kind: FaultKind): boolean {
  return kind === 'rejected' || kind === 'signInAgain' || kind === 'keyMissing';
}
