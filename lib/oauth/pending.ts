import * as v from 'valibot';

import { MINUTE } from '@/lib/calendar/instant';
import type { Core } from '@/lib/runtime/edges';
import { keychainItems, PENDING_ITEM } from '@/lib/secrets/items';
import { SOURCE_TYPES } from '@/lib/sources/kit/adapter';

/** Time enough to reset a password or find a second device. */
const LIFETIME = 30 * MINUTE;

const pendingSchema = v.object({
  target: v.object({
    type: v.picklist(SOURCE_TYPES),
    label: v.string(),
    editingId: v.optional(v.string()),
  }),
  state: v.string(),
  verifier: v.string(),
  redirectUri: v.string(),
  startedAt: v.number(),
});

/** A sign-in that has left for the browser. It is in the keychain, as the app may be killed. */
export type PendingSignIn = v.InferOutput<typeof pendingSchema>;

/** What a sign-in is for: a new connection, or the one with `editingId`. */
export type SignInTarget = PendingSignIn['target'];

export function hasExpired({ clock }: Core, { startedAt }: PendingSignIn): boolean {
  return Math.abs(clock.now() - startedAt) > LIFETIME;
}

export function savePending(core: Core, pending: PendingSignIn): Promise<void> {
  return core.repository.exclusively(async () => {
    // The same item may still hold a saved connection's only copy of its secret.
    await core.vault.settle(core.repository.current().sources);
    await keychainItems(core.keychain).write(PENDING_ITEM, pending);
  });
}

async function removeIf(
  core: Core,
  isWanted: (pending: PendingSignIn) => boolean
): Promise<PendingSignIn | null> {
  const items = keychainItems(core.keychain);
  const pending = await items.read(PENDING_ITEM, pendingSchema);
  if (!pending || !isWanted(pending)) return null;
  await items.remove(PENDING_ITEM);
  return pending;
}

/** Gives the sign-in with this state, once. Any other state leaves it waiting. */
export function claimPending(core: Core, state: unknown): Promise<PendingSignIn | null> {
  return core.repository.exclusively(() => removeIf(core, (it) => it.state === state));
}

export async function dropPending(core: Core): Promise<void> {
  await core.repository.exclusively(() => removeIf(core, () => true));
}

/** Call it inside `repository.exclusively`. */
export async function dropExpiredSignIn(core: Core): Promise<void> {
  await removeIf(core, (it) => hasExpired(core, it));
}
