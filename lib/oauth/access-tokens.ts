import { MINUTE } from '@/lib/calendar/instant';

import { type AccessToken, refreshAccess, type TokenEdges } from './token-endpoint';

/** A token about to expire could do so on its way to Google. */
const MARGIN = MINUTE;

/** Access tokens by refresh token. They live in memory only. */
export interface AccessTokens {
  /** The kept token, or a new one where it has expired or is the `refused` one. */
  get(refreshToken: string, signal: AbortSignal, refused?: AccessToken): Promise<AccessToken>;
  keep(refreshToken: string, token: AccessToken): void;
  clear(): void;
}

interface Refresh {
  readonly result: Promise<AccessToken>;
  readonly signal: AbortSignal;
}

export function createAccessTokens(edges: TokenEdges): AccessTokens {
  const kept = new Map<string, AccessToken>();
  const underWay = new Map<string, Refresh>();

  async function refresh(refreshToken: string, signal: AbortSignal): Promise<AccessToken> {
    kept.delete(refreshToken);
    try {
      const token = await refreshAccess(edges, refreshToken, signal);
      if (!signal.aborted) kept.set(refreshToken, token);
      return token;
    } finally {
      underWay.delete(refreshToken);
    }
  }

  async function get(
    refreshToken: string,
    signal: AbortSignal,
    refused?: AccessToken
  ): Promise<AccessToken> {
    const token = kept.get(refreshToken);
    if (token && token !== refused && token.expiresAt - MARGIN > edges.clock.now()) return token;
    const shared = underWay.get(refreshToken);
    if (shared) {
      return shared.result.catch((error: unknown) => {
        // The caller that began it was cancelled, which says nothing about the token.
        if (shared.signal.aborted && !signal.aborted) return get(refreshToken, signal, refused);
        throw error;
      });
    }
    const result = refresh(refreshToken, signal);
    underWay.set(refreshToken, { result, signal });
    return result;
  }

  return {
    get,
    keep: (refreshToken, token) => void kept.set(refreshToken, token),
    clear: () => kept.clear(),
  };
}
