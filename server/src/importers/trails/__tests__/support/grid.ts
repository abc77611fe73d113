import type { Position } from '@lodgepole/core/geo/coordinates';

/** Meters east and north of 120° W, 38° N, in California. */
export type GridPoint = [eastM: number, northM: number];

const METERS_PER_DEGREE_LAT = 111_195.08;
const METERS_PER_DEGREE_LON = 87_622.92;

export function fromGrid([eastM, northM]: GridPoint): Position {
  return [-120 + eastM / METERS_PER_DEGREE_LON, 38 + northM / METERS_PER_DEGREE_LAT];
}

export function toGrid([lon, lat]: Position): GridPoint {
  return [
    Math.round((lon + 120) * METERS_PER_DEGREE_LON),
    Math.round((lat - 38) * METERS_PER_DEGREE_LAT),
  ];
}

/** Parses grid points that are written as in an SVG polyline: `0,0 0,500 200,900`. */
export function parseGridLine(points: string): Position[] {
  return points.split(' ').map((point) => fromGrid(point.split(',').map(Number) as GridPoint));
}

export function buildLineFeature(properties: object, points: string) {
  return {
    type: 'Feature' as const,
    properties,
    geometry: { type: 'LineString' as const, coordinates: parseGridLine(points) },
  };
}

export function buildGeoJson(features: object[]) {
  return JSON.stringify({ type: 'FeatureCollection', features });
}
