import type { Provider } from '../kit/provider';
import { createAdapter, HOST } from './adapter';
import { NAME, readError } from './replies';

/** One prefix for each store that RevenueCat's SDKs sell through. */
const PUBLIC_KEY = /^(?:(?:appl|goog|amzn|mac|roku|strp|rcb|pdl)_|test_[A-Za-z]{20,}$)/;
const LONGEST_PROJECT_ID = 255;

function keyProblem(text: string): string | null {
  if (PUBLIC_KEY.test(text)) {
    return 'This is a public SDK key, which cannot read revenue. Create a V2 secret key; it starts with sk_.';
  }
  return /^proj[0-9a-f]{8}$/.test(text)
    ? 'This is the project ID. The secret key starts with sk_.'
    : null;
}

/** The ID's format is not documented, so only what is plainly something else is refused. */
function projectProblem(text: string): string | null {
  if (/\/|revenuecat\.com/i.test(text)) {
    return 'This is a dashboard address. Copy the project ID from the project’s general settings.';
  }
  if (text.startsWith('sk_') || PUBLIC_KEY.test(text)) {
    return 'This is an API key. The project ID is in the project’s general settings.';
  }
  return text.length > LONGEST_PROJECT_ID ? 'This is too long to be a project ID.' : null;
}

export const revenueCat: Provider = {
  type: 'subscriptionAnalytics',
  name: NAME,
  category: 'Subscription analytics',
  icon: 'repeat',
  tint: 'violet',
  hosts: [HOST],
  counts:
    'Its Revenue chart, by UTC day: before tax and store commission, after refunds. That includes any ad income that your app reports to it.',
  reportsWholeDays: true,
  auth: {
    kind: 'apiKey',
    key: {
      label: 'Secret API key',
      placeholder: 'sk_…',
      help: 'In RevenueCat, open Project settings → API keys → New secret API key, and choose V2. It needs only read access to Overview and Charts, under Charts metrics.',
      problemWith: keyProblem,
    },
    account: {
      label: 'Project ID',
      placeholder: 'proj1ab2c3d4',
      help: 'In the same project, under Project settings → General.',
      problemWith: projectProblem,
    },
  },
  readError,
  createAdapter,
};
