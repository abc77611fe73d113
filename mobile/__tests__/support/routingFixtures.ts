import type { RouteRequest, RouteResponse } from '@lodgepole/core/api/routing';
import { toPosition } from '@lodgepole/core/geo/coordinates';

const STOPS = [
  { lat: 38.9, lon: -120.1 },
  { lat: 38.929, lon: -120.1 },
];

export const ROUTE_REQUEST: RouteRequest = { stops: STOPS, avoidPrivateLand: true };

/** A route of 2.0 miles. */
export function buildRouteResponse(overrides: Partial<RouteResponse> = {}): RouteResponse {
  return {
    geometry: { type: 'LineString', coordinates: STOPS.map(toPosition) },
    distanceM: 3225,
    gainM: 300,
    elevationProfile: [
      { distanceM: 0, elevationM: 2000 },
      { distanceM: 3225, elevationM: 2300 },
    ],
    stops: STOPS.map((stop, index) => ({
      ...stop,
      distanceM: index * 3225,
      trailName: 'Summit Trail',
    })),
    landStretches: [
      { startM: 0, endM: 3225, status: 'no_record', parcel: null, warning: 'no_record' },
    ],
    detourM: 0,
    mainTrailName: 'Summit Trail',
    ...overrides,
  };
}
