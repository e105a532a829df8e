import { TOKEN_HOST } from '@/lib/oauth/google-client';

import { complaintOf } from '../google/errors';
import { publisherIdField } from '../google/publisher-id';
import type { Provider } from '../kit/provider';
import { accounts, HOST, NAME } from './accounts';
import { createAdapter } from './adapter';

export const adMob: Provider = {
  type: 'adNetwork',
  name: NAME,
  category: 'In-app ad network',
  icon: 'phone',
  tint: 'rose',
  hosts: [HOST, TOKEN_HOST],
  counts:
    'Estimated earnings, mediation included. Google may adjust them until after the month ends.',
  reportsWholeDays: true,
  auth: {
    kind: 'oauthRefresh',
    scope: 'https://www.googleapis.com/auth/admob.report',
    help: 'Sign in with the Google account that you use for AdMob. The app asks only to read reports. With several AdMob accounts, first open the one that you want in AdMob.',
    account: publisherIdField('In AdMob, under Settings → Account.'),
    accounts,
  },
  readError: (status, body) => complaintOf(NAME, status, body),
  createAdapter,
};
