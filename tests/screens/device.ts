import type { Edges } from '@/lib/runtime/edges';

import type { FakeApi } from '../fakes/fake-provider';

/** The phone that screen tests run on: its network, keychain and settings. */
export const phone = {
  api: (() => ({ status: 404, body: '' })) as FakeApi,
  /** The address of every request that left the app. */
  requests: [] as string[],
  isOnline: true,
  networkListeners: new Set<() => void>(),
  keychain: new Map<string, string>(),
  timeZone: 'UTC',
  /** iOS's answer on tracking, what the user will tap in its prompt, and how often it was asked. */
  trackingStatus: 'undetermined',
  promptAnswer: 'denied',
  prompts: 0,
  /** Replaces the device's own at the next launch: for a build with a collector, or for Android. */
  edges: {} as Partial<Edges>,
  locale: { languageTag: 'en-US', regionCode: 'US', currencyCode: 'USD', decimalSeparator: '.' },
};

const FACTORY_STATE = { ...phone };

export function resetPhone() {
  Object.assign(phone, FACTORY_STATE, { requests: [] });
  phone.keychain.clear();
  phone.networkListeners.clear();
}
