import { expect, it } from 'vitest';

import type { Position } from '../coordinates';
import { getDistanceToLineM } from '../distanceToLine';

const LINE: Position[] = [
  [-120.1, 39],
  [-119.9, 39],
];

it('measures to a point between two vertices', () => {
  expect(getDistanceToLineM({ lat: 39.01, lon: -120 }, LINE)).toBeCloseTo(1112, 0);
});

it('measures to the end of the line from beyond it', () => {
  expect(getDistanceToLineM({ lat: 39, lon: -119.89 }, LINE)).toBeCloseTo(864, 0);
});
