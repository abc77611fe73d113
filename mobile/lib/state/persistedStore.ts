import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStore } from '../platform/keyValueStore';

export interface PersistedStore<State> extends StoreApi<State> {
  /** Resolves once the stored state is loaded. A write before then would overwrite it. */
  hydration: Promise<void>;
}

/** A store whose JSON state is saved under `key`. Stored fields replace those of `defaultState`. */
export function createPersistedStore<State extends object>(
  keyValueStore: KeyValueStore,
  key: string,
  defaultState: State,
): PersistedStore<State> {
  const store = createStore<State>()(
    persist(() => defaultState, {
      name: key,
      version: 1,
      storage: createJSONStorage(() => keyValueStore),
      skipHydration: true,
    }),
  );
  return { ...store, hydration: Promise.resolve(store.persist.rehydrate()) };
}
