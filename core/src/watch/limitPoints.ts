import { type LatLon, toPosition } from '../geo/coordinates';
import { simplifyLine } from '../geo/simplifyLine';

const INITIAL_TOLERANCE_M = 0.5;

/** Small enough that the result uses most of the allowed points. */
const TOLERANCE_GROWTH_FACTOR = 1.5;

/** Simplifies a line until it has at most `maxCount` points, which must be 2 or more. */
export function limitPoints<Point extends LatLon>(points: Point[], maxCount: number): Point[] {
  const pointsByPosition = new Map(points.map((point) => [toPosition(point), point]));
  let positions = [...pointsByPosition.keys()];
  let toleranceM = INITIAL_TOLERANCE_M;
  while (positions.length > maxCount) {
    positions = simplifyLine(positions, toleranceM);
    toleranceM *= TOLERANCE_GROWTH_FACTOR;
  }
  return positions.flatMap((position) => pointsByPosition.get(position) ?? []);
}
