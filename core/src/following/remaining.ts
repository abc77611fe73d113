import sortedIndexBy from 'es-toolkit/compat/sortedIndexBy';

import { memoizeWeakly } from '../memoizeWeakly';
import { countHeight, createClimbCounter } from '../track/climbCounter';
import type { TrackTotals } from '../track/trackFilter';
import type { Course } from './course';
import { getCourseLine } from './courseIndex';
import type { CoursePosition } from './following';

const NO_CLIMB = { distanceM: 0, gainM: 0, lossM: 0 };

export interface Remaining {
  goal: 'turnaround' | 'finish' | 'start';
  distanceM: number;
  /** Null where the course has no elevations. */
  climbM: number | null;
}

/** Gain and loss from the start to each point of the profile. */
const getRunningTotals = memoizeWeakly(({ elevationProfile }: Course): TrackTotals[] => {
  const startElevationM = elevationProfile[0]?.elevationM ?? 0;
  const counter = createClimbCounter();
  return elevationProfile.map(({ distanceM, elevationM }) => {
    countHeight(counter, elevationM - startElevationM);
    return { distanceM, gainM: counter.gainM, lossM: counter.lossM };
  });
});

/** A profile can be measured on a more detailed line than `positions`, so their lengths differ. */
export function toProfileDistanceM(course: Course, alongM: number): number {
  const { lengthM } = getCourseLine(course);
  const profileLengthM = course.elevationProfile.at(-1)?.distanceM ?? lengthM;
  return lengthM > 0 ? (alongM / lengthM) * profileLengthM : 0;
}

function getTotalsAt(course: Course, distanceM: number): TrackTotals {
  const totals = getRunningTotals(course);
  const index = sortedIndexBy(totals, { ...NO_CLIMB, distanceM }, 'distanceM');
  const end = totals[index] ?? totals.at(-1) ?? NO_CLIMB;
  const start = totals[index - 1] ?? end;
  const runM = end.distanceM - start.distanceM;
  const fraction = runM > 0 ? (distanceM - start.distanceM) / runM : 0;
  return {
    distanceM,
    gainM: start.gainM + (end.gainM - start.gainM) * fraction,
    lossM: start.lossM + (end.lossM - start.lossM) * fraction,
  };
}

function findGoal(
  course: Course,
  { alongM, direction }: CoursePosition,
): { goal: Remaining['goal']; goalAlongM: number } {
  const { lengthM } = getCourseLine(course);
  const isTurnaroundAhead =
    course.routeType === 'out_and_back' && (lengthM / 2 - alongM) * direction > 0;
  if (isTurnaroundAhead) return { goal: 'turnaround', goalAlongM: lengthM / 2 };
  if (direction > 0) return { goal: 'finish', goalAlongM: lengthM };
  // The other route types finish where they start.
  return { goal: course.routeType === 'point_to_point' ? 'start' : 'finish', goalAlongM: 0 };
}

/** What is left to the next goal in the hiker's direction of travel. */
export function getRemaining(course: Course, position: CoursePosition): Remaining {
  const { goal, goalAlongM } = findGoal(course, position);
  const currentM = toProfileDistanceM(course, position.alongM);
  const goalM = toProfileDistanceM(course, goalAlongM);
  const currentTotals = getTotalsAt(course, currentM);
  const goalTotals = getTotalsAt(course, goalM);
  const climbM =
    position.direction > 0
      ? goalTotals.gainM - currentTotals.gainM
      : currentTotals.lossM - goalTotals.lossM;
  return {
    goal,
    distanceM: Math.abs(goalM - currentM),
    climbM: course.elevationProfile.length > 0 ? climbM : null,
  };
}
