import type { Provider } from '../kit/provider';
import { createAdapter, HOST, NAME } from './adapter';
import { readError } from './replies';

export const freelancer: Provider = {
  type: 'freelanceMarket',
  name: NAME,
  category: 'Freelance marketplace',
  icon: 'briefcase',
  tint: 'cyan',
  hosts: [HOST],
  counts:
    'Milestones released to you, before fees, on the day of release. Money still held in a milestone, contest prizes and withdrawals do not count.',
  reportsWholeDays: false,
  auth: {
    kind: 'apiKey',
    key: {
      label: 'Access token',
      placeholder: 'Paste your token',
      help: 'Open accounts.freelancer.com/settings/develop and choose Generate Token. It lasts 30 days. There are no read-only tokens; this app only reads.',
      tidy: (text) => text.replace(/^Freelancer-OAuth-V1:/i, ''),
    },
  },
  readError,
  createAdapter,
};
