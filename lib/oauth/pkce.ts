import type { SignInEdges } from './google-client';

/** Gives 43 characters, the length that RFC 7636 recommends for a verifier. */
const RANDOM_BYTES = 32;

function base64Url(bytes: Uint8Array): string {
  return btoa(String.fromCharCode(...bytes))
    .replace(/\+/g, '-')
    .replace(/\//g, '_')
    .replace(/=+$/, '');
}

/** For a verifier or a state. */
export async function unguessableText(edges: SignInEdges): Promise<string> {
  return base64Url(await edges.randomBytes(RANDOM_BYTES));
}

export async function challengeFor(edges: SignInEdges, verifier: string): Promise<string> {
  return base64Url(await edges.sha256(Uint8Array.from(verifier, (it) => it.charCodeAt(0))));
}
