import simplify from 'simplify-js';

import type { Position } from './coordinates';
import { EARTH_RADIUS_M, toRadians } from './distance';

/** Douglas-Peucker: keeps both ends, and stays within `toleranceM` of every input vertex. */
export function simplifyLine(positions: Position[], toleranceM: number): Position[] {
  const parallelRadiusM = EARTH_RADIUS_M * Math.cos(toRadians(positions[0]?.[1] ?? 0));
  const points = positions.map((position) => ({
    x: toRadians(position[0]) * parallelRadiusM,
    y: toRadians(position[1]) * EARTH_RADIUS_M,
    position,
  }));
  return simplify(points, toleranceM, true).map(({ position }) => position);
}
