import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { deviceClock } from '@/lib/clock/device-clock';
import { deviceAuthority } from '@/lib/consent/device-authority';
import { sendWithAxios } from '@/lib/http/axios-transport';
import { deviceConnectivity } from '@/lib/network/device-connectivity';
import { deviceGoogle } from '@/lib/oauth/device-google';
import { BUNDLED_RATES } from '@/lib/rates/bundled-rates';
import { deviceKeychain } from '@/lib/secrets/device-keychain';
import { deviceDisk } from '@/lib/storage/device-disk';

import type { Edges } from './edges';

function configuredAddress(name: string): string | null {
  const address: unknown = Constants.expoConfig?.extra?.[name];
  return typeof address === 'string' ? address : null;
}

export const deviceEdges: Edges = {
  disk: deviceDisk,
  keychain: deviceKeychain,
  connectivity: deviceConnectivity,
  clock: deviceClock,
  newId: randomUUID,
  bundledRates: BUNDLED_RATES,
  rateAddress: configuredAddress('rateAddress'),
  google: deviceGoogle,
  trackingAuthority: deviceAuthority,
  analyticsAddress: configuredAddress('analyticsAddress'),
  build: { version: Constants.expoConfig?.version ?? '', platform: Platform.OS },
  transport: (request) => sendWithAxios(request, Platform.OS === 'web' ? 'browser' : 'phone'),
};
