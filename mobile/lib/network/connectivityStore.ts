import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { createStore, useStore } from 'zustand';

import { type Services, useServices } from '../services';

export const getConnectivityStore = memoizeWeakly(({ network }: Services) => {
  const store = createStore(() => ({ isOnline: true }));
  network.watchConnectivity((isOnline) => store.setState({ isOnline }));
  return store;
});

export function useIsOnline(): boolean {
  return useStore(getConnectivityStore(useServices()), (state) => state.isOnline);
}
