import { getBbox } from '@lodgepole/core/geo/bbox';
import type { Position } from '@lodgepole/core/geo/coordinates';
import type { MeasuredLine } from '@lodgepole/core/geo/measuredLine';
import CheapRuler from 'cheap-ruler';
import Flatbush from 'flatbush';

export interface Segment<Line> {
  line: Line;
  /** The index of `line` among the indexed lines. */
  lineIndex: number;
  ends: [Position, Position];
  /** Distances of `ends` from the start of `line`. */
  startM: number;
  endM: number;
}

/** A point on a line, as its distance from the line's start. */
export interface LineLocation<Line> {
  line: Line;
  distanceM: number;
}

/** The point of a segment that is nearest to a position, `offsetM` away. */
export interface Projection<Line> extends LineLocation<Line> {
  segment: Segment<Line>;
  offsetM: number;
}

export interface SegmentIndex<Line> {
  segmentsByLine: Map<Line, Segment<Line>[]>;
  /** The segments whose bounding box is within `radiusM` of that of `positions`. */
  findSegments(positions: Position[], radiusM: number): Segment<Line>[];
  /** One projection per segment within `radiusM`, nearest first. */
  findProjections(position: Position, radiusM: number): Projection<Line>[];
}

export function createRuler([, lat]: Position): CheapRuler {
  return new CheapRuler(lat, 'meters');
}

function projectOntoSegment<Line>(
  position: Position,
  segment: Segment<Line>,
  ruler: CheapRuler,
): Projection<Line> {
  const { t: fraction, dist: offsetM } = ruler.pointOnLine(segment.ends, position);
  return { line: segment.line, distanceM: getDistanceAlongM(segment, fraction), segment, offsetM };
}

/** Projects `position` onto each line of `segments` once, at its nearest segment. */
export function projectOntoLines<Line>(
  position: Position,
  segments: Segment<Line>[],
): Projection<Line>[] {
  const ruler = createRuler(position);
  const nearestByLine = new Map<Line, { segment: Segment<Line>; offsetM: number }>();
  for (const segment of segments) {
    const offsetM = ruler.pointToSegmentDistance(position, segment.ends[0], segment.ends[1]);
    const nearestOffsetM = nearestByLine.get(segment.line)?.offsetM ?? Infinity;
    if (offsetM < nearestOffsetM) nearestByLine.set(segment.line, { segment, offsetM });
  }
  return [...nearestByLine.values()].map(({ segment }) =>
    projectOntoSegment(position, segment, ruler),
  );
}

/** Exactly `startM` at fraction 0 and `endM` at 1. */
export function getDistanceAlongM({ startM, endM }: Segment<unknown>, fraction: number): number {
  return startM * (1 - fraction) + endM * fraction;
}

export function createSegmentIndex<Line extends MeasuredLine>(lines: Line[]): SegmentIndex<Line> {
  const segmentsByLine = new Map(lines.map((line, index) => [line, listSegments(line, index)]));
  const segments = [...segmentsByLine.values()].flat();
  // Flatbush cannot be empty.
  const tree = segments.length > 0 ? new Flatbush(segments.length) : null;
  for (const { ends } of segments) tree?.add(...getBbox(ends));
  tree?.finish();

  function findSegments(positions: Position[], radiusM: number): Segment<Line>[] {
    const bbox = getBbox(positions);
    const searchBbox = createRuler([bbox[0], bbox[1]]).bufferBBox(bbox, radiusM);
    const indexes = tree?.search(...searchBbox) ?? [];
    return indexes.map((index) => segments[index]).filter((segment) => segment !== undefined);
  }

  return {
    segmentsByLine,
    findSegments,
    findProjections(position, radiusM) {
      const ruler = createRuler(position);
      return findSegments([position], radiusM)
        .map((segment) => projectOntoSegment(position, segment, ruler))
        .filter(({ offsetM }) => offsetM <= radiusM)
        .sort(compareProjections);
    },
  };
}

/** The tree's own order depends on unrelated lines, so it must not decide a tie. */
function compareProjections(first: Projection<unknown>, second: Projection<unknown>): number {
  return first.offsetM - second.offsetM || first.segment.lineIndex - second.segment.lineIndex;
}

function listSegments<Line extends MeasuredLine>(line: Line, lineIndex: number): Segment<Line>[] {
  return line.positions.slice(1).map((end, index) => ({
    line,
    lineIndex,
    ends: [line.positions[index] ?? end, end],
    startM: line.distancesM[index] ?? 0,
    endM: line.distancesM[index + 1] ?? 0,
  }));
}
