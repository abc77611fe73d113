import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { closeIntervals } from '@lodgepole/core/track/intervals';
import { MAX_GAP_DURATION_MS } from '@lodgepole/core/track/trackFilter';
import { createStore } from 'zustand';

import { getAppDatabase } from '../database/appDatabase';
import type { Services } from '../services';
import { finishHike } from './finishHike';
import { getLiveTrackStore } from './liveTrack';
import { type ActiveHike, getRecordingStore, updateRecording } from './recordingStore';

interface RecoveryState {
  /** A hike that an earlier process left in progress, until the hiker chooses Resume or Finish. */
  interruptedHikeId: string | null;
  /** The start of the interval that follows a long outage, or null where there was none. */
  restartedAtMs: number | null;
}

export const getRecoveryStore = memoizeWeakly((_services: Services) =>
  createStore<RecoveryState>(() => ({ interruptedHikeId: null, restartedAtMs: null })),
);

function readLastActiveTimeMs(services: Services, { id, intervals }: ActiveHike): number {
  const [row] = getAppDatabase(services).selectRows<{ timeMs: number | null }>(
    'SELECT max(time_ms) AS timeMs FROM track_points WHERE hike_id = ?',
    [id],
  );
  return Math.max(row?.timeMs ?? 0, intervals.at(-1)?.startMs ?? 0);
}

/**
 * Takes over a hike from a killed process. A long outage, up to `restartedAtMs`, becomes a pause,
 * so that a night with a dead battery is not hiking time.
 */
export function recoverHike(services: Services, restartedAtMs: number): void {
  const { hike, pause } = getRecordingStore(services).getState();
  if (!hike) return;
  getRecoveryStore(services).setState({ interruptedHikeId: hike.id });

  const lastActiveTimeMs = readLastActiveTimeMs(services, hike);
  if (pause || restartedAtMs - lastActiveTimeMs <= MAX_GAP_DURATION_MS) return;
  const intervals = [
    ...closeIntervals(hike.intervals, lastActiveTimeMs),
    { startMs: restartedAtMs, endMs: null },
  ];
  updateRecording(services, { hike: { ...hike, intervals } });
  getRecoveryStore(services).setState({ restartedAtMs });
}

/** With no movement since a long outage, the hike ends where it was cut off, not where the phone is now. */
export async function finishInterruptedHike(services: Services): Promise<void> {
  const { hike } = getRecordingStore(services).getState();
  const { restartedAtMs } = getRecoveryStore(services).getState();
  const lastVertex = getLiveTrackStore(services).getState().blocks.at(-1)?.vertices.at(-1);
  if (hike && restartedAtMs !== null && (lastVertex?.timeMs ?? 0) < restartedAtMs) {
    getAppDatabase(services).execute(
      'DELETE FROM track_points WHERE hike_id = ? AND time_ms >= ?',
      [hike.id, restartedAtMs],
    );
    const intervals = hike.intervals.filter(({ startMs }) => startMs < restartedAtMs);
    updateRecording(services, { hike: { ...hike, intervals } });
  }
  await finishHike(services);
}

/** The latest hike that was stopped, and neither saved nor discarded. */
export function findUnsavedHikeId(services: Services): string | null {
  const [row] = getAppDatabase(services).selectRows<{ id: string }>(
    `SELECT id FROM hikes WHERE state = 'finished' ORDER BY started_at_ms DESC LIMIT 1`,
  );
  return row?.id ?? null;
}
