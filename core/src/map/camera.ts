import type { Bbox, LatLon } from '../geo/coordinates';

/** An omitted `zoom` or `bearingDeg` keeps its current value. A `bbox` is shown north up. */
export type CameraTarget = { center: LatLon; zoom?: number; bearingDeg?: number } | { bbox: Bbox };

/** The state of the renderer. `center` is the middle of the whole view, covered edges included. */
export interface Camera {
  center: LatLon;
  zoom: number;
  bearingDeg: number;
}

/** The edges of the map, in points, that other elements cover. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** In points. */
export interface MapSize {
  width: number;
  height: number;
}

/** In points from the top left corner of the map view. */
export interface ScreenPoint {
  x: number;
  y: number;
}

/** What the hiker sees: `center` and `bbox` describe the part of the view inside its padding. */
export interface Viewport extends Camera {
  bbox: Bbox;
}

export const MIN_MAP_ZOOM = 1.5;
export const MAX_MAP_ZOOM = 18;

export const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };

export const CONTINENTAL_US_BBOX: Bbox = [-125, 24.4, -66.9, 49.4];
