import { expect, it } from 'vitest';

import { getPositionAlong, measureLine, sliceLine } from '../measuredLine';

/** Two legs of 1,112 m: north, then east. */
const line = measureLine([
  [0, 0],
  [0, 0.01],
  [0.01, 0.01],
]);

it('sums the haversine length of the segments', () => {
  expect(line.lengthM).toBeCloseTo(2224, 0);
});

it('interpolates a position inside a segment', () => {
  expect(getPositionAlong(line, 556)).toEqual([0, expect.closeTo(0.005, 5)]);
});

it('clamps a distance past the end to the last position', () => {
  expect(getPositionAlong(line, 9999)).toEqual([0.01, 0.01]);
});

it('keeps the corner between the ends of a slice', () => {
  expect(measureLine(sliceLine(line, 500, 1500)).lengthM).toBeCloseTo(1000, 1);
});
