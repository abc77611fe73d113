import type { ProfilePoint } from '@lodgepole/core/api/trails';
import { clamp } from 'es-toolkit';
import sortedIndexBy from 'es-toolkit/compat/sortedIndexBy';

/** Over a shorter run, noise in the elevation data dominates the grade. */
const GRADE_WINDOW_M = 150;

export interface ProfileSample extends ProfilePoint {
  /** Negative downhill. */
  gradePercent: number;
}

export function interpolateElevationM(profile: ProfilePoint[], distanceM: number): number {
  const index = sortedIndexBy(profile, { distanceM, elevationM: 0 }, 'distanceM');
  const end = profile[index] ?? profile.at(-1);
  if (!end) throw new RangeError('profile must not be empty');
  const start = profile[index - 1] ?? end;
  const runM = end.distanceM - start.distanceM;
  const fraction = runM > 0 ? (distanceM - start.distanceM) / runM : 0;
  return start.elevationM + (end.elevationM - start.elevationM) * fraction;
}

/** The elevation and grade at `distanceM`, which is clamped to the profile. */
export function sampleProfile(profile: ProfilePoint[], distanceM: number): ProfileSample {
  const lengthM = profile.at(-1)?.distanceM ?? 0;
  const clampedDistanceM = clamp(distanceM, 0, lengthM);
  const startM = Math.max(0, clampedDistanceM - GRADE_WINDOW_M / 2);
  const endM = Math.min(lengthM, clampedDistanceM + GRADE_WINDOW_M / 2);
  const riseM = interpolateElevationM(profile, endM) - interpolateElevationM(profile, startM);
  return {
    distanceM: clampedDistanceM,
    elevationM: interpolateElevationM(profile, clampedDistanceM),
    gradePercent: endM > startM ? (100 * riseM) / (endM - startM) : 0,
  };
}
