import Constants from 'expo-constants';
import {
  CryptoDigestAlgorithm,
  CryptoEncoding,
  digestStringAsync,
  getRandomBytesAsync,
} from 'expo-crypto';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { type GoogleClient, REDIRECT_PATH } from './google-client';

function configuredClient(): GoogleClient | null {
  const config = Constants.expoConfig;
  const id: unknown = config?.extra?.googleClientIds?.[Platform.OS];
  const appId = Platform.OS === 'ios' ? config?.ios?.bundleIdentifier : config?.android?.package;
  if (typeof id !== 'string' || id === '' || !appId) return null;
  return {
    id,
    signIn: {
      // Google refuses the two slashes that `createURL` would write.
      redirectUri: `${appId}:/${REDIRECT_PATH}`,
      openBrowser: async (url) => void (await openURL(url)),
      randomBytes: getRandomBytesAsync,
      sha256Base64: (text) =>
        digestStringAsync(CryptoDigestAlgorithm.SHA256, text, { encoding: CryptoEncoding.BASE64 }),
    },
  };
}

export const deviceGoogle: GoogleClient | null = configuredClient();
