import { getPositionAlong, measureLine, sliceLine } from '@lodgepole/core/geo/measuredLine';
import { groupBy, range, sumBy } from 'es-toolkit';

import type { NetworkLine } from './networkLine';
import {
  createRuler,
  createSegmentIndex,
  getDistanceAlongM,
  projectOntoLines,
  type Segment,
  type SegmentIndex,
} from './segmentIndex';

interface Tolerance {
  /** A parallel line this near is evidence of a duplicate. */
  matchM: number;
  /** Between matches, a duplicate may stray this far. */
  corridorM: number;
}

/** Agency lines that were traced from paper maps lie this far from a GPS track. */
const OTHER_SOURCE_TOLERANCE: Tolerance = { matchM: 40, corridorM: 150 };
export const MAX_DUPLICATE_OFFSET_M = 400;
/** An equal name is evidence too, and covers a trail that has been rerouted since. */
const NAMESAKE_TOLERANCE: Tolerance = { matchM: 150, corridorM: MAX_DUPLICATE_OFFSET_M };

const SAMPLE_LENGTH_M = 15;
const MAX_PARALLEL_ANGLE_DEG = 35;
/** Two trails that fork at a narrow angle match for less than this. */
const MIN_MATCH_LENGTH_M = 100;
const MIN_MATCH_FRACTION = 0.3;

interface Span {
  startM: number;
  endM: number;
}

/** A short span of a line, compared with the lines that outrank it. */
interface Sample extends Span {
  isInCorridor: boolean;
  /** The distance to the nearest match. Infinity where there is none. */
  matchOffsetM: number;
}

export interface Conflation {
  /** Each stretch of ground, once. */
  distinctLines: NetworkLine[];
  /** The parts that repeat an earlier line. */
  duplicateLines: NetworkLine[];
}

/** Cuts out of each line the parts that follow a line before it in `lines`. */
export function conflateLines(lines: NetworkLine[]): Conflation {
  const distinctLines: NetworkLine[] = [];
  const duplicateLines: NetworkLine[] = [];
  for (const sourceLines of Object.values(groupBy(lines, ({ sourceRank }) => sourceRank))) {
    const betterSourceIndex = createSegmentIndex(distinctLines);
    const sourceIndex = createSegmentIndex(sourceLines);
    for (const [line, segments] of sourceIndex.segmentsByLine) {
      const samples = segments.flatMap((segment) =>
        sampleSegment(segment, findCandidates(segment, betterSourceIndex, sourceIndex)),
      );
      const duplicateSpans = listCorridorRuns(samples).flatMap(
        (run) => findDuplicateSpan(run, line) ?? [],
      );
      duplicateLines.push(...cutSpans(line, duplicateSpans));
      distinctLines.push(...cutSpans(line, invertSpans(duplicateSpans, line.lengthM)));
    }
  }
  return { distinctLines, duplicateLines };
}

function getTolerance(line: NetworkLine, otherLine: NetworkLine): Tolerance {
  if (line.sourceRank === otherLine.sourceRank) {
    return { matchM: line.precisionM, corridorM: 2 * line.precisionM };
  }
  const isNamesake = line.nameKey !== null && line.nameKey === otherLine.nameKey;
  return isNamesake ? NAMESAKE_TOLERANCE : OTHER_SOURCE_TOLERANCE;
}

/** The near segments of the lines that outrank the line of `segment`. */
function findCandidates(
  { line, lineIndex, ends }: Segment<NetworkLine>,
  betterSourceIndex: SegmentIndex<NetworkLine>,
  sourceIndex: SegmentIndex<NetworkLine>,
): Segment<NetworkLine>[] {
  const sourceCandidates = sourceIndex
    .findSegments(ends, getTolerance(line, line).corridorM)
    .filter((other) => other.lineIndex < lineIndex);
  return betterSourceIndex.findSegments(ends, MAX_DUPLICATE_OFFSET_M).concat(sourceCandidates);
}

