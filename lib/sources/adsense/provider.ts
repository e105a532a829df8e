import { TOKEN_HOST } from '@/lib/oauth/google-client';

import { complaintOf } from '../google/errors';
import { publisherIdField } from '../google/publisher-id';
import type { Provider } from '../kit/provider';
import { accounts, HOST, NAME } from './accounts';
import { createAdapter } from './adapter';

export const adSense: Provider = {
  type: 'adsPlatform',
  name: NAME,
  category: 'Online ads platform',
  icon: 'globe',
  tint: 'green',
  hosts: [HOST, TOKEN_HOST],
  counts:
    'Estimated earnings. Google may deduct invalid activity when it makes them final, after the month ends.',
  reportsWholeDays: true,
  auth: {
    kind: 'oauthRefresh',
    scope: 'https://www.googleapis.com/auth/adsense.readonly',
    help: 'Sign in with the Google account that you use for AdSense. The app asks only to view your AdSense data.',
    account: publisherIdField('In AdSense, under Account → Settings → Account information.'),
    accounts,
  },
  readError: (status, body) => complaintOf(NAME, status, body),
  createAdapter,
};
