import { REDIRECT_PATH } from './google-client';

export const CONSENT_PAGE = 'https://accounts.google.com/o/oauth2/v2/auth';

const RETURN_LINK = new RegExp(`^(?:[\\w.+-]+:)?/*${REDIRECT_PATH}/?(?:\\?([^#]*))?(?:#|$)`);

interface Consent {
  readonly clientId: string;
  readonly redirectUri: string;
  readonly scope: string;
  readonly state: string;
  readonly challenge: string;
}

export function consentUrl({ clientId, redirectUri, scope, state, challenge }: Consent): string {
  const query = new URLSearchParams({
    client_id: clientId,
    redirect_uri: redirectUri,
    response_type: 'code',
    scope,
    state,
    code_challenge: challenge,
    code_challenge_method: 'S256',
    access_type: 'offline',
    prompt: 'select_account consent',
  });
  return `${CONSENT_PAGE}?${query}`;
}

/** What Google's return link carries. Any app can send such a link, so all of it is unchecked. */
export interface Answer {
  readonly state?: unknown;
  readonly code?: unknown;
  readonly error?: unknown;
}

/** Null for any other link. */
export function answerIn(link: string): Answer | null {
  const found = RETURN_LINK.exec(link);
  if (!found) return null;
  const query = new URLSearchParams(found[1] ?? '');
  return { state: query.get('state'), code: query.get('code'), error: query.get('error') };
}
