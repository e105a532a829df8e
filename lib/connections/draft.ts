import type { CredentialField, Provider } from '@/lib/sources/kit/provider';

import { charactersOf, MAX_LABEL_LENGTH, tidyLabel } from './label';

/** Well above any provider's key, and small enough for every keychain. */
const MAX_KEY_LENGTH = 1_800;

/** What the user typed for a connection. */
export interface Draft {
  readonly secret: string;
  readonly accountRef: string;
  readonly label: string;
  /** When the secret stops working, where the provider says. */
  readonly expiresAt?: number | null;
}

export type DraftField = 'secret' | 'accountRef' | 'label';

/** A problem that belongs beside one field. */
export class DraftProblem extends Error {
  constructor(
    readonly field: DraftField,
    message: string
  ) {
    super(message);
    this.name = 'DraftProblem';
  }
}

/** Drops what copying brings along: spaces, line breaks, invisible marks and quotes. */
function tidyPasted(text: string, field: CredentialField | undefined): string {
  const bare = text
    .normalize('NFKC')
    .replace(/^\s*["'`“”‘’]?(?:Authorization:\s*)?Bearer\s+/i, '')
    .replace(/[\s\p{Cf}]/gu, '')
    .replace(/^["'`“”‘’]+|["'`“”‘’]+$/g, '');
  return field?.tidy?.(bare) ?? bare;
}

export function tidyDraft({ auth }: Provider, draft: Draft): Draft {
  return {
    ...draft,
    secret: tidyPasted(draft.secret, auth.kind === 'apiKey' ? auth.key : undefined),
    accountRef: auth.account ? tidyPasted(draft.accountRef, auth.account) : '',
    label: tidyLabel(draft.label),
  };
}

function secretProblem({ auth }: Provider, secret: string): string | null {
  if (auth.kind === 'oauthRefresh') return secret ? null : 'Sign in with Google first.';
  if (secret === '') return `Enter your ${inSentence(auth.key.label)}.`;
  if (/[^\x21-\x7e]|\*{3}|\.{3}/.test(secret)) {
    return 'This looks shortened or masked, or has a character that no key has. Copy it again in full.';
  }
  if (secret.length > MAX_KEY_LENGTH) return 'This is too long to be a key. Copy only the key.';
  return auth.key.problemWith?.(secret) ?? null;
}

function accountProblem({ auth }: Provider, accountRef: string): string | null {
  if (!auth.account) return null;
  if (accountRef !== '') return auth.account.problemWith?.(accountRef) ?? null;
  return auth.kind === 'apiKey' ? `Enter your ${inSentence(auth.account.label)}.` : null;
}

function labelProblem(label: string): string | null {
  const { length } = charactersOf(label);
  return length > MAX_LABEL_LENGTH
    ? `Use at most ${MAX_LABEL_LENGTH} characters. This has ${length}.`
    : null;
}

/** "Store ID" becomes "store ID"; "API key" stays. */
function inSentence(label: string): string {
  return label.replace(/^[A-Z](?=[a-z])/, (letter) => letter.toLowerCase());
}

/** The rules for a tidied draft, which the form, the workflows and the probe all apply. */
export function problemWith(provider: Provider, field: DraftField, draft: Draft): string | null {
  if (field === 'label') return labelProblem(draft.label);
  return (field === 'secret' ? secretProblem : accountProblem)(provider, draft[field]);
}

export function requireValid(provider: Provider, draft: Draft, fields: DraftField[]): void {
  for (const field of fields) {
    const problem = problemWith(provider, field, draft);
    if (problem) throw new DraftProblem(field, problem);
  }
}
