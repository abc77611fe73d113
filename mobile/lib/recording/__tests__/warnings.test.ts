import { MS_PER_MINUTE } from '@lodgepole/core/units/time';
import type { FakeServices } from '@lodgepole/dev/fakes/services';
import { offsetCoordinate, simulateLegs } from '@lodgepole/dev/tracks/simulateTrack';
import { noop } from 'es-toolkit';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import {
  listDeliveredIds,
  RIDGE_COURSE,
  startRecording,
} from '../../../__tests__/support/recordingPhone';
import { pauseHike } from '../pause';
import { refreshPhoneStatus } from '../phoneStatus';
import { dismissWarnings, listWarnings } from '../warnings';

beforeEach(() => void vi.spyOn(console, 'warn').mockImplementation(noop));

describe('warnings', () => {
  it.each<[string, (services: FakeServices) => void]>([
    ['locationDenied', ({ location }) => location.foregroundPermission.setState('denied')],
    ['backgroundDenied', ({ location }) => location.backgroundPermission.setState('denied')],
    ['locationOff', ({ location }) => location.setStatus({ isEnabled: false })],
    ['locationApproximate', ({ location }) => location.setStatus({ isPrecise: false })],
    ['notificationsDenied', ({ notifications }) => notifications.permission.setState('denied')],
    ['lowBattery', ({ battery }) => battery.setStatus({ level: 0.15 })],
    ['noFix', ({ clock }) => clock.advanceTime(MS_PER_MINUTE)],
  ])('name %s alone', async (kind, causeProblem) => {
    const { services } = await startRecording();

    causeProblem(services);
    await refreshPhoneStatus(services);

    expect(listWarnings(services)).toEqual([kind]);
  });

  it.each([15, 40])('say that travel at %d m/s is not counted', async (speedMps) => {
    const { services } = await startRecording();
    services.clock.advanceTime(MS_PER_MINUTE);

    await services.location.emitFixes(simulateLegs([{ durationS: 60, northM: 60 * speedMps }]));

    expect(listWarnings(services)).toEqual(['fastTravel']);
  });

  it('alert once for one departure from the course', async () => {
    const { services, hiker } = await startRecording(RIDGE_COURSE);
    const scheduleNotification = vi.spyOn(services.notifications, 'scheduleNotification');
    await hiker.walk(100);

    await hiker.setPosition(offsetCoordinate(80, 100));
    await hiker.standStill(180);

    expect(scheduleNotification.mock.calls.filter(([{ id }]) => id === 'offRoute')).toHaveLength(1);
  });

  it('put a lost GPS signal before a departure that may be out of date', async () => {
    const { services, hiker } = await startRecording(RIDGE_COURSE);
    await hiker.walk(100);
    await hiker.setPosition(offsetCoordinate(80, 100));
    await hiker.standStill(60);

    services.clock.advanceTime(MS_PER_MINUTE);

    expect(listWarnings(services)).toEqual(['noFix', 'offRoute']);
  });

  it('keep a lost GPS signal when the others are dismissed', async () => {
    const { services } = await startRecording();
    services.location.backgroundPermission.setState('denied');
    services.clock.advanceTime(MS_PER_MINUTE);
    await refreshPhoneStatus(services);

    dismissWarnings(services);

    expect(listWarnings(services)).toEqual(['noFix']);
  });

  it('name a problem that begins after a dismissal', async () => {
    const { services } = await startRecording();
    dismissWarnings(services);

    services.battery.setStatus({ level: 0.15 });
    await refreshPhoneStatus(services);

    expect(listWarnings(services)).toEqual(['lowBattery']);
  });

  it('remind a paused hiker who walks on', async () => {
    const { services, hiker } = await startRecording();
    await pauseHike(services);

    await hiker.walk(100);

    expect(listDeliveredIds(services)).toEqual(['walkedOn']);
  });
});
