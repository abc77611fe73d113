import { describe, expect, it } from 'vitest';

import { getTypicalDurationS } from '../typicalDuration';

describe('getTypicalDurationS', () => {
  it('adds an hour per 4 km to an hour per 600 m of gain', () => {
    expect(getTypicalDurationS({ lengthM: 8000, gainM: 600 })).toBe(3 * 3600);
  });

  it('uses the length alone when gainM is null', () => {
    expect(getTypicalDurationS({ lengthM: 8000, gainM: null })).toBe(2 * 3600);
  });

  it('rounds up to 5 minutes', () => {
    expect(getTypicalDurationS({ lengthM: 400, gainM: 0 })).toBe(600);
  });
});
