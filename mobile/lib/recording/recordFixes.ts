import { toPosition } from '@lodgepole/core/geo/coordinates';
import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { type Fix, hasPosition } from '@lodgepole/core/track/fix';
import { findIntervalIndex } from '@lodgepole/core/track/intervals';
import { chunk } from 'es-toolkit';

import { getAppDatabase } from '../database/appDatabase';
import { dismissNotice } from '../notifications/notices';
import type { Services } from '../services';
import { getLocalElevationModel } from '../terrain/terrainTiles';
import { updateLiveTrack } from './liveTrack';
import { type ActiveHike, getRecordingStore, writeRecordingState } from './recordingStore';
import { getStorageFailureStore, tryWriteRecording } from './storageFailure';

/** A full disk fails only at the commit, so this bounds the work of each failed attempt. */
const MAX_FIXES_PER_COMMIT = 120;

/** Work that is not yet in the database. After a failed write, it waits here for the next one. */
interface Backlog {
  unwrittenFixes: Fix[];
  /** The time of the earliest stored point that the live track lacks. */
  unfilteredFromMs: number;
}

function createBacklog(): Backlog {
  return { unwrittenFixes: [], unfilteredFromMs: Number.MAX_SAFE_INTEGER };
}

const getBacklog = memoizeWeakly((_services: Services) => createBacklog());

export function clearBacklog(services: Services): void {
  Object.assign(getBacklog(services), createBacklog());
}

/** A repeated fix is stored once. */
function insertFixes(services: Services, { id, intervals }: ActiveHike, fixes: Fix[]): void {
  const backlog = getBacklog(services);
  for (const { timeMs, lat, lon, altM, accuracyM } of fixes) {
    getAppDatabase(services).execute(
      `INSERT OR IGNORE INTO track_points (hike_id, time_ms, lat, lon, alt_m, accuracy_m, interval_index)
       VALUES (?, ?, ?, ?, ?, ?, ?)`,
      [id, timeMs, lat, lon, altM, accuracyM, findIntervalIndex(intervals, timeMs)],
    );
    backlog.unfilteredFromMs = Math.min(backlog.unfilteredFromMs, timeMs);
  }
}

/** Stores and filters whatever is outstanding. Throws where the database refuses. */
export function flushBacklog(services: Services, hike: ActiveHike): void {
  insertFixes(services, hike, getBacklog(services).unwrittenFixes);
  updateLiveTrack(services, hike.id, getBacklog(services).unfilteredFromMs);
}

async function sampleTerrain(services: Services, fixes: Fix[]): Promise<(number | null)[]> {
  try {
    return await getLocalElevationModel(services).sampleElevations(fixes.map(toPosition));
  } catch (error) {
    console.warn('Terrain is unreadable, so GPS altitude applies', error);
    return [];
  }
}

function writeTerrain(
  services: Services,
  hikeId: string,
  fixes: Fix[],
  elevationsM: (number | null)[],
): void {
  const backlog = getBacklog(services);
  fixes.forEach(({ timeMs }, index) => {
    const elevationM = elevationsM[index] ?? null;
    if (elevationM === null) return;
    getAppDatabase(services).execute(
      'UPDATE track_points SET terrain_alt_m = ? WHERE hike_id = ? AND time_ms = ?',
      [elevationM, hikeId, timeMs],
    );
    backlog.unfilteredFromMs = Math.min(backlog.unfilteredFromMs, timeMs);
  });
}

/** Stores the state changes that failed, and withdraws the warning. */
async function recoverFromStorageFailure(services: Services): Promise<void> {
  const store = getStorageFailureStore(services);
  if (!store.getState().hasFailed || getBacklog(services).unwrittenFixes.length > 0) return;
  const state = getRecordingStore(services).getState();
  if (!tryWriteRecording(services, () => writeRecordingState(services, state))) return;
  store.setState({ hasFailed: false });
  await dismissNotice(services, 'storageFull');
}

/** Commits the fixes before its first await. A fix belongs to the hike by its time, not its arrival. */
export async function recordFixes(services: Services, fixes: Fix[]): Promise<void> {
  const store = getRecordingStore(services);
  const { hike } = store.getState();
  if (!hike) return;
  const newFixes = fixes.filter(
    (fix) => hasPosition(fix) && findIntervalIndex(hike.intervals, fix.timeMs) >= 0,
  );
  // After a failed write, a call with no new fixes retries it, as during a pause.
  if (newFixes.length === 0 && !getStorageFailureStore(services).getState().hasFailed) return;

  const backlog = getBacklog(services);
  const pendingFixes = [...backlog.unwrittenFixes, ...newFixes];
  const isWritten = chunk(pendingFixes, MAX_FIXES_PER_COMMIT).every((batch) =>
    tryWriteRecording(services, () => insertFixes(services, hike, batch)),
  );
  backlog.unwrittenFixes = isWritten ? [] : pendingFixes;
  if (!isWritten) return;

  const elevationsM = await sampleTerrain(services, pendingFixes);
  if (store.getState().hike?.id !== hike.id) return;
  const isFiltered = tryWriteRecording(services, () => {
    writeTerrain(services, hike.id, pendingFixes, elevationsM);
    updateLiveTrack(services, hike.id, backlog.unfilteredFromMs);
  });
  if (!isFiltered) return;
  backlog.unfilteredFromMs = Number.MAX_SAFE_INTEGER;
  await recoverFromStorageFailure(services);
}
