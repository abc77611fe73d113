import { clamp } from 'es-toolkit';

import type { LandCell } from '../api/land';
import type { LatLon, Position } from '../geo/coordinates';
import { EARTH_RADIUS_M, toRadians } from '../geo/distance';

/** Cell coordinates are microdegrees, about 0.1 m. */
export const UNITS_PER_DEGREE = 1_000_000;

const METERS_PER_UNIT = toRadians(1 / UNITS_PER_DEGREE) * EARTH_RADIUS_M;

export type Rings = LandCell['pieces'][number]['rings'];

type EdgeVisitor = (startX: number, startY: number, endX: number, endY: number) => void;

function toCellPoint({ bbox }: LandCell, { lat, lon }: LatLon): { x: number; y: number } {
  return { x: (lon - bbox[0]) * UNITS_PER_DEGREE, y: (lat - bbox[1]) * UNITS_PER_DEGREE };
}

export function fromCellPoint({ bbox }: LandCell, x: number, y: number): Position {
  return [
    Math.round(bbox[0] * UNITS_PER_DEGREE + x) / UNITS_PER_DEGREE,
    Math.round(bbox[1] * UNITS_PER_DEGREE + y) / UNITS_PER_DEGREE,
  ];
}

/** Allocates nothing per edge, since a phone runs it on every location fix. */
export function visitEdges(rings: Rings, visitEdge: EdgeVisitor): void {
  for (const ring of rings) {
    for (let index = 0; index + 3 < ring.length; index += 2) {
      visitEdge(ring[index] ?? 0, ring[index + 1] ?? 0, ring[index + 2] ?? 0, ring[index + 3] ?? 0);
    }
  }
}

/** Ray casting with the even-odd rule, so holes need no marking. */
export function isInRings(cell: LandCell, rings: Rings, point: LatLon): boolean {
  const { x, y } = toCellPoint(cell, point);
  let isInside = false;
  visitEdges(rings, (startX, startY, endX, endY) => {
    const spansRay = startY > y !== endY > y;
    if (spansRay && x < startX + ((y - startY) / (endY - startY)) * (endX - startX)) {
      isInside = !isInside;
    }
  });
  return isInside;
}

/** Distance to the nearest edge, in the plane that is tangent to the earth at `point`. */
export function getRingsDistanceM(cell: LandCell, rings: Rings, point: LatLon): number {
  const { x, y } = toCellPoint(cell, point);
  const scaleX = Math.cos(toRadians(point.lat));
  let minSquaredDistance = Infinity;
  visitEdges(rings, (startX, startY, endX, endY) => {
    const edgeX = (endX - startX) * scaleX;
    const edgeY = endY - startY;
    const offsetX = (x - startX) * scaleX;
    const offsetY = y - startY;
    const fraction = clamp((offsetX * edgeX + offsetY * edgeY) / (edgeX ** 2 + edgeY ** 2), 0, 1);
    const squaredDistance = (offsetX - fraction * edgeX) ** 2 + (offsetY - fraction * edgeY) ** 2;
    if (squaredDistance < minSquaredDistance) minSquaredDistance = squaredDistance;
  });
  return Math.sqrt(minSquaredDistance) * METERS_PER_UNIT;
}

/** Keeps a crossing exactly at a vertex from being lost to rounding on both of its edges. */
const EDGE_FRACTION_TOLERANCE = 1e-9;

/** The fractions of the segment, between 0 and 1, at which it crosses an edge. */
export function listCrossings(cell: LandCell, rings: Rings, from: LatLon, to: LatLon): number[] {
  const origin = toCellPoint(cell, from);
  const segmentX = (to.lon - from.lon) * UNITS_PER_DEGREE;
  const segmentY = (to.lat - from.lat) * UNITS_PER_DEGREE;
  const fractions: number[] = [];
  visitEdges(rings, (startX, startY, endX, endY) => {
    const edgeX = endX - startX;
    const edgeY = endY - startY;
    const determinant = segmentX * edgeY - segmentY * edgeX;
    if (determinant === 0) return;
    const offsetX = startX - origin.x;
    const offsetY = startY - origin.y;
    const fraction = (offsetX * edgeY - offsetY * edgeX) / determinant;
    const edgeFraction = (offsetX * segmentY - offsetY * segmentX) / determinant;
    const isOnEdge =
      edgeFraction >= -EDGE_FRACTION_TOLERANCE && edgeFraction <= 1 + EDGE_FRACTION_TOLERANCE;
    if (isOnEdge && fraction > 0 && fraction < 1) fractions.push(fraction);
  });
  return fractions;
}
