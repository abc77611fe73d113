import { METERS_PER_FOOT, METERS_PER_MILE } from '@lodgepole/core/units/length';
import { expect, it } from 'vitest';

import {
  EMPTY_FILTER_SELECTION,
  formatFilterLabel,
  getFilters,
  toTrailFilters,
} from '../trailFilters';

it('sets no filter for an empty selection', () => {
  expect(toTrailFilters(EMPTY_FILTER_SELECTION, 'imperial')).toEqual({});
});

it.each([
  [{ difficulty: ['hard', 'easy'] }, 'imperial', { difficulty: ['easy', 'hard'] }],
  [{ routeType: ['loop'] }, 'imperial', { routeType: ['loop'] }],
  [{ length: ['lowest'] }, 'imperial', { maxLengthM: 3 * METERS_PER_MILE }],
  [{ length: ['low'] }, 'metric', { minLengthM: 5000, maxLengthM: 10_000 }],
  [{ gain: ['highest'] }, 'imperial', { minGainM: 3000 * METERS_PER_FOOT }],
])('converts the selection %j in %s units to %j', (selection, units, expected) => {
  expect(toTrailFilters({ ...EMPTY_FILTER_SELECTION, ...selection }, units)).toEqual(expected);
});

it.each([
  ['gain', [], 'Gain'],
  ['gain', ['high'], '1,500–3,000 ft'],
  ['difficulty', ['hard', 'easy'], 'Difficulty · 2'],
])('labels the %s filter with values %j as "%s"', (filterId, values, expected) => {
  expect(formatFilterLabel(getFilters('imperial')[filterId], values)).toBe(expected);
});
