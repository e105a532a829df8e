import { findSource } from '@/lib/connections/connection';
import { Fault } from '@/lib/faults/fault';
import type { Core } from '@/lib/runtime/edges';
import { noAccount } from '@/lib/sources/google/accounts';
import type { Account } from '@/lib/sources/kit/adapter';
import { providerOf } from '@/lib/sources/registry';

import { googleAuthOf } from './authorize';
import type { SignInTarget } from './pending';
import { signedInClient } from './signed-in-client';

export interface AccountChoice {
  readonly accounts: readonly Account[];
  /** The edited connection's account, which this sign-in cannot read. */
  readonly replaces: string | null;
}

/** Only a refusal shows that an account is out of reach. An outage must not cost its history. */
function nullIfRefused(error: unknown): null {
  if (error instanceof Fault && ['rejected', 'refused'].includes(error.kind)) return null;
  throw error;
}

/** The account to connect, or the choice to put to the user. */
export async function accountOrChoice(
  core: Core,
  { type, editingId }: SignInTarget,
  refreshToken: string,
  signal: AbortSignal
): Promise<Account | AccountChoice> {
  const provider = providerOf(type);
  const directory = googleAuthOf(provider).accounts;
  const { http } = signedInClient(core, provider, refreshToken, signal);
  const accounts = await directory.list(http);

  const edited = findSource(core.repository.current().sources, editingId ?? '');
  const ref = edited?.connection.account.ref;
  if (ref) {
    const listed = accounts.find((it) => it.ref === ref);
    const same = listed ?? (await directory.get(http, ref).catch(nullIfRefused));
    if (same) return same;
  }
  const [first, second] = accounts;
  if (!first) throw noAccount(provider.name);
  // Another account starts a new history, so that is never done unasked.
  return second || ref ? { accounts, replaces: ref || null } : first;
}
