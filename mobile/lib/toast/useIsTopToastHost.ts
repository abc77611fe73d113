import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { without } from 'es-toolkit';
import { useEffect, useId } from 'react';
import { createStore, useStore } from 'zustand';

import { type Services, useServices } from '../services';

/** In mount order, which is also the stacking order of their windows. */
const getHostStore = memoizeWeakly((_services: Services) =>
  createStore<{ hostIds: string[] }>(() => ({ hostIds: [] })),
);

/** Registers the caller as a toast host. True while no later host is mounted. */
export function useIsTopToastHost(): boolean {
  const store = getHostStore(useServices());
  const hostId = useId();

  useEffect(() => {
    store.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () => store.setState(({ hostIds }) => ({ hostIds: without(hostIds, hostId) }));
  }, [store, hostId]);

  return useStore(store, ({ hostIds }) => hostIds.at(-1) === hostId);
}
