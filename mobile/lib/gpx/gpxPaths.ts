import type { ProfilePoint, TrailDetail } from '@lodgepole/core/api/trails';
import type { Position } from '@lodgepole/core/geo/coordinates';
import { measureLine } from '@lodgepole/core/geo/measuredLine';
import type { GpxPath, GpxPoint } from '@lodgepole/core/gpx/gpxPath';
import type { PlannedRoute } from '@lodgepole/core/routes/plannedRoute';
import type { TrackPoint } from '@lodgepole/core/track/fix';
import { getHikePositions } from '@lodgepole/core/trails/hikePositions';
import { groupBy, zipWith } from 'es-toolkit';

import { interpolateElevationM } from '../elevation/profileSample';

function toGpxPoints(positions: Position[], profile: ProfilePoint[]): GpxPoint[] {
  return zipWith(positions, measureLine(positions).distancesM, ([lon, lat], distanceM) => ({
    lat,
    lon,
    elevationM: profile.length > 0 ? interpolateElevationM(profile, distanceM) : null,
    timeMs: null,
  }));
}

export function buildTrailGpxPath(trail: TrailDetail): GpxPath {
  const points = toGpxPoints(getHikePositions(trail), trail.elevationProfile);
  return { kind: 'trk', name: trail.name, segments: [points] };
}

export function buildRouteGpxPath(route: Omit<PlannedRoute, 'id'>): GpxPath {
  const points = toGpxPoints(route.geometry.coordinates, route.elevationProfile);
  return { kind: 'rte', name: route.name, segments: [points] };
}

/** Every stored point, with a new segment after each pause. */
export function buildHikeGpxPath(name: string, trackPoints: TrackPoint[]): GpxPath {
  const intervals = Object.values(groupBy(trackPoints, (point) => point.intervalIndex));
  const segments = intervals.map((points) =>
    points.map(({ lat, lon, altM, timeMs }) => ({ lat, lon, elevationM: altM, timeMs })),
  );
  return { kind: 'trk', name, segments };
}
