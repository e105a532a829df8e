import { DraftProblem } from '@/lib/connections/draft';
import { toFault } from '@/lib/faults/fault';
import type { Runtime } from '@/lib/runtime/create-runtime';

import { type AccountChoice, accountOrChoice } from './account-choice';
import { askForConsent, redeemAnswer } from './authorize';
import type { Answer } from './links';
import { claimPending, dropPending, type PendingSignIn, type SignInTarget } from './pending';
import type { Grant } from './token-endpoint';

/** What screens see of a sign-in. It holds no token. */
export type SignInState =
  | { readonly step: 'idle' | 'waiting' | 'connecting' | 'connected' }
  | { readonly step: 'choosing'; readonly choice: AccountChoice; readonly error: string | null }
  | { readonly step: 'failed'; readonly error: string };

/** One sign-in at a time. A failure shows in the state, and saves nothing. */
export interface SignIn {
  current(): SignInState;
  subscribe(listener: () => void): () => void;
  /** Opens the browser. It ends any sign-in before it. */
  start(target: SignInTarget): Promise<void>;
  /** Takes Google's answer and goes on to connect. Null where no sign-in waits for that answer. */
  receive(answer: Answer): Promise<SignInTarget | null>;
  choose(accountRef: string): Promise<void>;
  /** For a label that was changed after the start. */
  relabel(label: string): void;
  /** Stops what is under way. A link that comes later can still resume the sign-in. */
  leave(): void;
  /** Stops it, and voids its link. */
  cancel(): Promise<void>;
}

interface Attempt {
  target: SignInTarget;
  grant?: Grant;
  readonly control: AbortController;
}

const IDLE: SignInState = { step: 'idle' };

function messageOf(error: unknown): string {
  return (error instanceof DraftProblem ? error : toFault(error)).message;
}

export function createSignIn(runtime: Runtime): SignIn {
  const { core } = runtime;
  const listeners = new Set<() => void>();
  let state = IDLE;
  let latest: Attempt | null = null;

  /** An attempt that was cancelled or replaced has nothing more to say. */
  function show(attempt: Attempt | null, next: SignInState): void {
    if (attempt !== latest) return;
    state = next;
    listeners.forEach((listener) => listener());
  }

  function begin(target: SignInTarget, step: 'waiting' | 'connecting'): Attempt {
    latest?.control.abort();
    const attempt = (latest = { target, control: new AbortController() });
    show(attempt, { step });
    return attempt;
  }

  function leave(): void {
    latest?.control.abort();
    latest = null;
    show(null, IDLE);
  }

  function fail(attempt: Attempt, error: unknown): void {
    show(attempt, { step: 'failed', error: messageOf(error) });
  }

  async function connect(attempt: Attempt, grant: Grant, accountRef: string): Promise<void> {
    const { type, label, editingId } = attempt.target;
    const { signal } = attempt.control;
    const draft = { secret: grant.refreshToken, expiresAt: grant.expiresAt, accountRef, label };
    if (editingId) await runtime.editConnection(editingId, draft, signal);
    else await runtime.addConnection(type, draft, signal);
    show(attempt, { step: 'connected' });
  }

  async function finish(attempt: Attempt, pending: PendingSignIn, answer: Answer): Promise<void> {
    const { signal } = attempt.control;
    const grant = await redeemAnswer(core, pending, answer, signal);
    const found = await accountOrChoice(core, attempt.target, grant.refreshToken, signal);
    if ('ref' in found) return connect(attempt, grant, found.ref);
    attempt.grant = grant;
    show(attempt, { step: 'choosing', choice: found, error: null });
  }

  return {
    current: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async start(target) {
      const attempt = begin(target, 'waiting');
      await askForConsent(core, target, attempt.control.signal).catch((error: unknown) => {
        fail(attempt, error);
      });
    },
    async receive(answer) {
      const waiting = latest;
      await runtime.open();
      const pending = await claimPending(core, answer.state).catch((error: unknown) => {
        // After a cold start there is no attempt to show it, so the caller must.
        if (!waiting) throw error;
        fail(waiting, error);
        return null;
      });
      if (!pending || waiting?.control.signal.aborted) return null;
      const attempt = begin(waiting?.target ?? pending.target, 'connecting');
      finish(attempt, pending, answer).catch((error: unknown) => fail(attempt, error));
      return attempt.target;
    },
    async choose(accountRef) {
      const [attempt, asked] = [latest, state];
      if (!attempt?.grant || asked.step !== 'choosing') return;
      show(attempt, { step: 'connecting' });
      // The sign-in is still good, so another account can be tried without the browser.
      await connect(attempt, attempt.grant, accountRef).catch((error: unknown) => {
        show(attempt, { ...asked, error: messageOf(error) });
      });
    },
    relabel(label) {
      if (latest) latest.target = { ...latest.target, label };
    },
    leave,
    async cancel() {
      leave();
      // An item that cannot be removed now expires by itself.
      await dropPending(core).catch(() => undefined);
    },
  };
}
