import {
  getTrackingPermissionsAsync,
  requestTrackingPermissionsAsync,
} from 'expo-tracking-transparency';
import { AppState, Platform } from 'react-native';

import type { TrackingAuthority } from './authority';

function untilActive(): Promise<void> {
  return new Promise((resolve) => {
    if (AppState.currentState === 'active') return resolve();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

const appTrackingTransparency: TrackingAuthority = {
  origin: 'system',
  async read() {
    const { status } = await getTrackingPermissionsAsync();
    return status === 'granted' ? 'granted' : status === 'denied' ? 'denied' : 'unknown';
  },
  async prompt() {
    // iOS drops a request from an app that is not active, and shows nothing.
    await untilActive();
    await requestTrackingPermissionsAsync();
  },
};

/** On Android the library says "granted" without asking, so the app asks for itself. */
export const deviceAuthority: TrackingAuthority | null =
  Platform.OS === 'ios' ? appTrackingTransparency : null;
