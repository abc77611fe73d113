import { clamp } from 'es-toolkit';

import { type Position, toLatLon } from './coordinates';
import { getDistanceM } from './distance';

/** A line with the distance from its start to each vertex. */
export interface MeasuredLine {
  positions: Position[];
  distancesM: number[];
  lengthM: number;
}

export function measureLine(positions: Position[]): MeasuredLine {
  let lengthM = 0;
  const distancesM = positions.map((position, index) => {
    lengthM += getDistanceM(toLatLon(positions[index - 1] ?? position), toLatLon(position));
    return lengthM;
  });
  return { positions, distancesM, lengthM };
}

/** The index of the last vertex at or before `distanceM`, by binary search. */
function findVertexIndex({ distancesM }: MeasuredLine, distanceM: number): number {
  let low = 0;
  let high = distancesM.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if ((distancesM[middle] ?? Infinity) <= distanceM) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** The position `distanceM` from the start, clamped to the ends. */
export function getPositionAlong(line: MeasuredLine, distanceM: number): Position {
  const index = findVertexIndex(line, distanceM);
  const start = line.positions[index];
  if (!start) throw new RangeError('line.positions must not be empty');
  const end = line.positions[index + 1] ?? start;
  const startM = line.distancesM[index] ?? 0;
  const segmentLengthM = (line.distancesM[index + 1] ?? startM) - startM;
  const fraction = segmentLengthM > 0 ? clamp((distanceM - startM) / segmentLengthM, 0, 1) : 0;
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

/** The part of the line from `startM` to `endM`. */
export function sliceLine(line: MeasuredLine, startM: number, endM: number): Position[] {
  return [
    getPositionAlong(line, startM),
    ...line.positions.slice(findVertexIndex(line, startM) + 1, findVertexIndex(line, endM) + 1),
    getPositionAlong(line, endM),
  ];
}
