import { expect, it } from 'vitest';

import { getBearingDeg, getBearingOffsetDeg, getCompassDirection } from '../bearing';

it('returns 270 for a point due west', () => {
  expect(getBearingDeg({ lat: 38, lon: -120 }, { lat: 38, lon: -120.1 })).toBe(270);
});

it.each([
  [350, 10, 20],
  [10, 350, -20],
])('turns from heading %i to bearing %i by %i', (headingDeg, bearingDeg, expectedDeg) => {
  expect(getBearingOffsetDeg(headingDeg, bearingDeg)).toBe(expectedDeg);
});

it.each([
  [359, 'north'],
  [23, 'northeast'],
  [270, 'west'],
])('names bearing %i %s', (bearingDeg, expected) => {
  expect(getCompassDirection(bearingDeg)).toBe(expected);
});
