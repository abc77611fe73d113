import type { TrailSummary } from '../api/trails';
import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '../units/time';

/** Naismith's rule, at the level pace of a day hiker rather than his 5 km/h. */
const LEVEL_METERS_PER_HOUR = 4000;
const ASCENT_METERS_PER_HOUR = 600;

/** The rule is not accurate to the minute, so the result must not look it. */
const ROUNDING_STEP_S = 5 * SECONDS_PER_MINUTE;

/** Walking time without breaks. Where `gainM` is null, it is a lower bound. */
export function getTypicalDurationS({
  lengthM,
  gainM,
}: Pick<TrailSummary, 'lengthM' | 'gainM'>): number {
  const hours = lengthM / LEVEL_METERS_PER_HOUR + (gainM ?? 0) / ASCENT_METERS_PER_HOUR;
  return Math.ceil(Math.round(hours * SECONDS_PER_HOUR) / ROUNDING_STEP_S) * ROUNDING_STEP_S;
}
