import type { NetworkService } from '@lodgepole/mobile/lib/platform/network';
import { createStore, type StoreApi } from 'zustand';

export interface FakeNetwork extends NetworkService {
  store: StoreApi<{ isOnline: boolean }>;
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const store = createStore(() => ({ isOnline: true }));
  return {
    store,
    setOnline: (isOnline) => store.setState({ isOnline }),

    watchConnectivity(listener) {
      listener(store.getState().isOnline);
      return store.subscribe((state) => listener(state.isOnline));
    },
  };
}
