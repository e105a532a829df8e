import { createHash, randomBytes } from 'node:crypto';

import type { GoogleClient } from '@/lib/oauth/google-client';

import { type FakeApi, type FakeReply, type FakeRequest, json } from './fake-provider';

export const CLIENT_ID = '1234-test.apps.googleusercontent.com';
export const REDIRECT_URI = 'com.example.creatorrevenue:/oauthredirect';
export const ADMOB_SCOPE = 'https://www.googleapis.com/auth/admob.report';
export const ADSENSE_SCOPE = 'https://www.googleapis.com/auth/adsense.readonly';

/** The phone's side of a sign-in, with `onOpen` in place of its browser. */
export function fakeGoogleClient(onOpen: (url: string) => unknown): GoogleClient {
  return {
    id: CLIENT_ID,
    signIn: {
      redirectUri: REDIRECT_URI,
      openBrowser: async (url) => void onOpen(url),
      randomBytes: async (count) => randomBytes(count),
      sha256Base64: async (text) => createHash('sha256').update(text).digest('base64'),
    },
  };
}

export interface FakeGrant {
  /** Names the Google account. An ad account lists the users who can read it. */
  user: string;
  scopes: string[];
}

interface Consent extends Partial<FakeGrant> {
  /** Access for a limited time, in seconds. */
  lastsFor?: number;
}

export function googleError(code: number, status: string, message: string, more = {}): FakeReply {
  return json({ error: { code, message, status, ...more } }, code);
}

function oauthError(status: number, error: string, description: string) {
  return json({ error, error_description: description }, status);
}

const newToken = (prefix: string) => prefix + randomBytes(24).toString('base64url');

/** Google's consent page and token endpoint, and the check of a token that its APIs make. */
export function fakeGoogleTokens(
  refreshTokens: Record<string, FakeGrant> = {},
  newAccessToken = () => newToken('ya29.')
) {
  const grants = new Map(Object.entries(refreshTokens));
  const accessTokens = new Map<string, FakeGrant>();
  const codes = new Map<string, { asked: URLSearchParams; grant: FakeGrant; lastsFor?: number }>();

  function issue(grant: FakeGrant, more = {}) {
    const token = newAccessToken();
    accessTokens.set(token, grant);
    const scope = grant.scopes.join(' ');
    return json({ access_token: token, expires_in: 3599, scope, token_type: 'Bearer', ...more });
  }

  function exchange(form: URLSearchParams) {
    const code = form.get('code') ?? '';
    const found = codes.get(code);
    codes.delete(code);
    if (!found) return oauthError(400, 'invalid_grant', 'Bad Request');
    const verifier = form.get('code_verifier') ?? '';
    const challenge = createHash('sha256').update(verifier).digest('base64url');
    if (!/^[\w.~-]{43,128}$/.test(verifier) || challenge !== found.asked.get('code_challenge')) {
      return oauthError(400, 'invalid_grant', 'Invalid code verifier.');
    }
    if (form.get('redirect_uri') !== found.asked.get('redirect_uri')) {
      return oauthError(400, 'redirect_uri_mismatch', 'Bad Request');
    }
    const refreshToken = newToken('1//');
    grants.set(refreshToken, found.grant);
    const more = { refresh_token: refreshToken, refresh_token_expires_in: found.lastsFor };
    return issue(found.grant, more);
  }

  function revoke(user: string | undefined) {
    for (const tokens of [grants, accessTokens]) {
      for (const [token, grant] of tokens) if (grant.user === user) tokens.delete(token);
    }
  }

  const api: FakeApi = ({ method, url, headers, body }) => {
    const form = new URLSearchParams(body);
    if (method !== 'POST' || headers['content-type'] !== 'application/x-www-form-urlencoded') {
      return oauthError(400, 'invalid_request', 'Expected a form.');
    }
    if (url.pathname === '/revoke') {
      revoke(grants.get(form.get('token') ?? '')?.user);
      return json({});
    }
    if (form.get('client_id') !== CLIENT_ID) {
      return oauthError(401, 'invalid_client', 'The OAuth client was not found.');
    }
    if (form.get('grant_type') === 'authorization_code') return exchange(form);
    if (form.get('grant_type') !== 'refresh_token') {
      return oauthError(400, 'unsupported_grant_type', 'Invalid grant_type.');
    }
    const grant = grants.get(form.get('refresh_token') ?? '');
    return grant
      ? issue(grant)
      : oauthError(400, 'invalid_grant', 'Token has been expired or revoked.');
  };

  return {
    api,
    grants,
    accessTokens,
    /** Withdraws all that the user granted, as Google does. */
    revoke,

    /** The user agrees on the page at `pageUrl`. Gives the link that Google sends them back to. */
    consent(pageUrl: string, { user = 'owner', scopes, lastsFor }: Consent = {}) {
      const asked = new URL(pageUrl).searchParams;
      const isValid =
        pageUrl.startsWith('https://accounts.google.com/o/oauth2/v2/auth?') &&
        asked.get('client_id') === CLIENT_ID &&
        asked.get('redirect_uri') === REDIRECT_URI &&
        asked.get('response_type') === 'code' &&
        asked.get('code_challenge_method') === 'S256';
      if (!isValid) throw new Error(`Google would refuse ${pageUrl}`);
      const grant = { user, scopes: scopes ?? asked.get('scope')?.split(' ') ?? [] };
      const code = newToken('4/');
      codes.set(code, { asked, grant, lastsFor });
      return `${REDIRECT_URI}?${new URLSearchParams({ state: asked.get('state') ?? '', code })}`;
    },

    refuse(pageUrl: string, error = 'access_denied') {
      const state = new URL(pageUrl).searchParams.get('state') ?? '';
      return `${REDIRECT_URI}?${new URLSearchParams({ error, state })}`;
    },

    /** Gives a reporting API the user behind each request that has a token with `scope`. */
    guard(scope: string, serve: (request: FakeRequest, user: string) => FakeReply): FakeApi {
      return (request) => {
        if (['/token', '/revoke'].includes(request.url.pathname)) return api(request);
        const grant = accessTokens.get(request.headers.authorization?.replace('Bearer ', '') ?? '');
        if (!grant) {
          return googleError(
            401,
            'UNAUTHENTICATED',
            'Request had invalid authentication credentials.'
          );
        }
        if (grant.scopes.includes(scope)) return serve(request, grant.user);
        return googleError(
          403,
          'PERMISSION_DENIED',
          'Request had insufficient authentication scopes.',
          {
            details: [{ reason: 'ACCESS_TOKEN_SCOPE_INSUFFICIENT' }],
          }
        );
      };
    },
  };
}

export type FakeGoogleTokens = ReturnType<typeof fakeGoogleTokens>;
