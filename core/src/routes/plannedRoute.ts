import type { ProfilePoint } from '../api/trails';
import type { LatLon, LineString } from '../geo/coordinates';

export interface PlannedRoute {
  id: string;
  name: string;
  /** Empty for an imported route. */
  stops: LatLon[];
  geometry: LineString;
  distanceM: number;
  /** Null where the route has no elevations. */
  gainM: number | null;
  /** Empty where `gainM` is null. */
  elevationProfile: ProfilePoint[];
}
