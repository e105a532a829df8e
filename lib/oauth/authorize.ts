import { requireValid, tidyDraft } from '@/lib/connections/draft';
import { requireFreeSlot } from '@/lib/connections/guards';
import { Fault } from '@/lib/faults/fault';
import { requireOnline } from '@/lib/network/online';
import type { Core } from '@/lib/runtime/edges';
import type { GoogleAuth, Provider } from '@/lib/sources/kit/provider';
import { providerOf } from '@/lib/sources/registry';

import { NOT_SET_UP } from './google-client';
import { type Answer, consentUrl } from './links';
import { hasExpired, type PendingSignIn, savePending, type SignInTarget } from './pending';
import { challengeFor, unguessableText } from './pkce';
import { exchangeCode, type Grant } from './token-endpoint';

export function googleAuthOf({ auth, name }: Provider): GoogleAuth {
  if (auth.kind !== 'oauthRefresh') throw new RangeError(`${name} has no Google sign-in`);
  return auth;
}

/** Opens Google's page, unless it is already plain that the connection could not be saved. */
export async function askForConsent(
  core: Core,
  target: SignInTarget,
  signal: AbortSignal
): Promise<void> {
  const { google } = core;
  if (!google?.signIn) throw new Fault('refused', NOT_SET_UP);
  const provider = providerOf(target.type);
  const draft = tidyDraft(provider, { secret: '', accountRef: '', label: target.label });
  requireValid(provider, draft, ['label']);
  if (!target.editingId) requireFreeSlot(core.repository.current());
  await requireOnline(core);

  const { redirectUri, openBrowser } = google.signIn;
  const state = await unguessableText(google.signIn);
  const verifier = await unguessableText(google.signIn);
  const challenge = await challengeFor(google.signIn, verifier);
  if (signal.aborted) return;
  await savePending(core, { target, state, verifier, redirectUri, startedAt: core.clock.now() });
  if (signal.aborted) return;
  const { scope } = googleAuthOf(provider);
  const url = consentUrl({ clientId: google.id, redirectUri, scope, state, challenge });
  await openBrowser(url).catch(() => {
    throw new Fault('unexpected', 'Could not open a browser. Check that this device has one.');
  });
}

function refusalFor(error: unknown, name: string): Fault {
  if (error === 'access_denied') {
    return new Fault('refused', `Google did not give access to ${name}, so nothing was saved.`);
  }
  const code = typeof error === 'string' && /^[a-z_]{1,40}$/.test(error) ? ` (${error})` : '';
  return new Fault('refused', `Google could not finish the sign-in${code}. Try again.`);
}

/** Trades the answer's code for tokens that can read the provider's reports. */
export async function redeemAnswer(
  core: Core,
  pending: PendingSignIn,
  { code, error }: Answer,
  signal: AbortSignal
): Promise<Grant> {
  const provider = providerOf(pending.target.type);
  if (error || !code || typeof code !== 'string') throw refusalFor(error, provider.name);
  if (hasExpired(core, pending)) {
    throw new Fault('signInAgain', 'That sign-in took too long, and has expired. Sign in again.');
  }
  const grant = await exchangeCode(core, { ...pending, code }, signal);
  if (grant.access.scopes?.includes(googleAuthOf(provider).scope) === false) {
    throw new Fault(
      'signInAgain',
      `Access to ${provider.name} was not allowed. Sign in again, and tick its box on Google’s page.`
    );
  }
  core.accessTokens.keep(grant.refreshToken, grant.access);
  return grant;
}
