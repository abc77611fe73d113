import { describe, expect, it } from 'vitest';

import { rateDifficulty } from '../difficulty';

describe('rateDifficulty', () => {
  it.each([
    { lengthM: 3000, gainM: 100, expected: 'easy' },
    { lengthM: 6000, gainM: 200, expected: 'moderate' },
    { lengthM: 15_000, gainM: 1000, expected: 'hard' },
    { lengthM: 23_000, gainM: 1500, expected: 'expert' },
  ])('rates $lengthM m with $gainM m of gain $expected', ({ lengthM, gainM, expected }) => {
    expect(rateDifficulty({ lengthM, gainM, routeType: 'out_and_back' })).toBe(expected);
  });

  it('raises a short trail that climbs steeply', () => {
    expect(rateDifficulty({ lengthM: 3000, gainM: 350, routeType: 'out_and_back' })).toBe('hard');
  });

  it('measures the grade of a point-to-point trail over its whole length', () => {
    expect(rateDifficulty({ lengthM: 3000, gainM: 350, routeType: 'point_to_point' })).toBe(
      'moderate',
    );
  });

  it('raises a long level trail by its length', () => {
    expect(rateDifficulty({ lengthM: 25_000, gainM: 0, routeType: 'loop' })).toBe('hard');
  });

  it.each([
    { lengthM: 1000, expected: null },
    { lengthM: 9000, expected: 'moderate' },
    { lengthM: 25_000, expected: 'hard' },
    { lengthM: 50_000, expected: 'expert' },
  ])('rates $lengthM m of unknown gain $expected', ({ lengthM, expected }) => {
    expect(rateDifficulty({ lengthM, gainM: null, routeType: 'loop' })).toBe(expected);
  });
});
