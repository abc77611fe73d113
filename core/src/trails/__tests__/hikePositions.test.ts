import { describe, expect, it } from 'vitest';

import type { LineString, Position } from '../../geo/coordinates';
import { getHikePositions } from '../hikePositions';

const START: Position = [-120, 38];
const MIDDLE: Position = [-120, 38.1];
const END: Position = [-120.1, 38.1];
const geometry: LineString = { type: 'LineString', coordinates: [START, MIDDLE, END] };

describe('getHikePositions', () => {
  it('appends the return of an out-and-back trail', () => {
    const positions = getHikePositions({ geometry, routeType: 'out_and_back' });

    expect(positions).toEqual([START, MIDDLE, END, MIDDLE, START]);
  });

  it.each(['loop', 'point_to_point'] as const)('leaves a %s trail as it is', (routeType) => {
    expect(getHikePositions({ geometry, routeType })).toEqual([START, MIDDLE, END]);
  });
});
