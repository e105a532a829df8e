import type { Instant } from '@/lib/calendar/instant';

export interface Product {
  /** As the store writes it for this user. */
  readonly price: string;
}

export interface Entitlement {
  readonly isActive: boolean;
  readonly checkedAt: Instant;
}

/** `pending` waits for someone else: a parent's approval, or a payment in cash. */
export type PurchaseOutcome = 'purchased' | 'cancelled' | 'pending' | 'failed';

/** Each call rejects when the store cannot be reached. That never means "not owned". */
export interface BillingService {
  getProduct(): Promise<Product>;
  purchase(): Promise<PurchaseOutcome>;
  /** May ask the user to sign in to the store, so it is called only on a tap. */
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Fires when a purchase is approved or refunded outside the app. Returns a way to stop. */
  onChange(listener: () => void): () => void;
  /** False where nothing is really charged. */
  readonly charges: boolean;
}
