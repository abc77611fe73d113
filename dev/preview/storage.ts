import type { KeyValueStore } from '@lodgepole/mobile/lib/platform/keyValueStore';
import type { StoreApi } from 'zustand';

export function createLocalKeyValueStore(keyPrefix: string): KeyValueStore {
  return {
    getItem: async (key) => localStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
    removeItem: async (key) => localStorage.removeItem(keyPrefix + key),
  };
}

/** Keeps a fake's state across reloads, as a phone keeps its own across app launches. */
export function persistPhoneState<State>(name: string, store: StoreApi<State>): void {
  const key = `phone.${name}`;
  const storedState = localStorage.getItem(key);
  if (storedState !== null) store.setState(JSON.parse(storedState) as State);
  store.subscribe((state) => localStorage.setItem(key, JSON.stringify(state)));
}
