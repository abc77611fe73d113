import { range } from 'es-toolkit';
import fc from 'fast-check';

import type { GpxPath, GpxPoint } from '../../gpxPath';

export const MARKUP_NAME = "Tom & Jo's <5/6> ]]> 🥾";

const METERS_PER_DEGREE = 111_195;

/** A point `northM` north of 39° N, 120° W. */
export function buildPoint(northM: number, elevationM: number | null = null): GpxPoint {
  return { lat: 39 + northM / METERS_PER_DEGREE, lon: -120, elevationM, timeMs: null };
}

/** A point every 10 m from `startM` to `endM`, on a 10% grade. */
export function buildPoints(startM: number, endM: number): GpxPoint[] {
  return range(startM, endM + 1, 10).map((northM) => buildPoint(northM, 2000 + northM / 10));
}

export function buildTrackPath(...segments: GpxPoint[][]): GpxPath {
  return { kind: 'trk', name: 'Ridge', segments };
}

export function buildRoutePath(points: GpxPoint[]): GpxPath {
  return { kind: 'rte', name: 'Valley', segments: [points] };
}

const pointsArbitrary = fc.array(
  fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
    elevationM: fc.option(fc.double({ min: -500, max: 9000, noNaN: true })),
    timeMs: fc.option(fc.integer({ min: 1, max: Date.parse('2100-01-01') })),
  }),
);

/** Names include control characters and every Unicode plane. */
const nameArbitrary = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: 'binary-ascii' }));

export const pathArbitrary: fc.Arbitrary<GpxPath> = fc.oneof(
  fc.record({ kind: fc.constant('trk'), name: nameArbitrary, segments: fc.array(pointsArbitrary) }),
  fc.record({ kind: fc.constant('rte'), name: nameArbitrary, segments: fc.tuple(pointsArbitrary) }),
);
