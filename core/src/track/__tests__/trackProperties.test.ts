import { addNoise } from '@lodgepole/dev/tracks/gpsNoise';
import { simulateLegs } from '@lodgepole/dev/tracks/simulateTrack';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { buildTrack } from '../buildTrack';
import { addTrackPoint, createTrackFilter } from '../trackFilter';

const PARAMETERS = { seed: 20270717, numRuns: 30 };

const legArbitrary = fc.record({
  durationS: fc.integer({ min: 1, max: 200 }),
  eastM: fc.integer({ min: -200, max: 200 }),
  northM: fc.integer({ min: -200, max: 200 }),
  riseM: fc.integer({ min: -40, max: 40 }),
});
const noiseArbitrary = fc.record({
  seed: fc.nat(),
  deviationM: fc.integer({ min: 0, max: 10 }),
  correlationTimeS: fc.constantFrom(0, 20, 120),
});
const pointsArbitrary = fc
  .tuple(fc.array(legArbitrary, { minLength: 1, maxLength: 6 }), noiseArbitrary)
  .map(([legs, noise]) => addNoise(simulateLegs(legs), noise));

it('gives the same track for reversed and repeated points', () => {
  fc.assert(
    fc.property(pointsArbitrary, (points) => {
      expect(buildTrack([...points.toReversed(), ...points])).toEqual(buildTrack(points));
    }),
    PARAMETERS,
  );
});

it('gives the same track with inaccurate fixes mixed in', () => {
  fc.assert(
    fc.property(pointsArbitrary, pointsArbitrary, (points, otherPoints) => {
      const inaccuratePoints = otherPoints.map((point) => ({
        ...point,
        timeMs: point.timeMs + 500,
        accuracyM: 65,
      }));

      expect(buildTrack([...points, ...inaccuratePoints])).toEqual(buildTrack(points));
    }),
    PARAMETERS,
  );
});

it('continues identically from a JSON copy of its state', () => {
  fc.assert(
    fc.property(pointsArbitrary, fc.nat(), (points, randomIndex) => {
      const splitIndex = randomIndex % points.length;
      const filter = createTrackFilter();
      points.slice(0, splitIndex).forEach((point) => addTrackPoint(filter, point));
      const restoredFilter = JSON.parse(JSON.stringify(filter));

      const restoredVertices = points
        .slice(splitIndex)
        .flatMap((point) => addTrackPoint(restoredFilter, point));

      expect(restoredVertices).toEqual(
        points.slice(splitIndex).flatMap((point) => addTrackPoint(filter, point)),
      );
    }),
    PARAMETERS,
  );
});

it('keeps its state under 4 KB', () => {
  fc.assert(
    fc.property(pointsArbitrary, (points) => {
      const filter = createTrackFilter();

      points.forEach((point) => addTrackPoint(filter, point));

      expect(JSON.stringify(filter).length).toBeLessThan(4096);
    }),
    PARAMETERS,
  );
});

it('never counts more than 3 m for each second', () => {
  fc.assert(
    fc.property(pointsArbitrary, (points) => {
      expect(buildTrack(points).distanceM).toBeLessThanOrEqual(3 * points.length);
    }),
    PARAMETERS,
  );
});
