import {
  AuthorizationStatus,
  authorizationStatusFor,
  ComparisonPredicateOperator,
  deleteObjects,
  isHealthDataAvailable,
  type LocationForSaving,
  type QuantitySampleForSaving,
  queryWorkoutSamples,
  requestAuthorization,
  saveWorkoutSample,
  WorkoutActivityType,
  WorkoutRouteTypeIdentifier,
  WorkoutTypeIdentifier,
} from '@kingstinct/react-native-healthkit';
import { openURL } from 'expo-linking';

import type { HealthService, Workout, WorkoutLocation } from '../lib/platform/health';
import type { PermissionState } from '../lib/platform/permission';

const DISTANCE_TYPE = 'HKQuantityTypeIdentifierDistanceWalkingRunning';
const STEPS_TYPE = 'HKQuantityTypeIdentifierStepCount';
const FLIGHTS_TYPE = 'HKQuantityTypeIdentifierFlightsClimbed';
const DETAIL_TYPES = [WorkoutRouteTypeIdentifier, DISTANCE_TYPE, STEPS_TYPE, FLIGHTS_TYPE] as const;

/** Apple counts one flight for 10 feet of gain. */
const METERS_PER_FLIGHT = 3.048;

/** Core Location marks an unknown course, speed or altitude accuracy with a negative value. */
const UNKNOWN = -1;
const NO_LIMIT = 0;

const PERMISSION_STATES: Record<AuthorizationStatus, PermissionState> = {
  [AuthorizationStatus.notDetermined]: 'undetermined',
  [AuthorizationStatus.sharingDenied]: 'denied',
  [AuthorizationStatus.sharingAuthorized]: 'granted',
};

async function getPermissionState(): Promise<PermissionState> {
  if (!isHealthDataAvailable()) return 'denied';
  return PERMISSION_STATES[authorizationStatusFor(WorkoutTypeIdentifier)];
}

function canWrite(type: (typeof DETAIL_TYPES)[number]): boolean {
  return authorizationStatusFor(type) === AuthorizationStatus.sharingAuthorized;
}

/**
 * Gain is written as flights climbed. The `HKElevationAscended` metadata key requires an
 * `HKQuantity`, and the library passes only strings, numbers and booleans as metadata.
 */
function toQuantitySamples(workout: Workout): QuantitySampleForSaving[] {
  const startDate = new Date(workout.startedAtMs);
  const endDate = new Date(workout.endedAtMs);
  const flightCount = Math.round(workout.gainM / METERS_PER_FLIGHT);
  const quantities = [
    { quantityType: DISTANCE_TYPE, quantity: workout.distanceM, unit: 'm' },
    { quantityType: STEPS_TYPE, quantity: workout.steps, unit: 'count' },
    { quantityType: FLIGHTS_TYPE, quantity: flightCount, unit: 'count' },
  ] as const;
  return quantities
    .filter(({ quantityType, quantity }) => quantity > 0 && canWrite(quantityType))
    .map((quantity) => ({ ...quantity, startDate, endDate }));
}

function toLocation({ timeMs, lat, lon, altM, accuracyM }: WorkoutLocation): LocationForSaving {
  return {
    date: new Date(timeMs),
    latitude: lat,
    longitude: lon,
    altitude: altM ?? 0,
    horizontalAccuracy: accuracyM,
    verticalAccuracy: altM === null ? UNKNOWN : accuracyM,
    course: UNKNOWN,
    speed: UNKNOWN,
  };
}

/** An app can query what it wrote itself without read permission. */
async function deleteWorkout(workoutId: string): Promise<void> {
  const metadata = {
    withMetadataKey: 'HKExternalUUID',
    operatorType: ComparisonPredicateOperator.equalTo,
    value: workoutId,
  };
  for (const workout of await queryWorkoutSamples({ filter: { metadata }, limit: NO_LIMIT })) {
    for (const type of DETAIL_TYPES.filter(canWrite)) await deleteObjects(type, { workout });
    await deleteObjects(WorkoutTypeIdentifier, { uuid: workout.uuid });
  }
}

export const healthKit: HealthService = {
  storeName: 'Apple Health',
  isAvailable: async () => isHealthDataAvailable(),

  permission: {
    getState: getPermissionState,

    async request() {
      if (!isHealthDataAvailable()) return 'denied';
      await requestAuthorization({ toShare: [WorkoutTypeIdentifier, ...DETAIL_TYPES] });
      return getPermissionState();
    },
  },

  async openSettings() {
    await openURL('x-apple-health://');
  },

  async writeWorkout(workout) {
    await deleteWorkout(workout.id);
    const savedWorkout = await saveWorkoutSample(
      WorkoutActivityType.hiking,
      toQuantitySamples(workout),
      new Date(workout.startedAtMs),
      new Date(workout.endedAtMs),
      { distance: workout.distanceM },
      { HKExternalUUID: workout.id, HKIndoorWorkout: false, elevationGainM: workout.gainM },
    );
    if (workout.route.length > 0 && canWrite(WorkoutRouteTypeIdentifier)) {
      await savedWorkout.saveWorkoutRoute(workout.route.map(toLocation));
    }
  },
};
