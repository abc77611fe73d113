import { expect, it } from 'vitest';

import { subdivideLine } from '../subdivideLine';

const LINE = [
  [0, 0],
  [1, 0],
];

it('splits a long segment into equal parts', () => {
  expect(subdivideLine(LINE, 30_000).map(([lon]) => lon)).toEqual([0, 0.25, 0.5, 0.75, 1]);
});

it('keeps a short segment', () => {
  expect(subdivideLine(LINE, 200_000)).toEqual(LINE);
});
