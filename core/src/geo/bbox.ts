import { clamp } from 'es-toolkit';

import type { Bbox, LatLon, Position } from './coordinates';
import { getDistanceM, METERS_PER_DEGREE, toRadians } from './distance';

/** `positions` must not be empty. */
export function getBbox(positions: Iterable<Position>): Bbox {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lon, lat] of positions) {
    west = Math.min(west, lon);
    south = Math.min(south, lat);
    east = Math.max(east, lon);
    north = Math.max(north, lat);
  }
  return [west, south, east, north];
}

export function getBboxCenter([west, south, east, north]: Bbox): LatLon {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

export function isInBbox({ lat, lon }: LatLon, [west, south, east, north]: Bbox): boolean {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}

/** 0 for a point inside the bbox. */
export function getDistanceToBboxM(point: LatLon, [west, south, east, north]: Bbox): number {
  return getDistanceM(point, {
    lat: clamp(point.lat, south, north),
    lon: clamp(point.lon, west, east),
  });
}

/** Returns null when the boxes are disjoint. */
export function intersectBboxes(first: Bbox, second: Bbox): Bbox | null {
  const west = Math.max(first[0], second[0]);
  const south = Math.max(first[1], second[1]);
  const east = Math.min(first[2], second[2]);
  const north = Math.min(first[3], second[3]);
  return west <= east && south <= north ? [west, south, east, north] : null;
}

/** The bbox of the circle around a point. It is not wrapped at the antimeridian. */
export function getBboxAround({ lat, lon }: LatLon, radiusM: number): Bbox {
  const latRadiusDeg = radiusM / METERS_PER_DEGREE;
  const lonRadiusDeg = latRadiusDeg / Math.cos(toRadians(lat));
  return [lon - lonRadiusDeg, lat - latRadiusDeg, lon + lonRadiusDeg, lat + latRadiusDeg];
}

/** Moves each edge outward by `marginM`. It is not wrapped at the antimeridian. */
export function expandBbox([west, south, east, north]: Bbox, marginM: number): Bbox {
  // A distance spans the most longitude at the edge nearest to the pole.
  const lat = Math.max(Math.abs(south), Math.abs(north));
  const [, , lonMarginDeg, outerLat] = getBboxAround({ lat, lon: 0 }, marginM);
  const latMarginDeg = outerLat - lat;
  return [west - lonMarginDeg, south - latMarginDeg, east + lonMarginDeg, north + latMarginDeg];
}
