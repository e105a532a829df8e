import type { Provider } from '../kit/provider';
import { createAdapter, HOST, NAME } from './adapter';
import { readError } from './replies';

export const lemonSqueezy: Provider = {
  type: 'storefront',
  name: NAME,
  category: 'Digital product storefront',
  icon: 'store',
  tint: 'amber',
  hosts: [HOST],
  counts:
    'What buyers paid for orders and renewals: including tax, before fees. A refund counts on the day that it happens.',
  reportsWholeDays: false,
  auth: {
    kind: 'apiKey',
    key: {
      label: 'API key',
      placeholder: 'Paste your key',
      help: 'Create one in Lemon Squeezy under Settings → API. It has no read-only keys; this app only reads. A key lasts a year.',
    },
    account: {
      label: 'Store ID',
      placeholder: '12345',
      help: 'The number beside your store under Settings → Stores.',
      tidy: (text) => text.replace(/^(?:store)?(?:id)?:?#?0*(?=\d)/i, ''),
      problemWith: (text) =>
        /^\d{1,15}$/.test(text) ? null : 'A store ID is a number like 12345, not the store’s name.',
    },
  },
  readError,
  createAdapter,
};
