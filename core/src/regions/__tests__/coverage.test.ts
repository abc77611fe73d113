import { sumBy } from 'es-toolkit';
import { expect, it } from 'vitest';

import { isBboxCovered, listUncoveredBboxes } from '../coverage';

const WEST_REGION = [0, 0, 2, 2];
const ADJACENT_REGION = [2, 0, 4, 2];
const OVERLAPPING_REGION = [1, 1, 3, 3];

it.each([
  ['inside one region', [0.5, 0.5, 1, 1], [WEST_REGION], true],
  ['across adjacent regions', [1, 0.5, 3, 1], [WEST_REGION, ADJACENT_REGION], true],
  ['in the notch of overlapping regions', [1, 0.5, 3, 2], [WEST_REGION, OVERLAPPING_REGION], false],
  ['of one point inside', [1, 1, 1, 1], [WEST_REGION], true],
  ['of no height that leaves the region', [1, 1, 3, 1], [WEST_REGION], false],
  ['with no region', [0, 0, 1, 1], [], false],
])('tests the coverage of a bbox %s', (_description, bbox, covers, expected) => {
  expect(isBboxCovered(bbox, covers)).toBe(expected);
});

it('subtracts the overlap of two regions once', () => {
  const parts = listUncoveredBboxes([0, 0, 10, 10], [WEST_REGION, OVERLAPPING_REGION]);

  expect(sumBy(parts, ([west, south, east, north]) => (east - west) * (north - south))).toBe(93);
});
