import fc from 'fast-check';
import { expect, it } from 'vitest';

import type { GpxPath } from '../gpxPath';
import { extractRouteLines, MAX_IMPORTED_ROUTE_COUNT } from '../routeLines';
import { buildPoint, buildPoints, buildRoutePath, buildTrackPath } from './support/gpxFixtures';

const POINTS = buildPoints(0, 1000);
const TAIPEI = { lat: 25.06, lon: 121.64, elevationM: 10, timeMs: null };

function extractPoints(...paths: GpxPath[]) {
  return extractRouteLines(paths).lines.map((line) => line.points);
}

it('drops a point on another continent at the start, middle or end of a track', () => {
  const property = fc.property(fc.integer({ min: 2, max: POINTS.length - 2 }), (index) => {
    const path = buildTrackPath(POINTS.toSpliced(index, 0, TAIPEI));

    expect(extractPoints(path)).toEqual([POINTS]);
  });
  fc.assert(property, { seed: 6, examples: [[0], [POINTS.length]] });
});

it('counts the points that it leaves out', () => {
  const path = buildTrackPath([TAIPEI, TAIPEI, ...POINTS], buildPoints(1500, 1520));

  expect(extractRouteLines([path]).strayPointCount).toBe(5);
});

it('joins segments that are 40 m apart', () => {
  const laterPoints = buildPoints(1040, 2000);

  expect(extractPoints(buildTrackPath(POINTS, [], laterPoints))).toEqual([
    [...POINTS, ...laterPoints],
  ]);
});

it('makes numbered parts of segments that are 300 m apart', () => {
  const laterPoints = buildPoints(1300, 2000);

  expect(extractRouteLines([buildTrackPath(POINTS, laterPoints)]).lines).toEqual([
    { name: 'Ridge', partNumber: 1, points: POINTS },
    { name: 'Ridge', partNumber: 2, points: laterPoints },
  ]);
});

it('splits one segment at a 5 km jump', () => {
  const laterPoints = buildPoints(6000, 7000);

  expect(extractPoints(buildTrackPath([...POINTS, ...laterPoints]))).toEqual([POINTS, laterPoints]);
});

it('keeps a route whose waypoints are 5 km apart', () => {
  const points = [buildPoint(0), buildPoint(5000), buildPoint(10_000)];

  expect(extractPoints(buildRoutePath(points))).toEqual([points]);
});

it('keeps a 30 m track that is the only one in the file', () => {
  const points = buildPoints(0, 30);

  expect(extractPoints(buildTrackPath(points))).toEqual([points]);
});

it.each([
  ['every point', POINTS],
  ['three waypoints', [buildPoint(0), buildPoint(555), buildPoint(1000)]],
])('counts a path once when a rte repeats %s of the trk', (_variant, points) => {
  expect(extractPoints(buildRoutePath(points), buildTrackPath(POINTS))).toEqual([POINTS]);
});

it('keeps a rte that leaves the trk', () => {
  const points = buildPoints(0, 1500);

  expect(extractPoints(buildRoutePath(points), buildTrackPath(POINTS))).toEqual([points, POINTS]);
});

it.each([
  ['no path', [], 'no_path'],
  ['one point', [buildTrackPath([TAIPEI])], 'no_path'],
  ['one repeated point', [buildTrackPath([TAIPEI, TAIPEI])], 'no_path'],
  [
    'too many tracks',
    Array(MAX_IMPORTED_ROUTE_COUNT + 1).fill(buildTrackPath(POINTS)),
    'too_many_routes',
  ],
])('rejects a file with %s', (_variant, paths, code) => {
  expect(() => extractRouteLines(paths)).toThrow(expect.objectContaining({ code }));
});
