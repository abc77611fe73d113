import type { Course } from '@lodgepole/core/following/course';
import { toPosition } from '@lodgepole/core/geo/coordinates';
import { createFakeClock } from '@lodgepole/dev/fakes/clock';
import { createSimulatedHiker } from '@lodgepole/dev/fakes/hiker';
import type { FakeServices, HostServices } from '@lodgepole/dev/fakes/services';
import { createTestServices } from '@lodgepole/dev/fakes/testServices';
import { offsetCoordinate } from '@lodgepole/dev/tracks/simulateTrack';

import { registerLocationTask } from '../../lib/location/locationTask';
import { refreshPhoneStatus } from '../../lib/recording/phoneStatus';
import { getRecordingStore } from '../../lib/recording/recordingStore';
import { startHike } from '../../lib/recording/startHike';
import { startApp } from '../../lib/startup/startApp';

/** 5 km due north at a 10% grade. */
export const RIDGE_COURSE: Course = {
  name: 'Ridge Trail',
  trailId: 'ridge',
  routeType: 'point_to_point',
  positions: [offsetCoordinate(0, 0), offsetCoordinate(0, 5000)].map(toPosition),
  elevationProfile: [
    { distanceM: 0, elevationM: 2000 },
    { distanceM: 5000, elevationM: 2500 },
  ],
};

/** A process with every permission and the location task, in which the app has not started. */
export function createProcess(host?: Partial<HostServices>) {
  const services = createTestServices(host);
  const { location, notifications, pedometer } = services;
  [
    location.foregroundPermission,
    location.backgroundPermission,
    notifications.permission,
    pedometer.permission,
  ].forEach((permission) => permission.setState('granted'));
  registerLocationTask(services);
  return services;
}

/** A new process on the same storage. It has its own clock, so the old one's timers stay dead. */
export function killProcess(services: FakeServices, outageMs = 0) {
  return createProcess({
    ...services,
    clock: createFakeClock(services.clock.getNowMs() + outageMs),
  });
}

/** A hiker on RIDGE_COURSE, `startM` from its start. */
export async function createRidgeHiker(services: FakeServices, startM = 0) {
  const hiker = createSimulatedHiker(services, offsetCoordinate(0, 0));
  hiker.store.setState({ hasGpsSignal: false });
  await hiker.setPath(RIDGE_COURSE);
  hiker.store.setState({ hasGpsSignal: true, distanceM: startM });
  return hiker;
}

export async function startRecording(course?: Course, services = createProcess()) {
  await startApp(services);
  await startHike(services, course);
  await refreshPhoneStatus(services);
  const hikeId = getRecordingStore(services).getState().hike?.id ?? '';
  return { services, hikeId, hiker: await createRidgeHiker(services) };
}

export function listDeliveredIds({ notifications }: FakeServices) {
  return notifications.store.getState().delivered.map(({ id }) => id);
}

/** Makes SQLite itself fail with SQLITE_FULL once a page fills. Returns a function that frees space. */
export function fillDisk({ database }: FakeServices) {
  database.executeScript('PRAGMA max_page_count = 1');
  return () => database.executeScript('PRAGMA max_page_count = 1000000');
}
