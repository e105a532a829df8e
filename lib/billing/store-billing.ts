import type { Clock } from '@/lib/clock/clock';
import type { StoreBillingModule } from '@/modules/store-billing';

import type { BillingService, Entitlement } from './billing-service';

/** Without its native module this is an unreachable store, never a free one. */
export function createStoreBilling(
  module: StoreBillingModule | null,
  productId: string,
  clock: Pick<Clock, 'now'>
): BillingService {
  function store(): StoreBillingModule {
    if (!module) throw new Error('This build has no store billing');
    return module;
  }
  const entitlement = (isActive: boolean): Entitlement => ({ isActive, checkedAt: clock.now() });

  return {
    charges: true,
    getProduct: async () => ({ price: await store().getPrice(productId) }),
    purchase: async () => store().purchase(productId),
    restore: async () => entitlement(await store().restore(productId)),
    getEntitlement: async () => entitlement(await store().isOwned(productId)),
    onChange(listener) {
      const subscription = module?.addListener('onChange', listener);
      return () => subscription?.remove();
    },
  };
}
