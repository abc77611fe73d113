import type { TrailDetail, TrailListResponse } from '@lodgepole/core/api/trails';

import type { Dataset } from '../../importers/manifest';
import { buildGeoJson, buildLineFeature } from '../../importers/trails/__tests__/support/grid';
import type { TestServer } from './testServer';

const TRAILS_FILE = buildGeoJson([
  buildLineFeature({ TRAIL_NAME: 'ASPEN' }, '0,0 0,2000'),
  buildLineFeature({ TRAIL_NAME: 'BIRCH' }, '1000,0 1000,2000'),
  buildLineFeature({ TRAIL_NAME: 'CEDAR' }, '2000,0 2000,2000'),
]);

export async function requestNearbyTrails({ server }: TestServer, sort = 'distance') {
  const response = await server.inject(`/trails/nearby?lat=38&lon=-120&sort=${sort}`);
  return response.json<TrailListResponse>().trails;
}

export async function requestTrail({ server }: TestServer, trailId: string) {
  return (await server.inject(`/trails/${trailId}`)).json<TrailDetail>();
}

/** Imports three trails that run north from 38° N, 1 km apart, with Aspen Trail at 120° W. */
export async function importParallelTrails(testServer: TestServer, otherDatasets: Dataset[] = []) {
  const dataset = await testServer.writeDataset('usfs-trails', 'trails.geojson', TRAILS_FILE);
  const { warnings } = await testServer.importDatasets([dataset, ...otherDatasets]);
  const [aspenId, birchId, cedarId] = (await requestNearbyTrails(testServer)).map(({ id }) => id);
  return { aspenId, birchId, cedarId, warnings };
}
