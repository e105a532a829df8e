import { useEffect } from 'react';
import { AppState } from 'react-native';

import { scheduleBackgroundSync } from '@/lib/background/background-sync';
import { checkOnline, ONLINE_KEY } from '@/lib/network/online';
import { runtime } from '@/lib/runtime/app-runtime';
import { mirrorConsent } from '@/stores/consent-store';
import { catchUpWithClock, followClock, updateMoment } from '@/stores/moment-store';
import { mirrorSaved, useSavedStore } from '@/stores/saved-store';

import { useHasPainted } from './useHasPainted';

async function syncIfBackOnline(): Promise<void> {
  const wasOffline = runtime.core.queries.getQueryData(ONLINE_KEY) === false;
  if ((await checkOnline(runtime.core)) && wasOffline) await runtime.syncAll();
}

/** Opens the saved data, and keeps it current on launch, on return and when the network is back. */
export function useAppLifecycle(): void {
  useEffect(() => {
    const appState = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      updateMoment();
      void runtime.wake();
    });
    const stops = [
      mirrorSaved(),
      mirrorConsent(),
      followClock(),
      // A sync can end just after midnight, before the clock is next looked at.
      runtime.core.repository.subscribe(catchUpWithClock),
      runtime.core.connectivity.onChange(() => void syncIfBackOnline()),
      () => appState.remove(),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);

  const hasPainted = useHasPainted(useSavedStore(({ isOpen }) => isOpen));
  useEffect(() => {
    if (!hasPainted) return;
    void runtime.wake();
    // Where the system forbids it, the app still syncs on every launch and return.
    scheduleBackgroundSync().catch(() => undefined);
  }, [hasPainted]);
}
