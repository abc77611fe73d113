import { MS_PER_HOUR } from '@lodgepole/core/units/time';
import { noop } from 'es-toolkit';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import {
  createRidgeHiker,
  fillDisk,
  killProcess,
  listDeliveredIds,
  startRecording,
} from '../../../__tests__/support/recordingPhone';
import { readHike } from '../../hikes/readHike';
import { readTrackPoints } from '../../hikes/readTrack';
import { startApp } from '../../startup/startApp';
import { finishHike } from '../finishHike';
import { pauseHike } from '../pause';
import { isHikeInProgress } from '../recordingStore';
import { findUnsavedHikeId, finishInterruptedHike, getRecoveryStore } from '../recovery';
import { listWarnings } from '../warnings';

beforeEach(() => void vi.spyOn(console, 'warn').mockImplementation(noop));

describe('after the process is killed', () => {
  it('keeps recording from the location task alone, with no app started', async () => {
    const { services, hiker, hikeId } = await startRecording();
    await hiker.walk(300);
    const headless = killProcess(services);
    await headless.location.startUpdates();

    await (await createRidgeHiker(headless, 300)).walk(300);
    await finishHike(headless);

    expect(readTrackPoints(headless, hikeId)).toHaveLength(480);
    expect(readHike(headless, hikeId)?.distanceM).toBeCloseTo(600, -1);
  });

  it('offers the hike and restarts location updates when the app opens', async () => {
    const { services, hikeId } = await startRecording();
    const reopened = killProcess(services);

    await startApp(reopened);

    expect(getRecoveryStore(reopened).getState().interruptedHikeId).toBe(hikeId);
    expect(reopened.location.store.getState().areUpdatesStarted).toBe(true);
  });

  it('finishes the next day at the last fix on the trail', async () => {
    const { services, hiker, hikeId } = await startRecording();
    await hiker.walk(300);
    const reopened = killProcess(services, 20 * MS_PER_HOUR);
    await startApp(reopened);
    await (await createRidgeHiker(reopened, 4000)).standStill(20);

    await finishInterruptedHike(reopened);

    expect(readTrackPoints(reopened, hikeId)).toHaveLength(240);
    expect(readHike(reopened, hikeId)).toMatchObject({
      endedAtMs: services.clock.getNowMs(),
      durationS: 240,
      distanceM: expect.closeTo(300, -1),
    });
  });

  it('finds a finished hike that was not saved', async () => {
    const { services, hikeId } = await startRecording();
    await finishHike(services);

    expect(findUnsavedHikeId(killProcess(services))).toBe(hikeId);
  });
});

describe('on a full disk', () => {
  it('warns and notifies', async () => {
    const { services, hiker } = await startRecording();
    fillDisk(services);

    await hiker.walk(300);

    expect(listWarnings(services)).toContain('storageFull');
    expect(listDeliveredIds(services)).toEqual(['storageFull']);
  });

  it('stores every held fix and withdraws the warning once space is freed', async () => {
    const { services, hiker, hikeId } = await startRecording();
    const freeSpace = fillDisk(services);
    await hiker.walk(300);

    freeSpace();
    await hiker.walk(300);

    expect(readTrackPoints(services, hikeId)).toHaveLength(480);
    expect(listWarnings(services)).toEqual([]);
  });

  it('stores every held fix when space is freed during a pause', async () => {
    const { services, hiker, hikeId } = await startRecording();
    const freeSpace = fillDisk(services);
    await hiker.walk(300);
    await pauseHike(services);

    freeSpace();
    await hiker.standStill(5);

    expect(readTrackPoints(services, hikeId)).toHaveLength(240);
    expect(listWarnings(services)).toEqual([]);
  });

  it('does not report a lost GPS signal', async () => {
    const { services, hiker } = await startRecording();
    fillDisk(services);

    await hiker.walk(300);

    expect(listWarnings(services)).not.toContain('noFix');
  });

  it('refuses to finish, and keeps the hike in progress', async () => {
    const { services, hiker } = await startRecording();
    fillDisk(services);
    await hiker.walk(300);

    await expect(finishHike(services)).rejects.toThrow('full');
    expect(isHikeInProgress(services)).toBe(true);
  });

  it('counts the held fixes when it finishes after space is freed', async () => {
    const { services, hiker, hikeId } = await startRecording();
    const freeSpace = fillDisk(services);
    await hiker.walk(300);

    freeSpace();
    await finishHike(services);

    expect(readHike(services, hikeId)?.distanceM).toBeCloseTo(300, -1);
  });
});
