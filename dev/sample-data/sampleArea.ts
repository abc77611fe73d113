import { type Bbox, type LatLon, type Position, toLatLon } from '@lodgepole/core/geo/coordinates';
import { round } from 'es-toolkit';

/** Kilometers east and south of the area's northwest corner. */
export type PointKm = [eastKm: number, southKm: number];

export const AREA_SIZE_KM = 20;

/** A square of AREA_SIZE_KM in central Idaho. Everything in it is fictional. */
export const SAMPLE_BBOX: Bbox = [-114.9, 44.62, -114.647, 44.8];

export const START_POINT: PointKm = [13.55, 9.35];

export function toSamplePosition([eastKm, southKm]: PointKm): Position {
  const [west, south, east, north] = SAMPLE_BBOX;
  return [
    round(west + ((east - west) * eastKm) / AREA_SIZE_KM, 6),
    round(north - ((north - south) * southKm) / AREA_SIZE_KM, 6),
  ];
}

/** Osprey Lake Trailhead, where the preview's position starts. */
export const SAMPLE_START_POSITION: LatLon = toLatLon(toSamplePosition(START_POINT));
