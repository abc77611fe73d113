import type { HealthService, Workout } from '@lodgepole/mobile/lib/platform/health';
import { createStore, type StoreApi } from 'zustand';

import { createFakePermission, type FakePermission } from './permission';

interface HealthState {
  isAvailable: boolean;
  /** A failing write stores the workout without its route, and then throws. */
  isFailing: boolean;
  workouts: Workout[];
}

export interface FakeHealth extends HealthService {
  permission: FakePermission;
  store: StoreApi<HealthState>;
}

export function createFakeHealth(): FakeHealth {
  const permission = createFakePermission();
  const store = createStore<HealthState>(() => ({
    isAvailable: true,
    isFailing: false,
    workouts: [],
  }));

  function replaceWorkout(workout: Workout): void {
    const otherWorkouts = store.getState().workouts.filter(({ id }) => id !== workout.id);
    store.setState({ workouts: [...otherWorkouts, workout] });
  }

  return {
    store,
    permission,
    storeName: 'Apple Health',
    isAvailable: async () => store.getState().isAvailable,
    // Simulates a hiker who allows access there.
    openSettings: async () => permission.setState('granted'),

    async writeWorkout(workout) {
      const permissionState = await permission.getState();
      if (permissionState !== 'granted') throw new Error(`health permission is ${permissionState}`);
      replaceWorkout({ ...workout, route: [] });
      if (store.getState().isFailing) throw new Error(`route of workout ${workout.id} was refused`);
      replaceWorkout(workout);
    },
  };
}
