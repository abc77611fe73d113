import { median } from 'es-toolkit';

import { getDistanceM } from '../geo/distance';
import type { GpxPoint } from './gpxPath';

/** Across a gap this short, a hiker is always within the 50 m off-route distance of one end. */
const MAX_SEGMENT_GAP_M = 100;

/** A step within a segment is a jump when it is this many times the path's median step. */
const JUMP_STEP_RATIO = 50;

/** A simplified track can run straight for this long, however dense it is elsewhere. */
const MIN_JUMP_M = 2000;

/** More than a day's walk, so it is a jump even in a route of a few waypoints. */
const MAX_STEP_M = 50_000;

function getJumpThresholdM(segments: GpxPoint[][]): number {
  const stepsM = segments.flatMap((points) =>
    points.slice(1).map((point, index) => getDistanceM(points[index] ?? point, point)),
  );
  return Math.min(MAX_STEP_M, Math.max(MIN_JUMP_M, JUMP_STEP_RATIO * median(stepsM)));
}

function splitAtJumps(points: GpxPoint[], thresholdM: number): GpxPoint[][] {
  const runs: GpxPoint[][] = [];
  points.forEach((point, index) => {
    const previous = points[index - 1];
    if (!previous || getDistanceM(previous, point) > thresholdM) runs.push([]);
    runs.at(-1)?.push(point);
  });
  return runs;
}

function joinAdjacentRuns(runs: GpxPoint[][]): GpxPoint[][] {
  const groups: GpxPoint[][][] = [];
  runs.forEach((run, index) => {
    const previousEnd = runs[index - 1]?.at(-1);
    const [start] = run;
    const gapM = previousEnd && start ? getDistanceM(previousEnd, start) : Infinity;
    if (gapM > MAX_SEGMENT_GAP_M) groups.push([]);
    groups.at(-1)?.push(run);
  });
  return groups.map((group) => group.flat());
}

/** An outlier is a single point with a jump on each side. */
function removeOutliers(points: GpxPoint[], thresholdM: number): GpxPoint[] {
  if (points.length === 1) return points;
  return splitAtJumps(points, thresholdM)
    .filter((run) => run.length > 1)
    .flat();
}

/** The continuous lines of a path, in order and without outliers. No line crosses a gap. */
export function splitPath(segments: GpxPoint[][]): GpxPoint[][] {
  const thresholdM = getJumpThresholdM(segments);
  return joinAdjacentRuns(
    segments.flatMap((points) => splitAtJumps(removeOutliers(points, thresholdM), thresholdM)),
  );
}
