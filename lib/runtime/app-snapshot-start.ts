import { AppState } from 'react-native';

import type { Day } from '@/lib/calendar/day';
import { followChanges } from '@/lib/snapshot/follow-changes';
import { snapshotLink } from '@/modules/snapshot-link';

import { runtime } from './app-runtime';
import { publisher } from './app-snapshot';
import { registerWidgets } from './app-snapshot-widgets';

interface Place {
  readonly today: Day;
  readonly timeZone: string;
  readonly locale: string;
}

export type FollowPlace = (listener: (place: Place, before: Place) => void) => () => void;

/** It only listens, so it costs a launch nothing. Returns a way to stop. */
export function startPublishing(followPlace: FollowPlace): () => void {
  registerWidgets();
  const follower = followChanges(runtime.core, publisher);

  async function answerWatch(): Promise<void> {
    // A failed wake still leaves the saved figures to send.
    await runtime.wake().catch(() => undefined);
    await follower.now({ exactAge: true });
  }

  const subscriptions = [
    snapshotLink.addListener('onWatchRequest', () => void answerWatch()),
    AppState.addEventListener('change', (state) => {
      // Timers stop in the background, so nothing may be left waiting.
      if (state === 'background') void follower.now();
      else if (state === 'active') follower.soon();
    }),
  ];
  const stopFollowingPlace = followPlace((place, before) => {
    const names = ['today', 'timeZone', 'locale'] as const;
    if (names.some((name) => place[name] !== before[name])) follower.soon();
  });

  return () => {
    subscriptions.forEach((subscription) => subscription.remove());
    stopFollowingPlace();
    follower.stop();
  };
}
