import * as v from 'valibot';

import { type Instant, SECOND } from '@/lib/calendar/instant';
import { Fault } from '@/lib/faults/fault';
import { createHttpClient, type Service } from '@/lib/http/client';
import type { Complaint } from '@/lib/http/faults';
import type { Edges } from '@/lib/runtime/edges';
import { shaped } from '@/lib/sources/kit/fields';

import { NOT_SET_UP, TOKEN_HOST } from './google-client';

export type TokenEdges = Pick<Edges, 'transport' | 'clock' | 'google'>;

export interface AccessToken {
  readonly value: string;
  readonly expiresAt: Instant;
  /** Null where Google does not say, which means all that was asked for. */
  readonly scopes: readonly string[] | null;
}

export interface Grant {
  readonly access: AccessToken;
  readonly refreshToken: string;
  /** Set where the user gave access for a limited time. */
  readonly expiresAt: Instant | null;
}

const USUAL_LIFETIME_SECONDS = 3_600;

/** A token goes into a header, where any other character would throw. */
const tokenField = v.pipe(v.string(), v.regex(/^[\x21-\x7e]+$/));

const refreshReply = v.object({
  access_token: tokenField,
  expires_in: v.fallback(v.number(), USUAL_LIFETIME_SECONDS),
  scope: v.nullish(v.string()),
});

const exchangeReply = v.object({
  ...refreshReply.entries,
  refresh_token: tokenField,
  refresh_token_expires_in: v.nullish(v.number()),
});

/** Here `error` is a string, unlike in the reporting APIs. */
const errorReply = v.object({ error: v.string(), error_description: v.nullish(v.string()) });

function readError(status: number, body: unknown): Complaint {
  const { error = '', error_description: description } = shaped(errorReply, body) ?? {};
  const words = description ?? error;
  if (status === 429 || status >= 500) return { words };
  if (error === 'invalid_grant') return { words, kind: 'signInAgain' };
  if (error === 'rate_limit_exceeded') return { words, kind: 'rateLimited' };
  if (error.endsWith('_client')) {
    return { words, advice: 'The Google client ID is wrong, or is not the one that signed in.' };
  }
  return { words };
}

const TOKEN_SERVICE: Service = { name: 'Google', hosts: [TOKEN_HOST], readError };

async function post<T>(
  edges: TokenEdges,
  { fields, secrets }: { fields: Record<string, string>; secrets: string[] },
  schema: v.GenericSchema<unknown, T>,
  signal: AbortSignal
): Promise<T> {
  if (!edges.google) throw new Fault('refused', NOT_SET_UP);
  return createHttpClient(TOKEN_SERVICE, edges, signal).json(
    {
      url: `https://${TOKEN_HOST}/token`,
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      body: new URLSearchParams({ ...fields, client_id: edges.google.id }).toString(),
      secrets: secrets.flatMap((secret) => [secret, encodeURIComponent(secret)]),
    },
    schema
  );
}

function accessTokenOf(reply: v.InferOutput<typeof refreshReply>, now: Instant): AccessToken {
  return {
    value: reply.access_token,
    expiresAt: now + reply.expires_in * SECOND,
    scopes: reply.scope?.split(' ') ?? null,
  };
}

export async function refreshAccess(
  edges: TokenEdges,
  refreshToken: string,
  signal: AbortSignal
): Promise<AccessToken> {
  const fields = { grant_type: 'refresh_token', refresh_token: refreshToken };
  const reply = await post(edges, { fields, secrets: [refreshToken] }, refreshReply, signal);
  return accessTokenOf(reply, edges.clock.now());
}

export async function exchangeCode(
  edges: TokenEdges,
  { code, verifier, redirectUri }: { code: string; verifier: string; redirectUri: string },
  signal: AbortSignal
): Promise<Grant> {
  const fields = {
    grant_type: 'authorization_code',
    code,
    code_verifier: verifier,
    redirect_uri: redirectUri,
  };
  const reply = await post(edges, { fields, secrets: [code, verifier] }, exchangeReply, signal);
  const now = edges.clock.now();
  const lifetime = reply.refresh_token_expires_in;
  return {
    access: accessTokenOf(reply, now),
    refreshToken: reply.refresh_token,
    expiresAt: lifetime ? now + lifetime * SECOND : null,
  };
}
