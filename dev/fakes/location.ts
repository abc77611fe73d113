import type { Fix } from '@lodgepole/core/track/fix';
import type {
  LocationService,
  LocationStatus,
  LocationTask,
} from '@lodgepole/mobile/lib/platform/location';
import { createStore, type StoreApi } from 'zustand';

import { createFakePermission, type FakePermission } from './permission';

interface LocationState extends LocationStatus {
  areUpdatesStarted: boolean;
  lastFix: Fix | null;
}

export interface FakeLocation extends LocationService {
  foregroundPermission: FakePermission;
  backgroundPermission: FakePermission;
  store: StoreApi<LocationState>;
  setStatus(status: Partial<LocationStatus>): void;
  /**
   * Gives the last fix to the watchers and, while updates are started, the batch to the task.
   * Nothing is delivered while location is off or not granted.
   */
  emitFixes(fixes: Fix[]): Promise<void>;
}

export function createFakeLocation(): FakeLocation {
  const store = createStore<LocationState>(() => ({
    isEnabled: true,
    isPrecise: true,
    areUpdatesStarted: false,
    lastFix: null,
  }));
  const foregroundPermission = createFakePermission();
  const watchers = new Set<(fix: Fix) => void>();
  let registeredTask: LocationTask | null = null;

  function isAvailable(): boolean {
    return store.getState().isEnabled && foregroundPermission.store.getState().state === 'granted';
  }

  return {
    store,
    foregroundPermission,
    backgroundPermission: createFakePermission(),
    getStatus: async () => store.getState(),
    setStatus: (status) => store.setState(status),
    stopUpdates: async () => store.setState({ areUpdatesStarted: false }),

    async startUpdates() {
      if (!isAvailable()) throw new Error('Location is off or foregroundPermission is not granted');
      store.setState({ areUpdatesStarted: true });
    },

    registerTask(task) {
      registeredTask = task;
    },

    watchFixes(listener) {
      const { lastFix } = store.getState();
      if (lastFix && isAvailable()) listener(lastFix);
      watchers.add(listener);
      return () => void watchers.delete(listener);
    },

    async emitFixes(fixes) {
      const lastFix = fixes.at(-1);
      if (!lastFix) return;
      store.setState({ lastFix });
      if (!isAvailable()) return;
      watchers.forEach((watcher) => watcher(lastFix));
      if (store.getState().areUpdatesStarted) await registeredTask?.(fixes);
    },
  };
}
