import type { Bbox, LatLon } from '../geo/coordinates';

/** An omitted `zoom` or `bearingDeg` keeps its current value. */
export type CameraTarget = { center: LatLon; zoom?: number; bearingDeg?: number } | { bbox: Bbox };

/** The edges of the map, in points, that other elements cover. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface Viewport {
  center: LatLon;
  zoom: number;
  bearingDeg: number;
  bbox: Bbox;
}

export const CONTINENTAL_US_BBOX: Bbox = [-125, 24.4, -66.9, 49.4];
