import { maxBy, sumBy } from 'es-toolkit';

import { toPosition } from '../geo/coordinates';
import { measureLine } from '../geo/measuredLine';
import { removeDuplicateRoutes } from './duplicateRoutes';
import { GpxError } from './gpxError';
import type { GpxPath, GpxPoint } from './gpxPath';
import { splitPath } from './splitPath';

/** Holds a long trail in sections, but not a GPS unit's whole archive. */
export const MAX_IMPORTED_ROUTE_COUNT = 100;

/** A shorter line is a receiver that was on for a moment, unless the file has no longer one. */
const MIN_LINE_LENGTH_M = 100;

/** A continuous line that a hiker can follow. */
export interface RouteLine {
  name: string;
  /** From 1, where gaps split a path into several lines. */
  partNumber: number | null;
  points: GpxPoint[];
}

export interface RouteLines {
  lines: RouteLine[];
  /** Outliers, and the points of lines that were too short. */
  strayPointCount: number;
}

function assertRouteCount(routeCount: number): void {
  if (routeCount <= MAX_IMPORTED_ROUTE_COUNT) return;
  throw new GpxError(
    'too_many_routes',
    `routeCount ${routeCount} exceeds MAX_IMPORTED_ROUTE_COUNT (${MAX_IMPORTED_ROUTE_COUNT})`,
  );
}

function listParts(path: GpxPath): { points: GpxPoint[]; lengthM: number }[] {
  return splitPath(path.segments)
    .map((points) => ({ points, lengthM: measureLine(points.map(toPosition)).lengthM }))
    .filter(({ lengthM }) => lengthM > 0);
}

/** Throws `GpxError` unless `paths` hold from 1 to `MAX_IMPORTED_ROUTE_COUNT` lines. */
export function extractRouteLines(paths: GpxPath[]): RouteLines {
  // Checked first, because each `rte` is compared with the tracks.
  assertRouteCount(paths.filter(({ kind }) => kind === 'rte').length);
  const distinctPaths = removeDuplicateRoutes(paths);
  const splitPaths = distinctPaths.map((path) => ({ name: path.name, parts: listParts(path) }));

  const allParts = splitPaths.flatMap(({ parts }) => parts);
  const longestPart = maxBy(allParts, ({ lengthM }) => lengthM);
  if (!longestPart) throw new GpxError('no_path', 'no trk or rte has two connected positions');
  const minLengthM = Math.min(MIN_LINE_LENGTH_M, longestPart.lengthM);

  const lines = splitPaths.flatMap(({ name, parts }) => {
    const keptParts = parts.filter(({ lengthM }) => lengthM >= minLengthM);
    return keptParts.map(({ points }, index) => ({
      name,
      partNumber: keptParts.length > 1 ? index + 1 : null,
      points,
    }));
  });
  assertRouteCount(lines.length);

  const segments = distinctPaths.flatMap((path) => path.segments);
  const pointCount = sumBy(segments, (points) => points.length);
  return { lines, strayPointCount: pointCount - sumBy(lines, ({ points }) => points.length) };
}
