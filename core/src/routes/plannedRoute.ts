import type { ProfilePoint } from '../api/trails';
import type { LatLon, LineString } from '../geo/coordinates';

export interface PlannedRoute {
  id: string;
  name: string;
  /** Empty for an imported route. */
  stops: LatLon[];
  /** The option that the route was planned with. Absent for an imported route. */
  avoidPrivateLand?: boolean;
  geometry: LineString;
  distanceM: number;
  /** Null where the route has no elevations. */
  gainM: number | null;
  /** Empty where `gainM` is null. */
  elevationProfile: ProfilePoint[];
}
