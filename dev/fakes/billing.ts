import { type Entitlement, entitlementSchema } from '@lodgepole/core/api/entitlement';
import type { Tier } from '@lodgepole/core/tiers/features';
import { type ApiServices, requestApi } from '@lodgepole/mobile/lib/api/apiClient';
import { fetchEntitlement } from '@lodgepole/mobile/lib/billing/fetchEntitlement';
import type { BillingService } from '@lodgepole/mobile/lib/platform/billing';
import { noop } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';

interface BillingState {
  outcome: 'success' | 'refusal' | 'timeout';
}

export interface FakeBilling extends BillingService {
  store: StoreApi<BillingState>;
  /** Changes the tier outside the app, like a renewal or a cancellation. */
  setTier(tier: Tier): Promise<void>;
}

/** An app store that charges nothing. It writes the tier to the dev server, which enforces it. */
export function createFakeBilling(services: ApiServices): FakeBilling {
  const store = createStore<BillingState>(() => ({ outcome: 'success' }));
  const listeners = new Set<(entitlement: Entitlement) => void>();

  function grantTier(tier: Tier): Promise<Entitlement> {
    return requestApi(services, {
      method: 'PUT',
      path: '/dev/entitlement',
      body: { tier },
      responseSchema: entitlementSchema,
    });
  }

  async function simulateTimeout(): Promise<void> {
    if (store.getState().outcome === 'timeout') await new Promise(noop);
  }

  async function getEntitlement(): Promise<Entitlement> {
    await simulateTimeout();
    return fetchEntitlement(services);
  }

  return {
    store,
    getEntitlement,
    restore: getEntitlement,

    async purchase(tier) {
      await simulateTimeout();
      if (store.getState().outcome === 'refusal') return { status: 'refused' };
      return { status: 'purchased', entitlement: await grantTier(tier) };
    },

    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    async setTier(tier) {
      const entitlement = await grantTier(tier);
      listeners.forEach((listener) => listener(entitlement));
    },
  };
}
