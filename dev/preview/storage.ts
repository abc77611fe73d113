import type { KeyValueStore } from '@lodgepole/mobile/lib/platform/keyValueStore';
import * as indexedDb from 'idb-keyval';
import type { StoreApi } from 'zustand';

const RESET_FLAG_KEY = 'isResetRequested';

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

/** Reloads first, and erases on startup, so that no pending write can restore anything. */
export function requestStorageReset(): void {
  localStorage.setItem(RESET_FLAG_KEY, 'true');
  location.assign('/');
}

export async function resetStorageIfRequested(): Promise<void> {
  if (localStorage.getItem(RESET_FLAG_KEY) === null) return;
  await indexedDb.clear();
  localStorage.clear();
}
