import simplify from 'simplify-js';

import type { Position } from './coordinates';
import { EARTH_RADIUS_M, toRadians } from './distance';

/** Douglas-Peucker: keeps both ends, and stays within `toleranceM` of every input vertex. */
export function simplifyLine(positions: Position[], toleranceM: number): Position[] {
  const parallelRadiusM = EARTH_RADIUS_M * Math.cos(toRadians(positions[0]?.[1] ?? 0));
  const points = positions.map(([lon, lat]) => ({
    x: toRadians(lon) * parallelRadiusM,
    y: toRadians(lat) * EARTH_RADIUS_M,
  }));
  const keptPoints = new Set(simplify(points, toleranceM, true));
  const isKeptByIndex = points.map((point) => keptPoints.has(point));
  return positions.filter((_position, index) => isKeptByIndex[index]);
}
