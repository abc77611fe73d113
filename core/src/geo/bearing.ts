import CheapRuler from 'cheap-ruler';

import { type LatLon, toPosition } from './coordinates';

const COMPASS_DIRECTIONS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
] as const;

/** From 0 up to 360. */
export function normalizeBearingDeg(bearingDeg: number): number {
  return ((bearingDeg % 360) + 360) % 360;
}

/** Clockwise from true north, on a plane. At 100 km it is within about half a degree. */
export function getBearingDeg(from: LatLon, to: LatLon): number {
  const ruler = new CheapRuler((from.lat + to.lat) / 2);
  return normalizeBearingDeg(ruler.bearing(toPosition(from), toPosition(to)));
}

/** The turn from `headingDeg` to `bearingDeg`: from -180 (left) up to 180 (right). */
export function getBearingOffsetDeg(headingDeg: number, bearingDeg: number): number {
  return normalizeBearingDeg(bearingDeg - headingDeg + 180) - 180;
}

export function getCompassDirection(bearingDeg: number): string {
  const index = Math.round((normalizeBearingDeg(bearingDeg) / 360) * COMPASS_DIRECTIONS.length);
  return COMPASS_DIRECTIONS[index] ?? 'north';
}
