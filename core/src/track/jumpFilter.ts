import { getDistanceM } from '../geo/distance';
import { MS_PER_SECOND } from '../units/time';
import type { Fix, TrackPoint } from './fix';

/** Faster movement is not hiking, and adds nothing. */
export const MAX_SPEED_MPS = 3;

/** `accuracyM` is a 68% radius, so noise often exceeds it, and near cliffs several times over. */
const NOISE_ACCURACY_RATIO = 3;

/** This many consistent fixes after a jump show that the earlier position no longer applies. */
const RELOCATION_FIX_COUNT = 5;

export interface JumpFilter {
  lastAcceptedPoint: TrackPoint | null;
  /** The latest rejected points that are consistent with each other. */
  candidatePoints: TrackPoint[];
  /** The time of the first point in the current run of rejections. */
  rejectingSinceMs: number | null;
}

interface JumpFilterOutput {
  acceptedPoints: TrackPoint[];
  /** True when `acceptedPoints` do not connect to the points before them. */
  isRelocation: boolean;
}

export function createJumpFilter(lastAcceptedPoint: TrackPoint | null = null): JumpFilter {
  return { lastAcceptedPoint, candidatePoints: [], rejectingSinceMs: null };
}

/** The distance between the fixes, or Infinity where walking and noise cannot explain it. */
function getWalkableDistanceM(from: Fix, to: Fix): number {
  const distanceM = getDistanceM(from, to);
  const walkedM = (MAX_SPEED_MPS * (to.timeMs - from.timeMs)) / MS_PER_SECOND;
  const noiseM = NOISE_ACCURACY_RATIO * (from.accuracyM + to.accuracyM);
  return distanceM <= walkedM + noiseM ? distanceM : Infinity;
}

/** Mutates `filter`. Drops an outlier, and holds back other jumps until later points confirm them. */
export function filterJump(filter: JumpFilter, point: TrackPoint): JumpFilterOutput {
  const lastCandidate = filter.candidatePoints.at(-1);
  const trackDistanceM = getWalkableDistanceM(filter.lastAcceptedPoint ?? point, point);
  const candidateDistanceM = lastCandidate ? getWalkableDistanceM(lastCandidate, point) : Infinity;

  if (trackDistanceM < candidateDistanceM) {
    Object.assign(filter, createJumpFilter(point));
    return { acceptedPoints: [point], isRelocation: false };
  }

  const candidatePoints =
    candidateDistanceM < Infinity ? [...filter.candidatePoints, point] : [point];
  if (candidatePoints.length >= RELOCATION_FIX_COUNT) {
    Object.assign(filter, createJumpFilter(point));
    return { acceptedPoints: candidatePoints, isRelocation: true };
  }

  filter.candidatePoints = candidatePoints;
  filter.rejectingSinceMs ??= point.timeMs;
  return { acceptedPoints: [], isRelocation: false };
}
