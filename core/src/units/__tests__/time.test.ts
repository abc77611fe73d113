import { expect, it } from 'vitest';

import { formatAge, formatDuration, formatStopwatch, MS_PER_HOUR } from '../time';

it.each([
  [94, '1:34'],
  [5048, '1:24:08'],
  [-3, '0:00'],
])('formats a stopwatch at %d s as %s', (durationS, expected) => {
  expect(formatStopwatch(durationS)).toBe(expected);
});

it('carries rounded minutes into the hour', () => {
  expect(formatDuration(7190)).toBe('2 h 00 min');
});

it.each([
  [-1, 'just now'],
  [0.2, '12 min ago'],
  [30, '1 day ago'],
  [50, '2 days ago'],
])('formats an age of %d h as %s', (ageH, expected) => {
  expect(formatAge(ageH * MS_PER_HOUR)).toBe(expected);
});
