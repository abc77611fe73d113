import type { Entitlement } from '@lodgepole/core/api/entitlement';
import type { PaidTier } from '@lodgepole/core/tiers/features';

/** `refused`: the store declined the payment. `unavailable`: this build cannot sell anything. */
export type PurchaseResult =
  { status: 'purchased'; entitlement: Entitlement } | { status: 'refused' | 'unavailable' };

export interface BillingService {
  getEntitlement(): Promise<Entitlement>;
  purchase(tier: PaidTier): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  /** Reports changes made outside the app. Returns the unsubscriber. */
  onChange(listener: (entitlement: Entitlement) => void): () => void;
}
