import { clamp, median } from 'es-toolkit';

import { getDistanceM } from '../geo/distance';
import { sampleEvenly } from '../sampleEvenly';
import type { GpxPoint } from './gpxPath';

/** Across a gap this short, a hiker is always within the 50 m off-route distance of one end. */
const MAX_SEGMENT_GAP_M = 100;

/** A step within a segment is a jump when it is this many times the segment's median step. */
const JUMP_STEP_RATIO = 50;

/** A simplified track can run straight for this long, however dense it is elsewhere. */
const MIN_JUMP_M = 2000;

/** More than a day's walk, so it is a jump even in a route of a few waypoints. */
const MAX_STEP_M = 50_000;

const MAX_MEDIAN_SAMPLE_COUNT = 1000;

function getGapM(from: GpxPoint | undefined, to: GpxPoint | undefined): number {
  return from && to ? getDistanceM(from, to) : Infinity;
}

function getJumpThresholdM(stepsM: number[]): number {
  const medianStepM = median(sampleEvenly(stepsM, MAX_MEDIAN_SAMPLE_COUNT));
  return clamp(JUMP_STEP_RATIO * medianStepM, MIN_JUMP_M, MAX_STEP_M);
}

function joinRuns(runs: GpxPoint[][], maxGapM: number): GpxPoint[][] {
  const lines: GpxPoint[][] = [];
  for (const run of runs) {
    const line = lines.at(-1);
    if (line && getGapM(line.at(-1), run[0]) <= maxGapM) run.forEach((point) => line.push(point));
    else lines.push([...run]);
  }
  return lines;
}

/** Splits at jumps, and drops outliers: single points with a jump on each side. */
function splitSegment(points: GpxPoint[]): GpxPoint[][] {
  if (points.length === 1) return [points];
  const stepsM = points.map((point, index) => getGapM(points[index - 1], point));
  const thresholdM = getJumpThresholdM(stepsM.slice(1));
  const startIndexes = [...stepsM.keys()].filter((index) => (stepsM[index] ?? 0) > thresholdM);
  const runs = startIndexes.map((startIndex, index) =>
    points.slice(startIndex, startIndexes[index + 1]),
  );
  return joinRuns(
    runs.filter((run) => run.length > 1),
    thresholdM,
  );
}

/** The continuous lines of a path, in order and without outliers. No line crosses a gap. */
export function splitPath(segments: GpxPoint[][]): GpxPoint[][] {
  return joinRuns(segments.flatMap(splitSegment), MAX_SEGMENT_GAP_M);
}
