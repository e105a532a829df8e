import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = process.env.APP_ID ?? 'com.example.creatorrevenue';

const config: ExpoConfig = {
  name: 'Creator Revenue',
  slug: 'creator-revenue',
  version,
  scheme: ['creator-revenue', APP_ID],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, buildNumber: '1', supportsTablet: true },
  android: { package: APP_ID, versionCode: 1 },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true, default: false } }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-localization',
    ['expo-build-properties', { ios: { enableSceneSupport: true, networkInspector: false } }],
  ],
  extra: {
    googleClientIds: {
      ios: process.env.GOOGLE_IOS_CLIENT_ID?.trim(),
      android: process.env.GOOGLE_ANDROID_CLIENT_ID?.trim(),
    },
  },
};

export default config;
