import { createStillness, updateStillness } from '@lodgepole/core/checkIn/stillness';
import type { Fix } from '@lodgepole/core/track/fix';
import { closeIntervals } from '@lodgepole/core/track/intervals';

import { restartCheckIn } from '../checkIn/checkInTimer';
import { getAppDatabase } from '../database/appDatabase';
import type { HikeState } from '../hikes/hike';
import { dismissNotice } from '../notifications/notices';
import type { Services } from '../services';
import { getRecordingStore, updateRecording } from './recordingStore';
import { tryWriteRecording } from './storageFailure';
import { notifyWarning } from './warningText';

function writeHikeState(services: Services, hikeId: string, state: HikeState): void {
  tryWriteRecording(services, () =>
    getAppDatabase(services).execute('UPDATE hikes SET state = ? WHERE id = ?', [state, hikeId]),
  );
}

/** Location updates continue, for `remindToResume`, but their fixes are not stored. */
export async function pauseHike(services: Services): Promise<void> {
  const { hike, pause } = getRecordingStore(services).getState();
  if (!hike || pause) return;
  const nowMs = services.clock.getNowMs();
  updateRecording(services, {
    hike: { ...hike, intervals: closeIntervals(hike.intervals, nowMs) },
    pause: { stillness: createStillness(nowMs), hasWalkedOn: false },
  });
  writeHikeState(services, hike.id, 'paused');
  await restartCheckIn(services);
}

export async function resumeHike(services: Services): Promise<void> {
  const { hike, pause } = getRecordingStore(services).getState();
  if (!hike || !pause) return;
  const interval = { startMs: services.clock.getNowMs(), endMs: null };
  updateRecording(services, {
    hike: { ...hike, intervals: [...hike.intervals, interval] },
    pause: null,
  });
  writeHikeState(services, hike.id, 'recording');
  await Promise.all([restartCheckIn(services), dismissNotice(services, 'walkedOn')]);
}

/** Notifies once per pause, when the hiker leaves the resting spot. */
export async function remindToResume(services: Services, fixes: Fix[]): Promise<void> {
  const { pause } = getRecordingStore(services).getState();
  if (!pause || pause.hasWalkedOn || fixes.length === 0) return;
  const stillness = fixes.reduce(updateStillness, pause.stillness);
  const hasWalkedOn = stillness.sinceMs > pause.stillness.sinceMs;
  updateRecording(services, { pause: { stillness, hasWalkedOn } });
  if (hasWalkedOn) await notifyWarning(services, 'walkedOn');
}
