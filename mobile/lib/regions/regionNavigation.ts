import { router } from 'expo-router';

import { openPaidFeature } from '../billing/featureGate';
import type { Services } from '../services';
import { getExploreStore } from '../trails/exploreStore';
import type { OfflineRegion } from './region';
import { canAddRegion } from './regionActions';

/** Calls `run` at once under the free limit, else after a purchase on the Paywall. */
export function requireRegionSlot(services: Services, run: () => void): void {
  if (canAddRegion(services)) run();
  else openPaidFeature(services, 'unlimitedRegions', run);
}

export function openAddRegion(services: Services): void {
  requireRegionSlot(services, () => router.navigate('/regions/new'));
}

export function showRegionOnMap(services: Services, { id, bbox }: OfflineRegion): void {
  getExploreStore(services).getState().showRegion(id, bbox);
  router.navigate('/');
}
