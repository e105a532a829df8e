import { useEffect } from 'react';
import { AppState } from 'react-native';

import { scheduleBackgroundSync } from '@/lib/background/background-sync';
import { checkOnline, ONLINE_KEY } from '@/lib/network/online';
import { runtime } from '@/lib/runtime/app-runtime';
import { mirrorConsent } from '@/stores/consent-store';
import { followClock, updateMoment } from '@/stores/moment-store';
import { mirrorSaved } from '@/stores/saved-store';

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
      runtime.core.repository.subscribe(updateMoment),
      runtime.core.connectivity.onChange(() => void syncIfBackOnline()),
      () => appState.remove(),
    ];
    void runtime.wake();
    // Where the system forbids it, the app still syncs on every launch and return.
    scheduleBackgroundSync().catch(() => undefined);
    return () => stops.forEach((stop) => stop());
  }, []);
}
