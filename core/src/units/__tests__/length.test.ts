import { expect, it } from 'vitest';

import { formatDistance, formatElevation, formatProximity } from '../length';

it.each([
  [14_806, 'imperial', '9.2 mi'],
  [14_806, 'metric', '14.8 km'],
  [4_265_000, 'imperial', '2,650 mi'],
])('formats a distance of %d m in %s units as %s', (distanceM, units, expected) => {
  expect(formatDistance(distanceM, units)).toBe(expected);
});

it.each([
  [2965, 'imperial', '9,728 ft'],
  [-86, 'metric', '-86 m'],
  [-0.1, 'metric', '0 m'],
])('formats an elevation of %d m in %s units as %s', (elevationM, units, expected) => {
  expect(formatElevation(elevationM, units)).toBe(expected);
});

it.each([
  [125, 'imperial', '410 ft'],
  [650, 'imperial', '0.4 mi'],
  [998, 'metric', '1.0 km'],
])('formats a proximity of %d m in %s units as %s', (distanceM, units, expected) => {
  expect(formatProximity(distanceM, units)).toBe(expected);
});
