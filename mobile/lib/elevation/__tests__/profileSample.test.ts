import { expect, it } from 'vitest';

import { sampleProfile } from '../profileSample';

const PROFILE = [
  { distanceM: 0, elevationM: 2000 },
  { distanceM: 1000, elevationM: 2100 },
  { distanceM: 2000, elevationM: 1900 },
];

it('interpolates the elevation between two points', () => {
  expect(sampleProfile(PROFILE, 250).elevationM).toBe(2025);
});

it.each([
  [0, 10],
  [500, 10],
  [1500, -20],
  [2000, -20],
])('gives the grade at %i m as %i percent', (distanceM, expected) => {
  expect(sampleProfile(PROFILE, distanceM).gradePercent).toBeCloseTo(expected);
});

it('clamps distanceM to the end of the profile', () => {
  expect(sampleProfile(PROFILE, 9000)).toMatchObject({ distanceM: 2000, elevationM: 1900 });
});

it('gives a finite elevation where two points share one distance', () => {
  const profile = [{ distanceM: 0, elevationM: 1999 }, ...PROFILE];

  expect(sampleProfile(profile, 0).elevationM).toBe(1999);
});
