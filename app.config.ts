import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = process.env.APP_ID ?? 'com.example.creatorrevenue';

/** A mistake here would only show on users' phones, so it stops the build. */
function httpsAddress(name: string, { orLoopback = false } = {}): string | undefined {
  const address = process.env[name]?.trim();
  if (!address) return undefined;
  const origin = URL.canParse(address) ? new URL(address).origin : '';
  const isLoopback = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/.test(origin);
  if (origin.startsWith('https://') || (orLoopback && isLoopback)) return address;
  throw new Error(`${name} must be an https:// address.`);
}

const config: ExpoConfig = {
  name: 'Creator Revenue',
  slug: 'creator-revenue',
  version,
  scheme: ['creator-revenue', APP_ID],
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID?.trim() || undefined,
    buildNumber: '1',
    supportsTablet: true,
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: '#0b0c0e',
    },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-router',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportsRTL: false }],
    'expo-background-task',
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 112,
        backgroundColor: '#f6f7f9',
        dark: { backgroundColor: '#000000' },
      },
    ],
    ['expo-build-properties', { ios: { enableSceneSupport: true, networkInspector: false } }],
    './plugins/with-no-url-cache',
    './plugins/with-storage-size',
    './plugins/with-android-widgets',
    './plugins/with-privacy',
    './plugins/with-apple-targets',
  ],
  extra: {
    rateAddress: httpsAddress('RATE_ADDRESS'),
    analyticsAddress: httpsAddress('ANALYTICS_ADDRESS', { orLoopback: true }),
    premiumProductId: process.env.PREMIUM_PRODUCT_ID?.trim() || 'premium',
    googleClientIds: {
      ios: process.env.GOOGLE_IOS_CLIENT_ID?.trim(),
      android: process.env.GOOGLE_ANDROID_CLIENT_ID?.trim(),
    },
  },
};

export default config;
