import { hasFeature, type PaidFeature, type Tier } from '@lodgepole/core/tiers/features';
import { MS_PER_MINUTE } from '@lodgepole/core/units/time';
import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '../services';
import { getCurrentTier, getEntitlementStore } from './entitlementStore';

export function useTier(): Tier {
  const services = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribe = getEntitlementStore(services).subscribe(onChange);
      // Time alone ends a tier, when the subscription lapses or the cache expires.
      const stopInterval = services.clock.startInterval(onChange, MS_PER_MINUTE);
      return () => {
        unsubscribe();
        stopInterval();
      };
    },
    [services],
  );
  return useSyncExternalStore(subscribe, () => getCurrentTier(services));
}

export function useHasFeature(feature: PaidFeature): boolean {
  return hasFeature(useTier(), feature);
}
