import type { LatLon } from './coordinates';

/** IUGG mean radius. */
export const EARTH_RADIUS_M = 6_371_008.8;

export function toRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

/** Along a meridian. */
export const METERS_PER_DEGREE = EARTH_RADIUS_M * toRadians(1);

/** Haversine distance. */
export function getDistanceM(from: LatLon, to: LatLon): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
