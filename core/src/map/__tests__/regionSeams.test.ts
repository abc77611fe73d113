import { expect, it } from 'vitest';

import { toTilePoint } from '../../geo/tiles';
import { projectCoordinate, WORLD_SIZE } from '../projection';
import { hideRegionSeams } from '../regionSeams';

const REGION_BOUNDS = [-120.234, 38.823, -120.015, 39.027];
const SIZE = { width: 390, height: 800 };
const EDGE_CAMERA = { center: { lat: 38.9, lon: -120.234 }, zoom: 13.3, bearingDeg: 0 };

function getWorldX({ center, zoom }) {
  return toTilePoint(center, zoom).x * WORLD_SIZE;
}

it.each([
  { width: 390, expectedOffset: 0 },
  { width: 393, expectedOffset: 0.5 },
])('centers a view $width wide $expectedOffset from a whole point', ({ width, expectedOffset }) => {
  const worldX = getWorldX(hideRegionSeams(EDGE_CAMERA, { ...SIZE, width }, [REGION_BOUNDS]));

  expect(Math.abs(worldX - Math.round(worldX))).toBeCloseTo(expectedOffset, 5);
});

it('moves the map by under one point', () => {
  const camera = hideRegionSeams(EDGE_CAMERA, SIZE, [REGION_BOUNDS]);

  const { x, y } = projectCoordinate(EDGE_CAMERA.center, camera, SIZE);
  expect(Math.hypot(x - SIZE.width / 2, y - SIZE.height / 2)).toBeLessThan(1);
});

it.each([
  { view: 'inside the region', change: { center: { lat: 38.9, lon: -120.1 } } },
  { view: 'outside the region', change: { center: { lat: 38.9, lon: -121 } } },
  { view: 'too wide for region tiles', change: { zoom: 6 } },
])('keeps the camera of a view $view', ({ change }) => {
  const camera = { ...EDGE_CAMERA, ...change };

  expect(hideRegionSeams(camera, SIZE, [REGION_BOUNDS])).toBe(camera);
});
