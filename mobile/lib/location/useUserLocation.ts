import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { type Fix, hasPosition } from '@lodgepole/core/track/fix';
import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';

import { usePermission } from '../permissions/usePermission';
import { type Services, useServices } from '../services';

/** Shared, so that a newly opened screen has a position before its own first fix. */
const getUserLocationStore = memoizeWeakly((_services: Services) =>
  createStore<{ fix: Fix | null }>(() => ({ fix: null })),
);

/** Each native watcher delivers every fix, so all mounted hooks share one. */
const getSharedWatcher = memoizeWeakly((_services: Services) => ({
  subscriberCount: 0,
  stopWatching: noop,
}));

/** Returns the unsubscriber. */
function watchUserLocation(services: Services): () => void {
  const store = getUserLocationStore(services);
  const watcher = getSharedWatcher(services);
  if (watcher.subscriberCount === 0) {
    watcher.stopWatching = services.location.watchFixes((fix) => {
      if (hasPosition(fix)) store.setState({ fix });
    });
  }
  watcher.subscriberCount += 1;
  return () => {
    watcher.subscriberCount -= 1;
    if (watcher.subscriberCount === 0) watcher.stopWatching();
  };
}

/** The latest valid fix, or null without one or without permission, which it never requests. */
export function useUserLocation(): Fix | null {
  const services = useServices();
  const store = getUserLocationStore(services);
  const isGranted = usePermission(services.location.foregroundPermission).state === 'granted';

  useEffect(() => (isGranted ? watchUserLocation(services) : undefined), [isGranted, services]);

  return useStore(store, ({ fix }) => (isGranted ? fix : null));
}
