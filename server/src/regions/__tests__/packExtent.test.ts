import type { Bbox } from '@lodgepole/core/geo/coordinates';
import { TERRAIN_SOURCE } from '@lodgepole/core/map/tileSources';
import { getBboxAreaKm2 } from '@lodgepole/core/regions/regionArea';
import { expect, it } from 'vitest';

import { countTiles, getPackBounds, getPackMaxZoom } from '../packExtent';

const SMALL_BBOX: Bbox = [-120.29, 38.82, -120.04, 39.07];
const LARGE_BBOX: Bbox = [-121, 37.5, -119, 39.5];

it('measures a square degree at the equator as 12,364 km²', () => {
  expect(getBboxAreaKm2([0, 0, 1, 1])).toBeCloseTo(12_364, 0);
});

it('adds no z13 tile to a small bbox', () => {
  expect(countTiles(getPackBounds(SMALL_BBOX), 13)).toBe(countTiles(SMALL_BBOX, 13));
});

it('ends the terrain of a large pack at z12', () => {
  expect(getPackMaxZoom(TERRAIN_SOURCE, getPackBounds(LARGE_BBOX))).toBe(12);
});

it('fills each z12 tile of a large pack with z13 tiles', () => {
  const bounds = getPackBounds(LARGE_BBOX);

  expect(countTiles(bounds, 13)).toBe(4 * countTiles(bounds, 12));
});

it('accepts 40,000 km² in northern Alaska', () => {
  expect(() => getPackBounds([-159, 69.5, -153.6, 71.3])).not.toThrow();
});
