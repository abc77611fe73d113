import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import type { UnitSystem } from '@lodgepole/core/units/length';
import type { WatchKind } from '@lodgepole/core/watch/watches';
import { useStore } from 'zustand';

import { type Services, useServices } from '../services';
import { createPersistedStore } from '../state/persistedStore';

export interface Settings {
  units: UnitSystem;
  appearance: 'system' | 'light' | 'dark';
  hasCompletedOnboarding: boolean;
  isCheckInEnabled: boolean;
  checkInIntervalMin: number;
  isHealthSyncEnabled: boolean;
  /** Null until the hiker first uses Send to watch. */
  watchKind: WatchKind | null;
}

const DEFAULT_SETTINGS: Settings = {
  units: 'imperial',
  appearance: 'system',
  hasCompletedOnboarding: false,
  isCheckInEnabled: true,
  checkInIntervalMin: 20,
  isHealthSyncEnabled: true,
  watchKind: null,
};

export const getSettingsStore = memoizeWeakly(({ keyValueStore }: Services) =>
  createPersistedStore(keyValueStore, 'settings', DEFAULT_SETTINGS),
);

export function useSetting<Key extends keyof Settings>(
  key: Key,
): [Settings[Key], (value: Settings[Key]) => void] {
  const store = getSettingsStore(useServices());
  const value = useStore(store, (settings) => settings[key]);
  return [value, (nextValue) => store.setState({ [key]: nextValue })];
}

export function useUnits(): UnitSystem {
  return useSetting('units')[0];
}
