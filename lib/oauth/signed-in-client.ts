import type * as v from 'valibot';

import { Fault } from '@/lib/faults/fault';
import {
  createHttpClient,
  type HttpClient,
  type HttpRequest,
  type Service,
} from '@/lib/http/client';
import type { Core } from '@/lib/runtime/edges';

import type { AccessToken } from './token-endpoint';

export interface SignedIn {
  readonly http: HttpClient;
  /** The refresh token, and every access token sent so far. */
  secrets(): readonly string[];
}

/** A client that sends the access token, and on a 401 refreshes it and tries once more. */
export function signedInClient(
  core: Core,
  service: Service,
  refreshToken: string,
  signal: AbortSignal
): SignedIn {
  const secrets = new Set([refreshToken]);

  async function json<T>(request: HttpRequest, schema: v.GenericSchema<unknown, T>): Promise<T> {
    // A fault does not tell a 401 from a 403, and a new token cures only the first.
    let lastStatus = 0;
    const readError: Service['readError'] = (status, body) => {
      lastStatus = status;
      return service.readError?.(status, body) ?? {};
    };
    const http = createHttpClient({ ...service, readError }, core, signal);

    function sendWith({ value }: AccessToken): Promise<T> {
      const headers = { ...request.headers, Authorization: `Bearer ${value}` };
      return http.json({ ...request, headers, secrets: [...secrets.add(value)] }, schema);
    }

    const token = await core.accessTokens.get(refreshToken, signal);
    try {
      return await sendWith(token);
    } catch (error) {
      if (!(error instanceof Fault && lastStatus === 401)) throw error;
      return sendWith(await core.accessTokens.get(refreshToken, signal, token));
    }
  }

  return { http: { json }, secrets: () => [...secrets] };
}
