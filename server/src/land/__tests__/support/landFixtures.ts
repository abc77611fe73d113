import type { Bbox, LatLon, Position } from '@lodgepole/core/geo/coordinates';
import { range } from 'es-toolkit';

export const FOREST_FIELDS = {
  Category: 'Fee',
  Own_Name: 'USFS',
  Mang_Name: 'USFS',
  Unit_Nm: 'Test National Forest',
};
export const PARK_FIELDS = {
  Category: 'Fee',
  Own_Name: 'SPR',
  Unit_Nm: 'Test State Park',
  Pub_Access: 'OA',
};
export const CLOSED_FIELDS = {
  Category: 'Fee',
  Own_Name: 'RWD',
  Unit_Nm: 'Test Watershed',
  Pub_Access: 'XA',
};
export const PRIVATE_FIELDS = { Category: 'Fee', Own_Name: 'PVT', Unit_Nm: 'Jane Doe Ranch' };
export const WILDERNESS_FIELDS = {
  Category: 'Designation',
  Own_Name: 'DESG',
  Des_Tp: 'WA',
  Unit_Nm: 'Test Wilderness',
  Pub_Access: 'OA',
};

/** Fixtures use hundredths of a degree from 120° W, 39° N: 864 m east and 1,112 m north. */
export function toPoint(x: number, y: number): LatLon {
  return { lon: -120 + x / 100, lat: 39 + y / 100 };
}

function toFixturePosition(x: number, y: number): Position {
  const { lon, lat } = toPoint(x, y);
  return [lon, lat];
}

export function toBbox(minX: number, minY: number, maxX: number, maxY: number): Bbox {
  return [...toFixturePosition(minX, minY), ...toFixturePosition(maxX, maxY)];
}

export function buildRectangle(minX: number, minY: number, maxX: number, maxY: number): Position[] {
  const [west, south, east, north] = toBbox(minX, minY, maxX, maxY);
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

/** An unclosed ring. */
export function buildCircle(x: number, y: number, radius: number, vertexCount: number): Position[] {
  return range(vertexCount).map((index) => {
    const angle = (2 * Math.PI * index) / vertexCount;
    return toFixturePosition(x + radius * Math.cos(angle), y + radius * Math.sin(angle));
  });
}

export function buildRing(...vertices: [x: number, y: number][]): Position[] {
  return vertices.map(([x, y]) => toFixturePosition(x, y));
}

export function buildFeature(properties: object, ...rings: Position[][]) {
  return { type: 'Feature', properties, geometry: { type: 'Polygon', coordinates: rings } };
}

export function toGeoJson(features: object[]): string {
  return JSON.stringify({ type: 'FeatureCollection', features });
}
