import type { LatLon } from './coordinates';

/** Five decimals of a degree are about a meter. */
const FRACTION_DIGIT_COUNT = 5;

/** Decimal degrees with an ASCII minus sign, which map apps and dispatchers accept as pasted. */
export function formatCoordinates({ lat, lon }: LatLon): string {
  return `${lat.toFixed(FRACTION_DIGIT_COUNT)}, ${lon.toFixed(FRACTION_DIGIT_COUNT)}`;
}
