import { routeResponseSchema } from '@lodgepole/core/api/routing';
import { openRealCatalog } from '@lodgepole/dev/catalog/realCatalog';
import { createInstallHeaders } from '@lodgepole/dev/server/installs';
import type { DevServer } from '@lodgepole/dev/server/openDevServer';
import { afterAll, beforeAll, expect, it } from 'vitest';

const HAPPY_ISLES = { lat: 37.73282, lon: -119.55778 };
const HALF_DOME = { lat: 37.74441, lon: -119.53407 };
// GNIS positions. The path nearest to the falls is an isolated fragment.
const EAGLE_FALLS = { lat: 38.9517, lon: -120.11124 };
const MOUNT_TALLAC = { lat: 38.9059, lon: -120.09885 };

let realServer: DevServer;

beforeAll(async () => {
  realServer = await openRealCatalog();
});

afterAll(() => realServer.close());

it.each([
  ['Happy Isles to Half Dome', 11_300, [HAPPY_ISLES, HALF_DOME]],
  ['Eagle Falls to Mount Tallac', 15_700, [EAGLE_FALLS, MOUNT_TALLAC]],
])('routes %s within 4 percent of %i m', async (_label, expectedDistanceM, stops) => {
  const headers = await createInstallHeaders(realServer.dependencies, 'pro');

  const response = await realServer.server.inject({
    method: 'POST',
    url: '/routes',
    headers,
    body: { stops },
  });

  const { distanceM } = routeResponseSchema.parse(response.json());
  expect(Math.abs(distanceM / expectedDistanceM - 1)).toBeLessThan(0.04);
});
