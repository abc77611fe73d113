import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { hasFeature, type PaidFeature } from '@lodgepole/core/tiers/features';
import { router } from 'expo-router';
import { createStore } from 'zustand';

import { goBack } from '../navigation/goBack';
import type { Services } from '../services';
import { getCurrentTier } from './entitlementStore';

interface LockedAction {
  feature: PaidFeature;
  run: () => void;
}

const getLockedActionStore = memoizeWeakly((_services: Services) =>
  createStore<{ action: LockedAction | null }>(() => ({ action: null })),
);

/** Calls `run` at once if the tier includes `feature`, else after a purchase on the Paywall. */
export function openPaidFeature(services: Services, feature: PaidFeature, run: () => void): void {
  if (hasFeature(getCurrentTier(services), feature)) return run();
  getLockedActionStore(services).setState({ action: { feature, run } });
  router.push({ pathname: '/paywall', params: { feature } });
}

/** Closes the Paywall of `feature`, and lands in that feature if it is now unlocked. */
export function closePaywall(services: Services, feature: PaidFeature | null): void {
  const store = getLockedActionStore(services);
  const { action } = store.getState();
  store.setState({ action: null });
  goBack();
  if (action?.feature === feature && hasFeature(getCurrentTier(services), feature)) action.run();
}
