import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { createStore, useStore } from 'zustand';

import { type Services, useServices } from '../services';

export const getConnectivityStore = memoizeWeakly(({ network }: Services) => {
  const store = createStore(() => ({ isOnline: true }));
  network.watchConnectivity((isOnline) => store.setState({ isOnline }));
  return store;
});

/** Calls `listener` each time the phone goes from offline to online. */
export function watchReconnect(services: Services, listener: () => void): void {
  getConnectivityStore(services).subscribe((current, previous) => {
    if (current.isOnline && !previous.isOnline) listener();
  });
}

export function useIsOnline(): boolean {
  return useStore(getConnectivityStore(useServices()), (state) => state.isOnline);
}
