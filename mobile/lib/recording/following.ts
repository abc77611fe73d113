import type { Course } from '@lodgepole/core/following/course';
import { INITIAL_FOLLOWING, updateFollowing } from '@lodgepole/core/following/following';
import { buildWayBack } from '@lodgepole/core/following/wayBack';
import type { Fix } from '@lodgepole/core/track/fix';
import { listVertices } from '@lodgepole/core/track/vertexBlocks';

import { dismissNotice } from '../notifications/notices';
import type { Services } from '../services';
import { prefetchTerrain } from '../terrain/terrainTiles';
import { getLiveTrackStore } from './liveTrack';
import { getRecordingStore, type RecordingState, updateRecording } from './recordingStore';
import { notifyWarning } from './warningText';

export function selectFollowedCourse({ wayBack, course }: RecordingState): Course | null {
  return wayBack ?? course;
}

function changeCourse(
  services: Services,
  change: Partial<Pick<RecordingState, 'course' | 'wayBack'>>,
): void {
  updateRecording(services, { ...change, following: INITIAL_FOLLOWING });
  void dismissNotice(services, 'offRoute');
}

export function followCourse(services: Services, course: Course): void {
  changeCourse(services, { course, wayBack: null });
  void prefetchTerrain(services, course.positions);
}

/** Does nothing before the track has a line. */
export function followWayBack(services: Services): void {
  const vertices = listVertices(getLiveTrackStore(services).getState().blocks);
  if (vertices.length > 0) changeCourse(services, { wayBack: buildWayBack(vertices) });
}

export function cancelWayBack(services: Services): void {
  changeCourse(services, { wayBack: null });
}

/** Moves the hiker along the course, and alerts once for each departure from it. */
export async function updateCoursePosition(services: Services, fixes: Fix[]): Promise<void> {
  const state = getRecordingStore(services).getState();
  const course = selectFollowedCourse(state);
  if (!course || fixes.length === 0) return;

  const following = fixes.reduce(
    (previous, fix) => updateFollowing(course, previous, fix),
    state.following,
  );
  updateRecording(services, { following });
  if (following.isOffRoute === state.following.isOffRoute) return;
  if (!following.isOffRoute) await dismissNotice(services, 'offRoute');
  // A paused hiker leaves the trail on purpose, to rest or camp.
  else if (!state.pause) await notifyWarning(services, 'offRoute');
}
