import type { Permission, PermissionState } from '@lodgepole/mobile/lib/platform/permission';
import { createStore, type StoreApi } from 'zustand';

export interface FakePermission extends Permission {
  store: StoreApi<{ state: PermissionState }>;
  setState(state: PermissionState): void;
}

/** A request is granted unless the state has been set to `denied`. */
export function createFakePermission(): FakePermission {
  const store = createStore<{ state: PermissionState }>(() => ({ state: 'undetermined' }));
  return {
    store,
    setState: (state) => store.setState({ state }),
    getState: async () => store.getState().state,

    async request() {
      if (store.getState().state === 'undetermined') store.setState({ state: 'granted' });
      return store.getState().state;
    },
  };
}
