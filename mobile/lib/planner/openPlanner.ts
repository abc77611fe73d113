import { router } from 'expo-router';

import { openPaidFeature } from '../billing/featureGate';
import { invalidateRoutes } from '../routes/routeQueries';
import type { Services } from '../services';

/** Opens the draft of a new route, after the Paywall if the tier requires it. */
export function openPlanner(services: Services): void {
  openPaidFeature(services, 'routePlanner', () => router.navigate('/planner'));
}

export function openRouteEditor(services: Services, routeId: string): void {
  // A rename leaves the cached route alone, and the editor must start from the stored name.
  void invalidateRoutes(services);
  openPaidFeature(services, 'routePlanner', () => router.navigate(`/planner/${routeId}`));
}
