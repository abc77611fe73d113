import { minBy } from 'es-toolkit';

import { type Fix, isUsableFix } from '../track/fix';
import { MS_PER_SECOND } from '../units/time';
import type { Course } from './course';
import { type CourseMatch, findCourseMatches, getCourseLine } from './courseIndex';

const OFF_ROUTE_DISTANCE_M = 50;
const OFF_ROUTE_DURATION_MS = 30 * MS_PER_SECOND;

/** Below OFF_ROUTE_DISTANCE_M, so that walking along that limit does not repeat the alert. */
const ON_ROUTE_DISTANCE_M = 30;

/** Walking this far against the direction of travel is a turn back, not a look around. */
const TURN_BACK_DISTANCE_M = 60;

/** A leap along the course costs as much as this much offset, per e-fold of LEAP_SCALE_M. */
const LEAP_COST_M = 4;
const LEAP_SCALE_M = 10;

export interface CoursePosition {
  alongM: number;
  /** 1 toward the course's end, and -1 toward its start. */
  direction: number;
  /** The furthest `alongM` in `direction` since the last turn. */
  furthestAlongM: number;
}

export interface Following {
  lastFixTimeMs: number;
  /** The distance to the course, or null before the first usable fix. */
  offsetM: number | null;
  /** The last position on the course, or null until the hiker has reached it. */
  position: CoursePosition | null;
  awaySinceMs: number | null;
  isOffRoute: boolean;
}

export const INITIAL_FOLLOWING: Following = {
  lastFixTimeMs: 0,
  offsetM: null,
  position: null,
  awaySinceMs: null,
  isOffRoute: false,
};

/** Where a course passes one spot twice, this prefers the pass that lies just ahead. */
function getMatchCost({ alongM, offsetM }: CourseMatch, position: CoursePosition | null): number {
  const expectedAlongM = position ? position.alongM + position.direction : 0;
  return offsetM + LEAP_COST_M * Math.log1p(Math.abs(alongM - expectedAlongM) / LEAP_SCALE_M);
}

/** A hiker who joins a one-way course at its far end walks it backward. */
function joinCourse(course: Course, alongM: number): CoursePosition {
  const isAtEnd = getCourseLine(course).lengthM - alongM < TURN_BACK_DISTANCE_M;
  return {
    alongM,
    direction: isAtEnd && alongM > TURN_BACK_DISTANCE_M ? -1 : 1,
    furthestAlongM: alongM,
  };
}

function movePosition(
  { direction, furthestAlongM }: CoursePosition,
  alongM: number,
): CoursePosition {
  const backtrackM = (furthestAlongM - alongM) * direction;
  if (backtrackM > TURN_BACK_DISTANCE_M)
    return { alongM, direction: -direction, furthestAlongM: alongM };
  return { alongM, direction, furthestAlongM: backtrackM > 0 ? furthestAlongM : alongM };
}

/** Ignores a repeated, out-of-order or unusable `fix`. */
export function updateFollowing(course: Course, following: Following, fix: Fix): Following {
  if (fix.timeMs <= following.lastFixTimeMs || !isUsableFix(fix)) return following;

  const { position } = following;
  const matches = findCourseMatches(course, fix);
  const match = minBy(matches, (candidate) => getMatchCost(candidate, position));
  const offsetM = Math.min(...matches.map((candidate) => candidate.offsetM));
  const updated = { ...following, lastFixTimeMs: fix.timeMs, offsetM };

  const wasOnRoute = position !== null && !following.isOffRoute;
  if (match && offsetM <= (wasOnRoute ? OFF_ROUTE_DISTANCE_M : ON_ROUTE_DISTANCE_M)) {
    return {
      ...updated,
      position: position ? movePosition(position, match.alongM) : joinCourse(course, match.alongM),
      awaySinceMs: null,
      isOffRoute: false,
    };
  }
  if (!position) return updated;

  const awaySinceMs = following.awaySinceMs ?? fix.timeMs;
  return { ...updated, awaySinceMs, isOffRoute: fix.timeMs - awaySinceMs >= OFF_ROUTE_DURATION_MS };
}
