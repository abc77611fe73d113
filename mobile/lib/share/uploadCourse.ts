import {
  acknowledgementSchema,
  MAX_COURSE_POSITION_COUNT,
  type SharedCourse,
} from '@lodgepole/core/api/share';
import type { Course } from '@lodgepole/core/following/course';
import { simplifyLine } from '@lodgepole/core/geo/simplifyLine';
import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';

import { normalizeName } from '../naming/name';
import { getRecordingStore } from '../recording/recordingStore';
import type { Services } from '../services';
import { postToShare } from './shareApi';
import type { ShareAccess } from './shareStore';

const MIN_TOLERANCE_M = 4;

/** What the server holds. It is unknown after a restart, so the course is then sent again. */
const getLastUpload = memoizeWeakly(
  (_services: Services): { shareId?: string; course?: Course | null } => ({}),
);

function toSharedCourse(course: Course, toleranceM = MIN_TOLERANCE_M): SharedCourse {
  const positions = simplifyLine(course.positions, toleranceM);
  return positions.length > MAX_COURSE_POSITION_COUNT
    ? toSharedCourse({ ...course, positions }, toleranceM * 2)
    : { name: normalizeName(course.name), positions };
}

/** Sends the trail or route that the recording follows, if it has changed. */
export async function uploadCourse(
  services: Services,
  share: ShareAccess,
  signal: AbortSignal,
): Promise<void> {
  const { course } = getRecordingStore(services).getState();
  const lastUpload = getLastUpload(services);
  if (lastUpload.shareId === share.id && lastUpload.course === course) return;
  await postToShare(services, share, {
    action: 'course',
    body: { course: course && toSharedCourse(course) },
    responseSchema: acknowledgementSchema,
    signal,
  });
  lastUpload.shareId = share.id;
  lastUpload.course = course;
}
