import type { LatLon } from '@lodgepole/core/geo/coordinates';

import type { Permission } from './permission';

export interface WorkoutLocation extends LatLon {
  timeMs: number;
  altM: number | null;
  accuracyM: number;
}

export interface Workout {
  id: string;
  name: string;
  startedAtMs: number;
  endedAtMs: number;
  distanceM: number;
  steps: number;
  gainM: number;
  /** Times increase strictly, from `startedAtMs` to before `endedAtMs`. */
  route: WorkoutLocation[];
}

export interface HealthService {
  /** As the hiker knows it: `Apple Health` or `Health Connect`. */
  storeName: string;
  /** Granted where workouts may be written. */
  permission: Permission;
  isAvailable(): Promise<boolean>;
  /** Opens the place where the hiker changes `permission`. */
  openSettings(): Promise<void>;
  /**
   * Replaces whatever an earlier call wrote for `workout.id`, even one that failed midway.
   * A data type that the hiker has switched off is left out.
   */
  writeWorkout(workout: Workout): Promise<void>;
}
