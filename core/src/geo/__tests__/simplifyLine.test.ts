import { describe, expect, it } from 'vitest';

import type { Position } from '../coordinates';
import { simplifyLine } from '../simplifyLine';

/** Runs north at 60° N. Its middle vertex lies 5.6 m east of the chord. */
const BENT_LINE: Position[] = [
  [-150, 60],
  [-149.9999, 60.001],
  [-150, 60.002],
];

describe('simplifyLine', () => {
  it('drops a vertex within toleranceM of the chord', () => {
    expect(simplifyLine(BENT_LINE, 6)).toEqual([BENT_LINE[0], BENT_LINE[2]]);
  });

  it('keeps a vertex beyond toleranceM of the chord', () => {
    expect(simplifyLine(BENT_LINE, 5)).toEqual(BENT_LINE);
  });

  it('returns an empty line unchanged', () => {
    expect(simplifyLine([], 5)).toEqual([]);
  });
});
