import type { TrackingAuthority } from './authority';

// The signal is fixed for the life of a page. Its absence is no answer, so the app then asks.
const sendsPrivacyControl = Reflect.get(navigator, 'globalPrivacyControl') === true;

export const deviceAuthority: TrackingAuthority | null = sendsPrivacyControl
  ? { origin: 'browser', read: async () => 'denied' }
  : null;
