import { splitSegments } from '@lodgepole/core/track/buildTrack';
import { getRecordedDurationS } from '@lodgepole/core/track/intervals';
import { buildOutline } from '@lodgepole/core/track/outline';
import { finishTrack, getTrackTotals } from '@lodgepole/core/track/trackFilter';
import { listVertices } from '@lodgepole/core/track/vertexBlocks';
import { cloneDeep } from 'es-toolkit';

import { syncCheckInAlarm } from '../checkIn/checkInAlarm';
import { stopNarration } from '../companion/narration';
import { getAppDatabase } from '../database/appDatabase';
import { runInTransaction } from '../database/transaction';
import { dismissLandNotices } from '../land/landNotices';
import { syncLocationUpdates } from '../location/locationUpdates';
import { dismissNotice } from '../notifications/notices';
import type { Services } from '../services';
import { EMPTY_LIVE_TRACK, getLiveTrackStore } from './liveTrack';
import { clearBacklog, flushBacklog } from './recordFixes';
import { type ActiveHike, getRecordingStore, IDLE_STATE } from './recordingStore';
import { getStepTotal, refreshHistorySteps } from './steps';
import { getStorageFailureStore } from './storageFailure';
import { WARNING_KINDS } from './warningText';

function writeFinishedHike(services: Services, hike: ActiveHike): void {
  flushBacklog(services, hike);
  const liveTrack = getLiveTrackStore(services).getState();
  const filter = cloneDeep(liveTrack.filter);
  const outline = buildOutline(
    splitSegments([...listVertices(liveTrack.blocks), ...finishTrack(filter)]),
  );
  const { distanceM, gainM, lossM } = getTrackTotals(filter);
  const { steps, areStepsEstimated } = getStepTotal(
    getRecordingStore(services).getState(),
    distanceM,
  );
  const endedAtMs = hike.intervals.at(-1)?.endMs ?? services.clock.getNowMs();
  const durationS = getRecordedDurationS(hike.intervals, endedAtMs);
  getAppDatabase(services).execute(
    `UPDATE hikes
     SET state = 'finished', ended_at_ms = ?, duration_s = ?, distance_m = ?, gain_m = ?,
       loss_m = ?, steps = ?, are_steps_estimated = ?, outline = ?
     WHERE id = ?`,
    [
      endedAtMs,
      durationS,
      distanceM,
      gainM,
      lossM,
      steps,
      Number(areStepsEstimated),
      JSON.stringify(outline),
      hike.id,
    ],
  );
}

/**
 * Leaves the hike `finished`, for its summary to save or discard. If that cannot be stored, it
 * rejects, and the hike stays in progress.
 */
export async function finishHike(services: Services): Promise<void> {
  await refreshHistorySteps(services);
  const database = getAppDatabase(services);
  const store = getRecordingStore(services);
  const { hike } = store.getState();
  if (!hike) return;

  runInTransaction(database, () => {
    writeFinishedHike(services, hike);
    database.executeScript('DELETE FROM recording_state; DELETE FROM track_chunks');
  });
  clearBacklog(services);
  store.setState(IDLE_STATE);
  getLiveTrackStore(services).setState(EMPTY_LIVE_TRACK);
  getStorageFailureStore(services).setState({ hasFailed: false });
  await Promise.all([
    stopNarration(services),
    syncLocationUpdates(services),
    syncCheckInAlarm(services),
    dismissLandNotices(services),
    ...WARNING_KINDS.map((kind) => dismissNotice(services, kind)),
  ]);
}
