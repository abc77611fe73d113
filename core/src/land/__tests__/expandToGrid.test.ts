import { expect, it } from 'vitest';

import { expandToGrid, getNeighborhoodBbox } from '../currentLand';

it('expands a bbox outward', () => {
  expect(expandToGrid([-120.011, 38.951, -119.999, 38.959])).toEqual([
    -120.02, 38.94, -119.98, 38.96,
  ]);
});

it('expands a point on a grid corner to one square', () => {
  expect(expandToGrid([-120, 39, -120, 39])).toEqual([-120, 39, -119.98, 39.02]);
});

it('keeps a neighborhood bbox unchanged', () => {
  const bbox = getNeighborhoodBbox({ lat: 37.55, lon: -119.63 });

  expect(expandToGrid(bbox)).toEqual(bbox);
});
