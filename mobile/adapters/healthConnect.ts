import {
  DeviceType,
  type ExerciseSessionRecord,
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  type HealthConnectRecord,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import type { HealthService, Workout } from '../lib/platform/health';

const RECORD_TYPES = [
  'ExerciseSession',
  'ExerciseRoute',
  'Distance',
  'Steps',
  'ElevationGained',
] as const;

/** The library rejects a location without an altitude, so this marks one as meaningless. */
const UNKNOWN_ALTITUDE_ACCURACY_M = 10_000;

/** Every other call needs the client. Resolves to false where Health Connect is not installed. */
async function initializeClient(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

async function getWritableTypes(): Promise<string[]> {
  const permissions = await getGrantedPermissions();
  return permissions
    .filter(({ accessType }) => accessType === 'write')
    .map(({ recordType }) => recordType);
}

async function canWriteWorkouts(): Promise<boolean> {
  return (await getWritableTypes()).includes('ExerciseSession');
}

function toLength(value: number): { value: number; unit: 'meters' } {
  return { value, unit: 'meters' };
}

function toExerciseRoute({ route }: Workout): ExerciseSessionRecord['exerciseRoute'] {
  return {
    route: route.map(({ timeMs, lat, lon, altM, accuracyM }) => ({
      time: new Date(timeMs).toISOString(),
      latitude: lat,
      longitude: lon,
      altitude: toLength(altM ?? 0),
      horizontalAccuracy: toLength(accuracyM),
      verticalAccuracy: toLength(altM === null ? UNKNOWN_ALTITUDE_ACCURACY_M : accuracyM),
    })),
  };
}

function toRecords(workout: Workout, writableTypes: string[]): HealthConnectRecord[] {
  const commonFields = {
    startTime: new Date(workout.startedAtMs).toISOString(),
    endTime: new Date(workout.endedAtMs).toISOString(),
    metadata: {
      // Health Connect keeps one record of each type per clientRecordId.
      clientRecordId: workout.id,
      recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
      device: { type: DeviceType.TYPE_PHONE },
    },
  };
  const records: HealthConnectRecord[] = [
    {
      ...commonFields,
      recordType: 'ExerciseSession',
      exerciseType: ExerciseType.HIKING,
      title: workout.name,
      exerciseRoute: writableTypes.includes('ExerciseRoute') ? toExerciseRoute(workout) : undefined,
    },
  ];
  if (workout.distanceM > 0 && writableTypes.includes('Distance')) {
    records.push({
      ...commonFields,
      recordType: 'Distance',
      distance: toLength(workout.distanceM),
    });
  }
  if (workout.steps > 0 && writableTypes.includes('Steps')) {
    records.push({ ...commonFields, recordType: 'Steps', count: workout.steps });
  }
  if (workout.gainM > 0 && writableTypes.includes('ElevationGained')) {
    const elevation = toLength(workout.gainM);
    records.push({ ...commonFields, recordType: 'ElevationGained', elevation });
  }
  return records;
}

export const healthConnect: HealthService = {
  storeName: 'Health Connect',
  isAvailable: initializeClient,
  openSettings: async () => openHealthConnectSettings(),

  permission: {
    // Health Connect does not tell a refused permission from one that was never requested.
    async getState() {
      if (!(await initializeClient())) return 'denied';
      return (await canWriteWorkouts()) ? 'granted' : 'undetermined';
    },

    async request() {
      if (!(await initializeClient())) return 'denied';
      await requestPermission(
        RECORD_TYPES.map((recordType) => ({ accessType: 'write', recordType })),
      );
      return (await canWriteWorkouts()) ? 'granted' : 'denied';
    },
  },

  async writeWorkout(workout) {
    await initializeClient();
    // insertRecords accepts one record type per call.
    for (const record of toRecords(workout, await getWritableTypes())) {
      await insertRecords([record]);
    }
  },
};
