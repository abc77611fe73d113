import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { type Fix, hasPosition } from '@lodgepole/core/track/fix';
import { noop } from 'es-toolkit';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { createStore } from 'zustand';

import { usePermission } from '../permissions/usePermission';
import { type Services, useServices } from '../services';

/** Shared, so that a newly opened screen has a position before its own first fix. */
const getUserLocationStore = memoizeWeakly((_services: Services) =>
  createStore<{ fix: Fix | null }>(() => ({ fix: null })),
);

/** Each native watcher delivers every fix, so all subscribers share one. */
const getSharedWatcher = memoizeWeakly((_services: Services) => ({
  subscriberCount: 0,
  stopWatching: noop,
}));

/** Calls `listener` with the latest fix, and then with each new one. Returns the unsubscriber. */
function watchUserLocation(services: Services, listener: (fix: Fix | null) => void): () => void {
  const store = getUserLocationStore(services);
  const watcher = getSharedWatcher(services);
  if (watcher.subscriberCount === 0) {
    watcher.stopWatching = services.location.watchFixes((fix) => {
      if (hasPosition(fix)) store.setState({ fix });
    });
  }
  watcher.subscriberCount += 1;
  listener(store.getState().fix);
  const unsubscribe = store.subscribe(({ fix }) => listener(fix));

  return () => {
    unsubscribe();
    watcher.subscriberCount -= 1;
    if (watcher.subscriberCount === 0) watcher.stopWatching();
  };
}

/**
 * The latest valid fix, or null without one or without permission, which it never requests. Covered
 * screens stay mounted, so it updates only while its screen is focused.
 */
export function useUserLocation(): Fix | null {
  const services = useServices();
  const isGranted = usePermission(services.location.foregroundPermission).state === 'granted';
  const [fix, setFix] = useState(getUserLocationStore(services).getState().fix);

  useFocusEffect(
    useCallback(
      () => (isGranted ? watchUserLocation(services, setFix) : undefined),
      [isGranted, services],
    ),
  );

  return isGranted ? fix : null;
}
