import { getRemaining } from '@lodgepole/core/following/remaining';
import { formatElevation, formatProximity, type UnitSystem } from '@lodgepole/core/units/length';
import { format } from 'date-fns/format';

import { selectFollowedCourse } from './following';
import type { RecordingState } from './recordingStore';

/** Within GPS error of the end. */
const ARRIVAL_DISTANCE_M = 20;

interface Guidance {
  title: string;
  detail: string;
}

/** What lies ahead of the hiker, in two lines. */
export function getGuidance(state: RecordingState, units: UnitSystem): Guidance {
  const course = selectFollowedCourse(state);
  if (!course) {
    const startedAtMs = state.hike?.intervals[0]?.startMs ?? 0;
    return { title: state.hike?.name ?? '', detail: `Started at ${format(startedAtMs, 'p')}` };
  }

  const { position, offsetM, isOffRoute } = state.following;
  if (offsetM === null) return { title: 'Finding your location', detail: course.name };
  if (!position || isOffRoute) {
    return { title: `${formatProximity(offsetM, units)} from the route`, detail: course.name };
  }

  const { goal, distanceM, climbM } = getRemaining(course, position);
  const wayBackGoal = goal === 'finish' ? 'start' : 'turnaround';
  const goalName = state.wayBack ? wayBackGoal : goal;
  if (distanceM < ARRIVAL_DISTANCE_M)
    return { title: `You’re at the ${goalName}`, detail: course.name };
  return {
    title: `${formatProximity(distanceM, units)} to the ${goalName}`,
    detail: climbM === null ? course.name : `${formatElevation(climbM, units)} of climbing left`,
  };
}
