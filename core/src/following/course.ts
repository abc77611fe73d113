import type { ProfilePoint, RouteType } from '../api/trails';
import type { Position } from '../geo/coordinates';

/** A line that a hiker follows: a trail, a saved route, or the way back. */
export interface Course {
  name: string;
  trailId: string | null;
  /** The whole walk, including an out-and-back return. At least two. */
  positions: Position[];
  /** Spans `positions`. Empty where elevations are unknown. */
  elevationProfile: ProfilePoint[];
  routeType: RouteType;
}
