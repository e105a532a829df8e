export const MAX_REPLY_BYTES = 20 * 1024 * 1024;

export interface WireRequest {
  readonly method: 'GET' | 'POST';
  readonly url: string;
  readonly headers: Readonly<Record<string, string>>;
  readonly body?: string;
  /** For the whole call, so that a reply that never ends is cut off too. */
  readonly timeoutMs: number;
  readonly signal: AbortSignal;
}

export interface WireReply {
  readonly status: number;
  /** Names are lower case. */
  readonly headers: Readonly<Record<string, string | undefined>>;
  readonly body: string;
}

export type WireFailure =
  'timeout' | 'unreachable' | 'blockedByBrowser' | 'tooLarge' | 'redirected';

/** Sends one request once. It never throws, so no error can carry a request's headers. */
export type Transport = (request: WireRequest) => Promise<WireReply | WireFailure>;
