import { expect, it } from 'vitest';

import {
  formatDifficulty,
  formatLengthAndGain,
  formatTrailArea,
  formatTypicalDuration,
  formatVia,
} from '../trailLabels';

it.each([
  ['hard', 900, 'Hard'],
  ['moderate', null, 'At least moderate'],
  ['expert', null, 'Expert'],
  [null, null, 'Not rated'],
] as const)('labels difficulty %s with gainM %s as "%s"', (difficulty, gainM, expected) => {
  expect(formatDifficulty({ difficulty, gainM })).toBe(expected);
});

it.each([
  ['Zion National Park', 'UT', 'Zion National Park, UT'],
  ['Zion National Park', null, 'Zion National Park'],
  [null, 'UT', 'Utah'],
  [null, null, undefined],
])('labels area %s in state %s as %s', (areaName, state, expected) => {
  expect(formatTrailArea({ areaName, state })).toBe(expected);
});

it('omits an unknown gain', () => {
  expect(formatLengthAndGain({ lengthM: 4000, gainM: null }, 'metric')).toBe('4.0 km');
});

it('shows a gain of 0', () => {
  expect(formatLengthAndGain({ lengthM: 4000, gainM: 0 }, 'metric')).toBe('4.0 km · 0 m');
});

it('marks the duration as a lower bound where the gain is unknown', () => {
  expect(formatTypicalDuration({ lengthM: 2000, gainM: null })).toBe('30 min+');
});

it.each([
  [['A'], 'Via A'],
  [['A', 'B'], 'Via A and B'],
  [['A', 'B', 'C'], 'Via A, B and C'],
])('writes the approach %j as "%s"', (viaNames, expected) => {
  expect(formatVia(viaNames)).toBe(expected);
});
