import type { Bbox } from '../geo/coordinates';
import { EARTH_RADIUS_M, toRadians } from '../geo/distance';
import { METERS_PER_KILOMETER } from '../units/length';

export const MAX_REGION_AREA_KM2 = 40_000;

/** The area on the sphere. */
export function getBboxAreaKm2([west, south, east, north]: Bbox): number {
  const radiusKm = EARTH_RADIUS_M / METERS_PER_KILOMETER;
  const sineDifference = Math.sin(toRadians(north)) - Math.sin(toRadians(south));
  return radiusKm ** 2 * toRadians(east - west) * sineDifference;
}
