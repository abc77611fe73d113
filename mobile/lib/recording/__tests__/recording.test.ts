import { buildTrack } from '@lodgepole/core/track/buildTrack';
import type { Fix } from '@lodgepole/core/track/fix';
import { buildOutline } from '@lodgepole/core/track/outline';
import { MS_PER_MINUTE } from '@lodgepole/core/units/time';
import type { FakeServices } from '@lodgepole/dev/fakes/services';
import { addNoise } from '@lodgepole/dev/tracks/gpsNoise';
import { simulateLegs } from '@lodgepole/dev/tracks/simulateTrack';
import { chunk, noop } from 'es-toolkit';
import fc from 'fast-check';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import {
  createProcess,
  RIDGE_COURSE,
  startRecording,
} from '../../../__tests__/support/recordingPhone';
import { readHike } from '../../hikes/readHike';
import { readTrack, readTrackPoints } from '../../hikes/readTrack';
import { finishHike } from '../finishHike';
import { pauseHike, resumeHike } from '../pause';
import { startHike } from '../startHike';

async function emitBatches(services: FakeServices, batches: Fix[][]) {
  for (const batch of batches) await services.location.emitFixes(batch);
}

beforeEach(() => void vi.spyOn(console, 'warn').mockImplementation(noop));

describe('a recorded hike', () => {
  it('is finished with its figures', async () => {
    const { services, hiker, hikeId } = await startRecording(RIDGE_COURSE);

    await hiker.walk(1000);
    await finishHike(services);

    expect(readHike(services, hikeId)).toMatchObject({
      state: 'finished',
      name: 'Ridge Trail',
      trailId: 'ridge',
      durationS: 800,
      distanceM: expect.closeTo(1000, -1),
      gainM: expect.closeTo(100, 0),
      steps: expect.closeTo(1389, -1),
      areStepsEstimated: false,
    });
  });

  it('is read back in pages as the track of all its points', async () => {
    const { services, hiker, hikeId } = await startRecording();
    await hiker.walk(3000);

    const track = await readTrack(services, hikeId);

    expect(track).toEqual(buildTrack(readTrackPoints(services, hikeId)));
  });

  it('stops location updates when it finishes', async () => {
    const { services } = await startRecording();

    await finishHike(services);

    expect(services.location.store.getState().areUpdatesStarted).toBe(false);
  });

  it('leaves out the distance, time and steps of a pause', async () => {
    const { services, hiker, hikeId } = await startRecording();

    await hiker.walk(300);
    await pauseHike(services);
    await hiker.walk(300);
    await resumeHike(services);
    await hiker.walk(300);
    await finishHike(services);

    expect(readHike(services, hikeId)).toMatchObject({
      distanceM: expect.closeTo(600, -1),
      durationS: 480,
      steps: expect.closeTo(833, -1),
    });
    expect((await readTrack(services, hikeId)).segments).toHaveLength(2);
  });

  it('continues when a start is requested again', async () => {
    const { services } = await startRecording();

    await startHike(services, RIDGE_COURSE);

    expect(services.database.selectRows('SELECT id FROM hikes')).toHaveLength(1);
  });

  it('has the same totals and outline for batched, repeated and out-of-order fixes', async () => {
    const legs = [
      { durationS: 200, northM: 250, riseM: 40 },
      { durationS: 60 },
      { durationS: 200, eastM: 200, riseM: -20 },
    ];
    const points = addNoise(simulateLegs(legs), { seed: 1, deviationM: 3, correlationTimeS: 20 });
    const batches = [...chunk(points, 17), ...chunk(points.slice(100, 300), 50)];
    const { distanceM, gainM, lossM, segments } = buildTrack(points);

    await fc.assert(
      fc.asyncProperty(
        fc.shuffledSubarray(batches, { minLength: batches.length }),
        async (shuffledBatches) => {
          const { services, hikeId } = await startRecording();
          services.clock.advanceTime(8 * MS_PER_MINUTE);

          await emitBatches(services, shuffledBatches);
          await finishHike(services);

          expect(readHike(services, hikeId)).toMatchObject({
            distanceM,
            gainM,
            lossM,
            outline: buildOutline(segments),
          });
        },
      ),
      { seed: 20270717, numRuns: 10 },
    );
  });

  it('stores fixes from before a pause that arrive during it', async () => {
    const { services, hikeId } = await startRecording();
    services.clock.advanceTime(MS_PER_MINUTE);
    await pauseHike(services);

    await services.location.emitFixes(simulateLegs([{ durationS: 90, northM: 100 }]));

    expect(readTrackPoints(services, hikeId)).toHaveLength(61);
  });

  it('stores fixes while other consumers fail or stall', async () => {
    const { services, hikeId } = await startRecording();
    services.battery.getStatus = () => Promise.reject(new Error('Battery module failed'));
    services.notifications.cancelNotification = () => new Promise(noop);
    services.clock.advanceTime(2 * MS_PER_MINUTE);

    void services.location.emitFixes(simulateLegs([{ durationS: 120, northM: 150 }]));

    expect(readTrackPoints(services, hikeId)).toHaveLength(121);
  });
});

describe('steps', () => {
  it('are estimated without motion permission', async () => {
    const deniedServices = createProcess();
    deniedServices.pedometer.permission.setState('denied');
    const { services, hiker, hikeId } = await startRecording(undefined, deniedServices);

    await hiker.walk(300);
    await finishHike(services);

    expect(readHike(services, hikeId)).toMatchObject({
      steps: expect.closeTo(400, -1),
      areStepsEstimated: true,
    });
  });

  it('are summed over the unpaused intervals of a step history', async () => {
    const { services, hiker, hikeId } = await startRecording();
    services.pedometer.getStepCount = async (startMs, endMs) => (2 * (endMs - startMs)) / 1000;

    await hiker.walk(150);
    await pauseHike(services);
    await hiker.standStill(60);
    await resumeHike(services);
    await hiker.walk(150);
    await finishHike(services);

    expect(readHike(services, hikeId)?.steps).toBe(480);
  });
});
