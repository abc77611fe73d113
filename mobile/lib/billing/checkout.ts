import type { PaidTier } from '@lodgepole/core/tiers/features';
import { MS_PER_SECOND } from '@lodgepole/core/units/time';

import { startTimeout } from '../clock/timeout';
import type { Services } from '../services';
import { cacheEntitlement } from './entitlementStore';

export const CHECKOUT_TIMEOUT_MS = 12 * MS_PER_SECOND;

export type CheckoutFailure =
  'refused' | 'unavailable' | 'timeout' | 'unreachable' | 'nothingToRestore';
export type CheckoutOutcome = 'success' | CheckoutFailure;

/** `checkout` keeps running after the timeout, so a late answer still unlocks its tier. */
function runWithTimeout(
  { clock }: Services,
  checkout: () => Promise<CheckoutOutcome>,
): Promise<CheckoutOutcome> {
  return new Promise((resolve) => {
    const cancelTimeout = startTimeout(clock, CHECKOUT_TIMEOUT_MS, () => resolve('timeout'));
    function endCheckout(outcome: CheckoutOutcome): void {
      cancelTimeout();
      resolve(outcome);
    }
    checkout().then(endCheckout, () => endCheckout('unreachable'));
  });
}

export function purchaseTier(services: Services, tier: PaidTier): Promise<CheckoutOutcome> {
  return runWithTimeout(services, async () => {
    const result = await services.billing.purchase(tier);
    if (result.status !== 'purchased') return result.status;
    await cacheEntitlement(services, result.entitlement);
    return 'success';
  });
}

export function restorePurchase(services: Services): Promise<CheckoutOutcome> {
  return runWithTimeout(services, async () => {
    const entitlement = await services.billing.restore();
    await cacheEntitlement(services, entitlement);
    return entitlement.tier === 'free' ? 'nothingToRestore' : 'success';
  });
}
