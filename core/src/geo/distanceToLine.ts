import CheapRuler from 'cheap-ruler';

import { type LatLon, type Position, toLatLon, toPosition } from './coordinates';
import { getDistanceM } from './distance';

/** The distance to the nearest point of the line, which need not be a vertex. */
export function getDistanceToLineM(from: LatLon, positions: Position[]): number {
  const { point } = new CheapRuler(from.lat).pointOnLine(positions, toPosition(from));
  return getDistanceM(from, toLatLon(point));
}
