import { insertHike } from '@lodgepole/dev/fakes/insertHike';
import { buildStoredHike } from '@lodgepole/dev/fakes/storedHike';
import { createTestServices } from '@lodgepole/dev/fakes/testServices';
import { noop } from 'es-toolkit';
import { expect, it, vi } from 'vitest';

import { syncHikeToHealth } from '../../health/healthSync';
import { buildWorkout, MAX_WORKOUT_LOCATION_COUNT } from '../../health/workout';
import { getSettingsStore } from '../../settings/settingsStore';
import { getToastStore } from '../../toast/toastStore';
import { deleteHike, saveHike } from '../hikeActions';
import { readHike } from '../readHike';
import { readTrackPoints } from '../readTrack';

vi.spyOn(console, 'warn').mockImplementation(noop);

function setUpFinishedHike() {
  const services = createTestServices();
  const hike = insertHike(services, buildStoredHike({ state: 'finished' }));
  return { services, hike, getWorkouts: () => services.health.store.getState().workouts };
}

it('marks a saved hike as synced', async () => {
  const { services, hike } = setUpFinishedHike();

  await saveHike(services, hike.id, 'Ridge');

  expect(readHike(services, hike.id)).toMatchObject({
    name: 'Ridge',
    state: 'saved',
    healthSynced: true,
  });
});

it('writes a workout with the route, distance, steps and gain', async () => {
  const { services, hike, getWorkouts } = setUpFinishedHike();

  await saveHike(services, hike.id, 'Ridge');

  const { distanceM, steps, gainM } = hike;
  expect(getWorkouts()).toMatchObject([{ name: 'Ridge', distanceM, steps, gainM }]);
  expect(getWorkouts()[0].route.at(-1).lat).toBeCloseTo(44.729, 3);
});

it.each([
  ['permission is denied', (services) => services.health.permission.setState('denied')],
  [
    'the store is unavailable',
    (services) => services.health.store.setState({ isAvailable: false }),
  ],
  ['the write fails', (services) => services.health.store.setState({ isFailing: true })],
  [
    'sync is off',
    (services) => getSettingsStore(services).setState({ isHealthSyncEnabled: false }),
  ],
])('saves on the phone alone when %s', async (_cause, arrange) => {
  const { services, hike } = setUpFinishedHike();
  arrange(services);

  await saveHike(services, hike.id, hike.name);

  expect(readHike(services, hike.id)).toMatchObject({ state: 'saved', healthSynced: false });
});

it('completes a partly written workout on a retry after a restart', async () => {
  const { services, hike, getWorkouts } = setUpFinishedHike();
  services.health.store.setState({ isFailing: true });
  await saveHike(services, hike.id, hike.name);
  services.health.store.setState({ isFailing: false });

  await syncHikeToHealth({ ...createTestServices(services), health: services.health }, hike.id);

  expect(getWorkouts()).toEqual([await buildWorkout(services, hike)]);
});

it('writes once for two retries at the same time', async () => {
  const { services, hike } = setUpFinishedHike();
  const writeWorkout = vi.spyOn(services.health, 'writeWorkout');

  await Promise.all([syncHikeToHealth(services, hike.id), syncHikeToHealth(services, hike.id)]);

  expect(writeWorkout).toHaveBeenCalledOnce();
});

it('reports a save that the database refuses, and writes no workout', async () => {
  const { services, hike, getWorkouts } = setUpFinishedHike();
  services.database.executeScript('PRAGMA query_only = ON');

  await saveHike(services, hike.id, hike.name);

  expect(getToastStore(services).getState().toast.message).toContain('Couldn’t save this hike');
  expect(getWorkouts()).toEqual([]);
});

it('keeps a workout route inside the hike’s start and end', async () => {
  const { services, hike } = setUpFinishedHike();
  const interval = { startedAtMs: hike.startedAtMs + 60_000, endedAtMs: hike.endedAtMs - 60_000 };

  const { route } = await buildWorkout(services, { ...hike, ...interval });

  expect(route[0].timeMs).toBeGreaterThanOrEqual(interval.startedAtMs);
  expect(route.at(-1).timeMs).toBeLessThan(interval.endedAtMs);
});

it('thins the workout route of a 110 km hike along its whole length', async () => {
  const services = createTestServices();
  const path = {
    positions: [
      [-120, 39],
      [-120, 40],
    ],
    elevationProfile: [{ distanceM: 0, elevationM: 2000 }],
  };
  const hike = insertHike(services, buildStoredHike({}, path));

  const { route } = await buildWorkout(services, hike);

  expect(route.length).toBeLessThanOrEqual(MAX_WORKOUT_LOCATION_COUNT);
  expect(route.at(-1).lat).toBeCloseTo(40);
});

it('deletes the track points of the deleted hike only', () => {
  const { services, hike } = setUpFinishedHike();
  const otherHike = insertHike(services);

  deleteHike(services, hike);

  expect(readTrackPoints(services, hike.id)).toEqual([]);
  expect(readTrackPoints(services, otherHike.id)).toHaveLength(201);
});
