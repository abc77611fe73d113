import { range, windowed } from 'es-toolkit';

import { createNoise } from './noise';
import type { PointKm } from './sampleArea';

export function getDistanceKm(from: PointKm, to: PointKm): number {
  return Math.sqrt((to[0] - from[0]) ** 2 + (to[1] - from[1]) ** 2);
}

function interpolatePoint(from: PointKm, to: PointKm, fraction: number): PointKm {
  return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
}

export function listSegments<Vertex>(vertices: Vertex[]): [Vertex, Vertex][] {
  return windowed(vertices, 2) as [Vertex, Vertex][];
}

/** Chaikin's corner cutting. The end points stay in place. */
export function smoothLine(points: PointKm[], passCount: number): PointKm[] {
  if (passCount === 0) return points;
  const innerPoints = listSegments(points).flatMap(([from, to]) => [
    interpolatePoint(from, to, 0.25),
    interpolatePoint(from, to, 0.75),
  ]);
  return smoothLine([...points.slice(0, 1), ...innerPoints, ...points.slice(-1)], passCount - 1);
}

export function densifyLine(points: PointKm[], maxSpacingKm: number): PointKm[] {
  const leadingPoints = listSegments(points).flatMap(([from, to]) => {
    const stepCount = Math.ceil(getDistanceKm(from, to) / maxSpacingKm);
    return range(stepCount).map((step) => interpolatePoint(from, to, step / stepCount));
  });
  return [...leadingPoints, ...points.slice(-1)];
}

const getEastOffset = createNoise('east offset', 1.3, 3);
const getSouthOffset = createNoise('south offset', 1.3, 3);

/** Displaces a point by smooth noise, which turns straight lines and ellipses into natural shapes. */
export function warpPoint(point: PointKm, amplitudeKm: number): PointKm {
  return [
    point[0] + amplitudeKm * getEastOffset(point),
    point[1] + amplitudeKm * getSouthOffset(point),
  ];
}

export function buildRectangle(
  west: number,
  north: number,
  east: number,
  south: number,
): PointKm[] {
  return [
    [west, north],
    [west, south],
    [east, south],
    [east, north],
  ];
}
