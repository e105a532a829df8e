import type { Provider } from '../kit/provider';
import { createAdapter, HOST, NAME } from './adapter';
import { readError } from './replies';

export const tossPayments: Provider = {
  type: 'krGateway',
  name: NAME,
  category: 'Korean payment gateway',
  icon: 'card',
  tint: 'blue',
  hosts: [HOST],
  counts:
    'What buyers paid: including VAT, before fees. A refund counts on the day that it happens, and an unpaid virtual account does not count.',
  reportsWholeDays: false,
  auth: {
    kind: 'apiKey',
    key: {
      label: 'Secret key',
      placeholder: 'live_sk_…',
      help: 'At developers.tosspayments.com, open API keys (API 개별 연동 키) and copy your merchant ID’s secret key. Toss has no read-only keys; this app only reads.',
      // Toss's examples show the key with the colon that Basic authentication adds.
      tidy: (text) => text.replace(/:$/, ''),
      problemWith: (text) =>
        /^(?:live|test)_g?ck_/.test(text)
          ? 'This is a client key, which cannot read payments. Copy the secret key beside it; it starts with live_sk_ or test_sk_.'
          : null,
    },
  },
  readError,
  createAdapter,
};
