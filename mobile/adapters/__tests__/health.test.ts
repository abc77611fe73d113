import { beforeEach, describe, expect, it, vi } from 'vitest';

import { healthConnect } from '../healthConnect';
import { healthKit } from '../healthKit';

const healthKitModule = vi.hoisted(() => ({
  AuthorizationStatus: { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 },
  ComparisonPredicateOperator: { equalTo: 4 },
  WorkoutActivityType: { hiking: 24 },
  WorkoutRouteTypeIdentifier: 'HKWorkoutRouteTypeIdentifier',
  WorkoutTypeIdentifier: 'HKWorkoutTypeIdentifier',
  authorizationStatusFor: vi.fn(() => 2),
  queryWorkoutSamples: vi.fn(async () => []),
  deleteObjects: vi.fn(),
  saveWorkoutSample: vi.fn(async () => ({ saveWorkoutRoute: vi.fn() })),
}));

const healthConnectModule = vi.hoisted(() => ({
  DeviceType: { TYPE_PHONE: 2 },
  ExerciseType: { HIKING: 37 },
  RecordingMethod: { RECORDING_METHOD_ACTIVELY_RECORDED: 1 },
  SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
  getSdkStatus: async () => 3,
  initialize: async () => true,
  getGrantedPermissions: vi.fn(),
  insertRecords: vi.fn(),
}));

vi.mock('@kingstinct/react-native-healthkit', () => healthKitModule);
vi.mock('react-native-health-connect', () => healthConnectModule);
vi.mock('expo-linking', () => ({}));

const WORKOUT = {
  id: 'hike-id',
  name: 'Ridge',
  startedAtMs: 0,
  endedAtMs: 900_000,
  distanceM: 1000,
  steps: 1400,
  gainM: 100,
  route: [{ timeMs: 0, lat: 39, lon: -120, altM: 2000, accuracyM: 5 }],
};

beforeEach(() => void vi.resetAllMocks());

describe('healthKit', () => {
  it('deletes the workout of an earlier attempt before it writes', async () => {
    const { queryWorkoutSamples, deleteObjects, saveWorkoutSample } = healthKitModule;
    queryWorkoutSamples.mockResolvedValue([{ uuid: 'earlier' }]);

    await healthKit.writeWorkout(WORKOUT);

    expect(deleteObjects).toHaveBeenLastCalledWith('HKWorkoutTypeIdentifier', { uuid: 'earlier' });
    expect(deleteObjects).toHaveBeenCalledBefore(saveWorkoutSample);
  });

  it('writes no sample of a denied type', async () => {
    const { authorizationStatusFor, AuthorizationStatus, saveWorkoutSample } = healthKitModule;
    authorizationStatusFor.mockReturnValue(AuthorizationStatus.sharingDenied);

    await healthKit.writeWorkout(WORKOUT);

    const [, samples] = saveWorkoutSample.mock.lastCall;
    expect(samples).toEqual([]);
  });
});

describe('healthConnect', () => {
  async function writeRecords(grantedTypes: string[]) {
    healthConnectModule.getGrantedPermissions.mockResolvedValue(
      grantedTypes.map((recordType) => ({ accessType: 'write', recordType })),
    );
    await healthConnect.writeWorkout(WORKOUT);
    return healthConnectModule.insertRecords.mock.calls.flat(2);
  }

  it('gives all four records the ID of the workout', async () => {
    const records = await writeRecords(['ExerciseSession', 'Distance', 'Steps', 'ElevationGained']);

    expect(records.map(({ metadata }) => metadata.clientRecordId)).toEqual(
      Array(4).fill('hike-id'),
    );
  });

  it('writes the session alone where nothing else is granted', async () => {
    const records = await writeRecords(['ExerciseSession']);

    expect(records).toMatchObject([{ recordType: 'ExerciseSession', exerciseRoute: undefined }]);
  });
});
