import isPointInRing from 'point-in-polygon';

import type { Alert } from '../api/alerts';
import { getBbox } from '../geo/bbox';
import { type Bbox, type LatLon, toPosition } from '../geo/coordinates';
import { getDistanceToLineM } from '../geo/distanceToLine';

export function isInArea(point: LatLon, area: Alert['area']): boolean {
  const position = toPosition(point);
  // A point in a hole is inside two rings.
  return area.coordinates.some(
    (rings) => rings.filter((ring) => isPointInRing(position, ring)).length === 1,
  );
}

/** 0 inside the area. */
export function getAreaDistanceM(point: LatLon, area: Alert['area']): number {
  if (isInArea(point, area)) return 0;
  return Math.min(...area.coordinates.flat().map((ring) => getDistanceToLineM(point, ring)));
}

/** For an area that crosses the antimeridian, the bbox of the side that has its label. */
export function getAreaBbox({ area, labelPosition }: Alert): Bbox {
  const positions = area.coordinates.flat(2);
  return getBbox([
    labelPosition,
    ...positions.filter(([lon]) => Math.abs(lon - labelPosition[0]) < 180),
  ]);
}
