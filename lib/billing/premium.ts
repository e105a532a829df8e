import { SECOND } from '@/lib/calendar/instant';
import type { Core } from '@/lib/runtime/edges';

import type { BillingService, Entitlement, PurchaseOutcome } from './billing-service';
import { confirmed, type Premium, unconfirmed } from './premium-state';

const PATIENCE = 20 * SECOND;

export type BuyOutcome = PurchaseOutcome | 'unreachable';
export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'unreachable';

function update({ repository }: Core, change: (premium: Premium) => Premium): Promise<void> {
  return repository.exclusively(async (writer) => {
    const before = repository.current().premium;
    const premium = change(before);
    if (premium === before || (!premium.isActive && !before.isActive)) return;
    // A buyer gets what they paid for even with storage full.
    await writer.put('premium', premium).catch(() => writer.show('premium', premium));
  });
}

/** Null where the store fails, or never answers. */
async function askStore({ clock }: Core, billing: BillingService): Promise<Entitlement | null> {
  const waiting = new AbortController();
  const answer = billing.getEntitlement().catch(() => null);
  const silence = clock.sleep(PATIENCE, waiting.signal).then(() => null);
  return Promise.race([answer, silence]).finally(() => waiting.abort());
}

/** For a launch, a return, a background run and a change at the store. */
export async function checkPremium(core: Core, billing: BillingService): Promise<void> {
  const asked = core.repository.current().premium;
  const answer = await askStore(core, billing);
  await update(core, (premium) => {
    if (!answer) return unconfirmed(premium, core.clock.now());
    const wasBoughtMeanwhile = premium.isActive && !asked.isActive;
    return wasBoughtMeanwhile ? premium : confirmed(answer);
  });
}

export async function buyPremium(core: Core, billing: BillingService): Promise<BuyOutcome> {
  const outcome = await billing.purchase().catch(() => 'unreachable' as const);
  if (outcome === 'purchased') {
    await update(core, () => confirmed({ isActive: true, checkedAt: core.clock.now() }));
  }
  return outcome;
}

export async function restorePremium(core: Core, billing: BillingService): Promise<RestoreOutcome> {
  const answer = await billing.restore().catch(() => null);
  if (!answer) return 'unreachable';
  await update(core, () => confirmed(answer));
  return answer.isActive ? 'restored' : 'nothingToRestore';
}
