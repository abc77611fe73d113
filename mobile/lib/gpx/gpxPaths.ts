import type { ProfilePoint, TrailDetail } from '@lodgepole/core/api/trails';
import type { Position } from '@lodgepole/core/geo/coordinates';
import { measureLine } from '@lodgepole/core/geo/measuredLine';
import type { GpxPath, GpxPoint } from '@lodgepole/core/gpx/gpxPath';
import { getHikePositions } from '@lodgepole/core/trails/hikePositions';
import { zipWith } from 'es-toolkit';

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
