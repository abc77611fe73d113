import type { Trail } from '@lodgepole/core/api/trails';
import type { LatLon } from '@lodgepole/core/geo/coordinates';
import { getDistanceToLineM } from '@lodgepole/core/geo/distanceToLine';
import { formatProximity, type UnitSystem } from '@lodgepole/core/units/length';

/** Below this, the errors of the fix and of the simplified line are as large as the distance. */
const MIN_DISTANCE_M = 50;

/** `0.4 mi away`, or `You’re here`. */
export function formatDistanceAway(distanceM: number, units: UnitSystem): string {
  return distanceM < MIN_DISTANCE_M ? 'You’re here' : `${formatProximity(distanceM, units)} away`;
}

/** The distance from the hiker. `trail.distanceM` is from the map center, which can be anywhere. */
export function formatTrailProximity(trail: Trail, location: LatLon, units: UnitSystem): string {
  return formatDistanceAway(getDistanceToLineM(location, trail.geometry.coordinates), units);
}
