import { MS_PER_HOUR, MS_PER_MINUTE } from '@lodgepole/core/units/time';
import type { FakeServices } from '@lodgepole/dev/fakes/services';
import { offsetCoordinate } from '@lodgepole/dev/tracks/simulateTrack';
import axios, { type AxiosRequestConfig } from 'axios';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { unlockAiTier } from '../../../__tests__/support/aiFixtures';
import { createProcess, killProcess } from '../../../__tests__/support/recordingPhone';
import { cacheEntitlement } from '../../billing/entitlementStore';
import { getCheckInPhaseStore } from '../../checkIn/checkInAlarm';
import { syncLocationUpdates } from '../../location/locationUpdates';
import { finishHike } from '../../recording/finishHike';
import { startHike } from '../../recording/startHike';
import { startNarration } from '../narration';
import { getNarrationStore, isNarrating } from '../narrationStore';

const LAKE = { subjectId: 'lake', title: 'Mirror Lake', text: 'A glacier carved this lake.' };

const request = vi.spyOn(axios, 'request');
let services: FakeServices;

async function narrateLakeOnce({ data }: AxiosRequestConfig) {
  const narration = data.narratedIds.includes(LAKE.subjectId) ? null : LAKE;
  return { status: 200, data: { narration, isSample: false } };
}

function emitFixAfterOneMinute(northM = 0) {
  services.clock.advanceTime(MS_PER_MINUTE);
  const timeMs = services.clock.getNowMs();
  return services.location.emitFixes([
    { ...offsetCoordinate(0, northM), timeMs, altM: null, accuracyM: 5 },
  ]);
}

function listSpokenTexts() {
  return services.speech.store.getState().spokenTexts;
}

function startAlarm() {
  getCheckInPhaseStore(services).setState({ phase: 'prompting' });
}

beforeEach(async () => {
  request.mockReset().mockImplementation(narrateLakeOnce);
  services = createProcess();
  await unlockAiTier(services);
  await startNarration(services);
});

describe('narration', () => {
  it('speaks from the location task, with no screen mounted', async () => {
    await emitFixAfterOneMinute();

    expect(listSpokenTexts()).toEqual([LAKE.text]);
  });

  it('resumes after the process is killed', async () => {
    services = killProcess(services);
    await syncLocationUpdates(services);

    await emitFixAfterOneMinute();

    expect(listSpokenTexts()).toEqual([LAKE.text]);
  });

  it('keeps the transcript after the process is killed', async () => {
    await emitFixAfterOneMinute();

    expect(getNarrationStore(killProcess(services)).getState().transcript).toMatchObject([LAKE]);
  });

  it('does not repeat a subject, even if the server does', async () => {
    request.mockResolvedValue({ status: 200, data: { narration: LAKE, isSample: false } });
    await emitFixAfterOneMinute();

    await emitFixAfterOneMinute(200);

    expect(listSpokenTexts()).toEqual([LAKE.text]);
  });

  it.each([
    { movementM: 50, expectedCount: 0 },
    { movementM: 150, expectedCount: 1 },
  ])(
    'sends $expectedCount requests $movementM m from an empty answer',
    async ({ movementM, expectedCount }) => {
      await emitFixAfterOneMinute();
      await emitFixAfterOneMinute();
      request.mockClear();

      await emitFixAfterOneMinute(movementM);

      expect(request).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it('sends no request offline', async () => {
    services.network.setOnline(false);

    await emitFixAfterOneMinute();

    expect(request).not.toHaveBeenCalled();
  });

  it('stops speaking when the check-in alarm starts', async () => {
    await emitFixAfterOneMinute();

    startAlarm();

    expect(services.speech.store.getState().currentText).toBeNull();
  });

  it('drops a narration that arrives during the alarm', async () => {
    request.mockImplementation((config) => {
      startAlarm();
      return narrateLakeOnce(config);
    });

    await emitFixAfterOneMinute();

    expect(listSpokenTexts()).toEqual([]);
    expect(getNarrationStore(services).getState().transcript).toEqual([]);
  });

  it('releases the GPS when the tier lapses', async () => {
    await cacheEntitlement(services, { tier: 'free', activeUntil: null });

    await emitFixAfterOneMinute();

    await vi.waitFor(() =>
      expect(services.location.store.getState().areUpdatesStarted).toBe(false),
    );
    expect(request).not.toHaveBeenCalled();
  });

  it('turns off after 12 hours', async () => {
    services.clock.advanceTime(12 * MS_PER_HOUR);

    await emitFixAfterOneMinute();

    expect(isNarrating(services)).toBe(false);
  });

  it('turns off when the hike is finished', async () => {
    await startHike(services);

    await finishHike(services);

    expect(isNarrating(services)).toBe(false);
  });
});
