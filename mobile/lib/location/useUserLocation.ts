import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { type Fix, hasPosition } from '@lodgepole/core/track/fix';
import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';

import { usePermission } from '../permissions/usePermission';
import { type Services, useServices } from '../services';

/** Shared, so that a newly opened screen has a position before its own first fix. */
const getUserLocationStore = memoizeWeakly((_services: Services) =>
  createStore<{ fix: Fix | null }>(() => ({ fix: null })),
);

/** The latest valid fix, or null without one or without permission, which it never requests. */
export function useUserLocation(): Fix | null {
  const services = useServices();
  const store = getUserLocationStore(services);
  const isGranted = usePermission(services.location.foregroundPermission).state === 'granted';

  useEffect(() => {
    if (!isGranted) return undefined;
    return services.location.watchFixes((fix) => {
      if (hasPosition(fix)) store.setState({ fix });
    });
  }, [isGranted, services, store]);

  return useStore(store, ({ fix }) => (isGranted ? fix : null));
}
