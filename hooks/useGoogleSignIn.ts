import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { Platform } from 'react-native';

import { toFault } from '@/lib/faults/fault';
import { NOT_SET_UP } from '@/lib/oauth/google-client';
import { type Answer, answerIn } from '@/lib/oauth/links';
import type { SignInTarget } from '@/lib/oauth/pending';
import { createSignIn, type SignIn, type SignInState } from '@/lib/oauth/sign-in';
import { runtime } from '@/lib/runtime/app-runtime';
import type { Runtime } from '@/lib/runtime/create-runtime';

const NOT_ON_WEB =
  'Google sign-in does not work in a browser: Google would need a server, and this app has none. Use the phone app or the probe.';

const STALE_LINK =
  'That sign-in link was already used, or has expired. If the source is not connected, sign in again.';

const signIns = new WeakMap<Runtime, SignIn>();

/** Made on first use, so that it is no part of the app's start. */
function appSignIn(): SignIn {
  const signIn = signIns.get(runtime) ?? createSignIn(runtime);
  signIns.set(runtime, signIn);
  return signIn;
}

interface GoogleSignIn {
  /** Why a sign-in cannot work here, if it cannot. */
  readonly obstacle: string | null;
  readonly state: SignInState;
  start(): void;
  choose(accountRef: string): void;
  cancel(): void;
}

function findObstacle(): string | null {
  if (runtime.core.google?.signIn) return null;
  return Platform.OS === 'web' ? NOT_ON_WEB : NOT_SET_UP;
}

/** For the one form that offers a sign-in. */
export function useGoogleSignIn(target: SignInTarget, onConnected: () => void): GoogleSignIn {
  const signIn = appSignIn();
  const state = useSyncExternalStore(signIn.subscribe, signIn.current);
  const { type, editingId, label } = target;
  const announce = useEffectEvent(onConnected);

  useEffect(() => signIn.relabel(label), [signIn, label]);
  // Android can destroy the screens while the browser is in front, so this must not cancel.
  useEffect(() => signIn.leave, [signIn, type, editingId]);
  useEffect(() => {
    if (state.step === 'connected') announce();
  }, [state]);

  return {
    obstacle: findObstacle(),
    state,
    start: () => void signIn.start(target),
    choose: (accountRef) => void signIn.choose(accountRef),
    cancel: () => void signIn.cancel(),
  };
}

/** Hands Google's return link to the form that is open for it. False where there is none. */
export function giveLinkToOpenForm(link: string): boolean {
  const answer = answerIn(link);
  if (!answer || appSignIn().current().step === 'idle') return false;
  void appSignIn().receive(answer);
  return true;
}

/** Picks up a sign-in that began before the app was killed. Null until it is found. */
export function useResumedSignIn(
  { state, code, error }: Answer,
  onFailure: (message: string) => void
): SignInTarget | null {
  const [target, setTarget] = useState<SignInTarget | null>(null);
  const report = useEffectEvent(onFailure);

  useEffect(() => {
    appSignIn()
      .receive({ state, code, error })
      .then(
        (found) => (found ? setTarget(found) : report(STALE_LINK)),
        (fault: unknown) => report(toFault(fault).message)
      );
  }, [state, code, error]);

  return target;
}
