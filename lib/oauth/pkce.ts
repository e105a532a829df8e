import type { SignInEdges } from './google-client';

/** Gives 43 characters, the length that RFC 7636 recommends for a verifier. */
const RANDOM_BYTES = 32;

function urlSafe(base64: string): string {
  return base64.replace(/\+/g, '-').replace(/\//g, '_').replace(/=+$/, '');
}

/** For a verifier or a state. */
export async function unguessableText(edges: SignInEdges): Promise<string> {
  return urlSafe(btoa(String.fromCharCode(...(await edges.randomBytes(RANDOM_BYTES)))));
}

export async function challengeFor(edges: SignInEdges, verifier: string): Promise<string> {
  return urlSafe(await edges.sha256Base64(verifier));
}
