import type { Entitlement } from '@lodgepole/core/api/entitlement';
import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { getActiveTier } from '@lodgepole/core/tiers/activeTier';
import { hasFeature, type PaidFeature, type Tier } from '@lodgepole/core/tiers/features';
import { MS_PER_HOUR } from '@lodgepole/core/units/time';

import { watchReconnect } from '../network/connectivityStore';
import type { Services } from '../services';
import { createPersistedStore } from '../state/persistedStore';

export const getEntitlementStore = memoizeWeakly(({ secureStore }: Services) =>
  createPersistedStore<{ entitlement: Entitlement | null }>(secureStore, 'entitlement', {
    entitlement: null,
  }),
);

/** Reads the cache, so it never waits for the network. */
export function getCurrentTier(services: Services): Tier {
  const { entitlement } = getEntitlementStore(services).getState();
  return getActiveTier(entitlement, services.clock.getNowMs());
}

/** For code outside React, which can run before the cache has loaded. */
export async function isFeatureUnlocked(
  services: Services,
  feature: PaidFeature,
): Promise<boolean> {
  await getEntitlementStore(services).hydration;
  return hasFeature(getCurrentTier(services), feature);
}

export async function cacheEntitlement(
  services: Services,
  { tier, activeUntil }: Omit<Entitlement, 'checkedAt'>,
): Promise<void> {
  const store = getEntitlementStore(services);
  await store.hydration;
  // The phone's own clock measures the cache's age, so it also sets checkedAt.
  const checkedAt = new Date(services.clock.getNowMs()).toISOString();
  store.setState({ entitlement: { tier, activeUntil, checkedAt } });
}

/** Keeps the cached entitlement when billing is unreachable. */
export async function refreshEntitlement(services: Services): Promise<void> {
  const store = getEntitlementStore(services);
  await store.hydration;
  const stateAtRequest = store.getState();
  const entitlement = await services.billing.getEntitlement().catch(() => null);
  // A slow answer must not undo a purchase that completed in the meantime.
  if (entitlement && store.getState() === stateAtRequest)
    await cacheEntitlement(services, entitlement);
}

export function startEntitlementSync(services: Services): void {
  const refresh = (): void => void refreshEntitlement(services);
  services.billing.onChange((entitlement) => void cacheEntitlement(services, entitlement));
  services.system.watchForeground(refresh);
  services.clock.startInterval(refresh, MS_PER_HOUR);
  watchReconnect(services, refresh);
  refresh();
}
