import type { BuyOutcome, RestoreOutcome } from './premium';

export interface BillingMessage {
  readonly text: string;
  readonly tone: 'positive' | 'neutral' | 'negative';
}

export const BILLING_MESSAGES: Readonly<Record<BuyOutcome | RestoreOutcome, BillingMessage>> = {
  purchased: { tone: 'positive', text: 'Premium is unlocked. Thank you.' },
  restored: { tone: 'positive', text: 'Premium is restored.' },
  cancelled: { tone: 'neutral', text: 'The purchase was cancelled. Nothing was charged.' },
  pending: {
    tone: 'neutral',
    text: 'The purchase is pending. Premium unlocks once it is approved.',
  },
  nothingToRestore: { tone: 'neutral', text: 'This store account has no purchase to restore.' },
  failed: {
    tone: 'negative',
    text: 'The purchase failed. Check your payment method and try again.',
  },
  unreachable: { tone: 'negative', text: 'The store cannot be reached. Try again later.' },
};