function sampleSegment(
  segment: Segment<NetworkLine>,
  candidates: Segment<NetworkLine>[],
): Sample[] {
  const { startM, endM } = segment;
  if (candidates.length === 0) {
    return [{ startM, endM, isInCorridor: false, matchOffsetM: Infinity }];
  }
  const sampleCount = Math.ceil((endM - startM) / SAMPLE_LENGTH_M);
  return range(sampleCount).map((sampleIndex) => {
    const span = {
      startM: getDistanceAlongM(segment, sampleIndex / sampleCount),
      endM: getDistanceAlongM(segment, (sampleIndex + 1) / sampleCount),
    };
    return compareSpan(span, segment, candidates);
  });
}

function compareSpan(
  { startM, endM }: Span,
  segment: Segment<NetworkLine>,
  candidates: Segment<NetworkLine>[],
): Sample {
  const midpoint = getPositionAlong(segment.line, (startM + endM) / 2);
  const sample = { startM, endM, isInCorridor: false, matchOffsetM: Infinity };
  for (const nearest of projectOntoLines(midpoint, candidates)) {
    const { matchM, corridorM } = getTolerance(segment.line, nearest.line);
    // A line that continues past the end of another is near it, but does not repeat it.
    const isAlongside = nearest.distanceM > 0 && nearest.distanceM < nearest.line.lengthM;
    sample.isInCorridor ||= nearest.offsetM < (isAlongside ? corridorM : SAMPLE_LENGTH_M);
    if (isAlongside && nearest.offsetM < matchM && isParallel(segment, nearest.segment)) {
      sample.matchOffsetM = Math.min(sample.matchOffsetM, nearest.offsetM);
    }
  }
  return sample;
}

function isParallel(first: Segment<unknown>, second: Segment<unknown>): boolean {
  const ruler = createRuler(first.ends[0]);
  const angleDeg = Math.abs(ruler.bearing(...first.ends) - ruler.bearing(...second.ends)) % 180;
  return Math.min(angleDeg, 180 - angleDeg) <= MAX_PARALLEL_ANGLE_DEG;
}

function listCorridorRuns(samples: Sample[]): Sample[][] {
  const runs: Sample[][] = [];
  for (const [index, sample] of samples.entries()) {
    if (!sample.isInCorridor) continue;
    if (!samples[index - 1]?.isInCorridor) runs.push([]);
    runs.at(-1)?.push(sample);
  }
  return runs;
}

function findDuplicateSpan(run: Sample[], line: NetworkLine): Span | null {
  const matches = run.filter(({ matchOffsetM }) => Number.isFinite(matchOffsetM));
  // The span ends where the two lines are close, so that the rest of the line can join there.
  const closeMatches = matches.filter(
    ({ matchOffsetM }) => matchOffsetM < OTHER_SOURCE_TOLERANCE.matchM,
  );
  const firstMatch = closeMatches[0] ?? matches[0];
  const lastMatch = closeMatches.at(-1) ?? matches.at(-1);
  if (!firstMatch || !lastMatch) return null;

  const startM = run[0]?.startM === 0 ? 0 : firstMatch.startM;
  const endM = run.at(-1)?.endM === line.lengthM ? line.lengthM : lastMatch.endM;
  const matchLengthM = sumBy(matches, (match) => match.endM - match.startM);
  const isDuplicate =
    matchLengthM >= Math.min(MIN_MATCH_LENGTH_M, line.lengthM / 2) &&
    matchLengthM >= MIN_MATCH_FRACTION * (endM - startM);
  return isDuplicate ? { startM, endM } : null;
}

function invertSpans(spans: Span[], lengthM: number): Span[] {
  return range(spans.length + 1)
    .map((index) => ({
      startM: spans[index - 1]?.endM ?? 0,
      endM: spans[index]?.startM ?? lengthM,
    }))
    .filter(({ startM, endM }) => endM > startM);
}

function cutSpans(line: NetworkLine, spans: Span[]): NetworkLine[] {
  return spans.map(({ startM, endM }) =>
    endM - startM === line.lengthM
      ? line
      : { ...line, ...measureLine(sliceLine(line, startM, endM)) },
  );
}
