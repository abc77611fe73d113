import { getPositionAlong } from '@lodgepole/core/geo/measuredLine';
import { DefaultMap } from 'mnemonist';

import type { NetworkLine } from './networkLine';
import {
  createSegmentIndex,
  getDistanceAlongM,
  type LineLocation,
  type Projection,
  type Segment,
  type SegmentIndex,
} from './segmentIndex';

/** The coarsest source is simplified at 22 m, which moves a line that far from its junctions. */
export const SNAP_DISTANCE_M = 25;
/** An end that met a removed duplicate must reach the line that replaced it. */
export const DUPLICATE_SNAP_DISTANCE_M = 75;
/** Coordinates are rounded to about 1 m, so points this near are one point. */
export const COINCIDENT_DISTANCE_M = 1.5;

/** A line that returns to itself closes a loop if the loop is this many times the gap. */
const MIN_LOOP_TO_GAP_RATIO = 15;

type Location = LineLocation<NetworkLine>;

/** Two locations that are the same place on the ground. */
export type Junction = [Location, Location];

/** Finds where the indexed lines cross, and where one ends on or just short of another. */
export function findJunctions(
  index: SegmentIndex<NetworkLine>,
  duplicateLines: NetworkLine[],
): Junction[] {
  const duplicateIndex = createSegmentIndex(duplicateLines);
  const junctions: Junction[] = [];
  const junctionsByLine = new DefaultMap<NetworkLine, Junction[]>(() => []);

  function addJunction([first, second]: Junction): void {
    junctions.push([first, second]);
    junctionsByLine.get(first.line).push([first, second]);
    junctionsByLine.get(second.line).push([second, first]);
  }

  findCrossings(index).forEach(addJunction);
  for (const line of index.segmentsByLine.keys()) {
    for (const distanceM of [0, line.lengthM]) {
      const end = { line, distanceM };
      const position = getPositionAlong(line, distanceM);
      const isOnDuplicate = duplicateIndex.findProjections(position, SNAP_DISTANCE_M).length > 0;
      const radiusM = isOnDuplicate ? DUPLICATE_SNAP_DISTANCE_M : SNAP_DISTANCE_M;
      const target = index
        .findProjections(position, radiusM)
        .find((candidate) => isSnapTarget(end, candidate, junctionsByLine.get(line)));
      if (target) addJunction([end, target]);
    }
  }
  return junctions;
}

function isSnapTarget(
  end: Location,
  candidate: Projection<NetworkLine>,
  lineJunctions: Junction[],
): boolean {
  const getSeparationM = ({ distanceM }: Location): number => Math.abs(distanceM - end.distanceM);
  if (candidate.line === end.line) {
    const minLoopLengthM = Math.max(SNAP_DISTANCE_M, MIN_LOOP_TO_GAP_RATIO * candidate.offsetM);
    return getSeparationM(candidate) > minLoopLengthM;
  }
  if (candidate.offsetM <= COINCIDENT_DISTANCE_M) return true;
  // The tip of a short spur, or of an overshoot, is still near the line that it has just met.
  return !lineJunctions.some(
    ([own, other]) =>
      other.line === candidate.line &&
      getSeparationM(own) <= SNAP_DISTANCE_M + 2 * candidate.offsetM,
  );
}

function findCrossings(index: SegmentIndex<NetworkLine>): Junction[] {
  const crossings: Junction[] = [];
  for (const segment of [...index.segmentsByLine.values()].flat()) {
    for (const other of index.findSegments(segment.ends, 0)) {
      const crossing = other.lineIndex < segment.lineIndex && intersectSegments(segment, other);
      if (crossing) crossings.push(crossing);
    }
  }
  return crossings;
}

function intersectSegments(
  first: Segment<NetworkLine>,
  second: Segment<NetworkLine>,
): Junction | null {
  const [[x1, y1], [x2, y2]] = first.ends;
  const [[x3, y3], [x4, y4]] = second.ends;
  // Parallel segments have determinant 0, and their fractions fail the range check.
  const determinant = (x2 - x1) * (y4 - y3) - (y2 - y1) * (x4 - x3);
  const firstFraction = ((x3 - x1) * (y4 - y3) - (y3 - y1) * (x4 - x3)) / determinant;
  const secondFraction = ((x3 - x1) * (y2 - y1) - (y3 - y1) * (x2 - x1)) / determinant;
  if (![firstFraction, secondFraction].every((value) => value >= 0 && value <= 1)) return null;
  return [
    { line: first.line, distanceM: getDistanceAlongM(first, firstFraction) },
    { line: second.line, distanceM: getDistanceAlongM(second, secondFraction) },
  ];
}
