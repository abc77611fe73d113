import type { Fix } from '@lodgepole/core/track/fix';

import type { Permission } from './permission';

export type LocationTask = (fixes: Fix[]) => Promise<void>;

export interface LocationStatus {
  /** The phone-wide location switch. */
  isEnabled: boolean;
  /** False when the hiker granted only an approximate location. */
  isPrecise: boolean;
}

export interface LocationService {
  foregroundPermission: Permission;
  backgroundPermission: Permission;
  getStatus(): Promise<LocationStatus>;
  /** Delivers fixes while the app is in the foreground. Returns the unsubscriber. */
  watchFixes(listener: (fix: Fix) => void): () => void;
  /** Must be called at module scope, because the OS can start the app with no screen. */
  registerTask(task: LocationTask): void;
  /** Feeds the registered task, with the screen off too. Android requires the foreground to start. */
  startUpdates(): Promise<void>;
  stopUpdates(): Promise<void>;
}
