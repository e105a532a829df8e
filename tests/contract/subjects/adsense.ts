import { fakeAdSense } from '../../fakes/adsense';
import { ADSENSE_SCOPE } from '../../fakes/google-token';
import { googleSubject } from './google';

export const adSenseSubject = googleSubject(
  'adsPlatform',
  { scope: ADSENSE_SCOPE, dayZone: 'America/Los_Angeles' },
  fakeAdSense
);
