import { range } from 'es-toolkit';

import { type Position, toLatLon } from './coordinates';
import { getDistanceM } from './distance';

/** The same line, with vertices added so that no segment is longer than `maxSegmentLengthM`. */
export function subdivideLine(positions: Position[], maxSegmentLengthM: number): Position[] {
  return positions.flatMap((start, index) => {
    const end = positions[index + 1];
    if (!end) return [start];
    const partCount = Math.ceil(getDistanceM(toLatLon(start), toLatLon(end)) / maxSegmentLengthM);
    return range(partCount).map((partIndex): Position => [
      start[0] + ((end[0] - start[0]) * partIndex) / partCount,
      start[1] + ((end[1] - start[1]) * partIndex) / partCount,
    ]);
  });
}
