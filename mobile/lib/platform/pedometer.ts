import type { Permission } from './permission';

export interface PedometerService {
  permission: Permission;
  /** Null where the phone keeps no step history, as on Android. */
  getStepCount(startMs: number, endMs: number): Promise<number | null>;
  /** Calls `listener` with the steps since its previous call. Returns the unsubscriber. */
  watchSteps(listener: (stepCount: number) => void): () => void;
}
