import type { Course } from '@lodgepole/core/following/course';
import { isEqual } from 'es-toolkit';

import { restartCheckIn } from '../checkIn/checkInTimer';
import { getAppDatabase } from '../database/appDatabase';
import { runInTransaction } from '../database/transaction';
import { syncLocationUpdates } from '../location/locationUpdates';
import type { Services } from '../services';
import { followCourse } from './following';
import {
  getRecordingStore,
  IDLE_STATE,
  isHikeInProgress,
  writeRecordingState,
} from './recordingStore';

const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 17;

function getDefaultName(startedAtMs: number): string {
  const hour = new Date(startedAtMs).getHours();
  if (hour < AFTERNOON_START_HOUR) return 'Morning hike';
  return hour < EVENING_START_HOUR ? 'Afternoon hike' : 'Evening hike';
}

function createHike(services: Services, course: Course | undefined): void {
  const database = getAppDatabase(services);
  const nowMs = services.clock.getNowMs();
  const id = services.system.createUuid();
  const name = course?.name ?? getDefaultName(nowMs);
  const state = { ...IDLE_STATE, hike: { id, name, intervals: [{ startMs: nowMs, endMs: null }] } };
  runInTransaction(database, () => {
    database.execute(
      `INSERT INTO hikes (id, name, state, started_at_ms, trail_id) VALUES (?, ?, 'recording', ?, ?)`,
      [id, name, nowMs, course?.trailId ?? null],
    );
    writeRecordingState(services, state);
  });
  getRecordingStore(services).setState(state);
}

/** A hike that is already in progress continues, on `course`. Rejects if nothing can be stored. */
export async function startHike(services: Services, course?: Course): Promise<void> {
  const isNewHike = !isHikeInProgress(services);
  if (isNewHike) createHike(services, course);
  const isNewCourse = !isEqual(course, getRecordingStore(services).getState().course);
  if (course && isNewCourse) followCourse(services, course);
  if (isNewHike) await Promise.all([syncLocationUpdates(services), restartCheckIn(services)]);
}
