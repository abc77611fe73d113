import { expect, it } from 'vitest';

import { buildRouteCourse } from '../routeCourse';

const START = [-120, 39];
const LAKE = [-120, 39.02];
const SUMMIT = [-120.02, 39.01];

it.each([
  ['point_to_point', [START, LAKE, SUMMIT]],
  ['loop', [START, LAKE, SUMMIT, START]],
  ['out_and_back', [START, LAKE, SUMMIT, LAKE, START]],
])('recognizes a %s route', (routeType, coordinates) => {
  const route = { name: 'Ridge', geometry: { coordinates }, elevationProfile: [] };

  expect(buildRouteCourse(route).routeType).toBe(routeType);
});
