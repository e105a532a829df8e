import { useMutation, useQuery } from '@tanstack/react-query';

import { BILLING_MESSAGES, type BillingMessage } from '@/lib/billing/messages';
import { buyPremium, restorePremium } from '@/lib/billing/premium';
import { billing } from '@/lib/runtime/app-billing';
import { runtime } from '@/lib/runtime/app-runtime';

type Action = 'buy' | 'restore';

interface Purchase {
  start(action: Action): void;
  /** The action under way. */
  readonly busy: Action | null;
  /** How the last one ended. */
  readonly message: BillingMessage | undefined;
}

export function usePurchase(onEnd?: (message: BillingMessage) => void): Purchase {
  const { mutate, isPending, variables, data } = useMutation({
    networkMode: 'always',
    async mutationFn(action: Action) {
      const run = action === 'buy' ? buyPremium : restorePremium;
      const outcome = await run(runtime.core, billing);
      runtime.core.track('purchase.finished', { action, outcome });
      return BILLING_MESSAGES[outcome];
    },
    onSuccess: (message) => onEnd?.(message),
  });
  return { start: mutate, busy: isPending ? variables : null, message: data };
}

interface Offer {
  readonly price: string | undefined;
  readonly isUnreachable: boolean;
  readonly charges: boolean;
}

export function useOffer(): Offer {
  const { data, isError } = useQuery({
    queryKey: ['product'],
    queryFn: () => billing.getProduct(),
  });
  return { price: data?.price, isUnreachable: isError, charges: billing.charges };
}
