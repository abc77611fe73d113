import { expect, it } from 'vitest';

import { formatCreditLine } from '../credits';

const CREDITS = [
  { kind: 'trails', credit: 'USDA Forest Service' },
  { kind: 'elevation', credit: 'U.S. Geological Survey, 3D Elevation Program' },
  { kind: 'places', credit: 'U.S. Geological Survey, Geographic Names Information System' },
  { kind: 'basemap', credit: '© OpenMapTiles © OpenStreetMap contributors' },
  { kind: 'land', credit: 'Bureau of Land Management' },
];

it('names each publisher of a drawn layer once', () => {
  expect(formatCreditLine(CREDITS, 13)).toBe('© OpenStreetMap, © OpenMapTiles, USFS, USGS, BLM');
});

it('names only the sources of the overview in a distant view', () => {
  expect(formatCreditLine(CREDITS, 4)).toBe('Natural Earth, Census, GeoNames');
});

it('names the overview in a close view when there is no catalog', () => {
  expect(formatCreditLine([], 13)).toBe('Natural Earth, Census');
});

it('keeps a credit that names no known publisher', () => {
  expect(formatCreditLine([{ kind: 'trails', credit: 'Sample data' }], 13)).toBe('Sample data');
});
