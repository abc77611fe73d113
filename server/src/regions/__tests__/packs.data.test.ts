import type { RegionPack } from '@lodgepole/core/api/regions';
import type { TrailListResponse } from '@lodgepole/core/api/trails';
import { getBboxCenter } from '@lodgepole/core/geo/bbox';
import type { Bbox } from '@lodgepole/core/geo/coordinates';
import { listPackRecords } from '@lodgepole/core/regions/packRecords';
import { listNearbyPackTrails } from '@lodgepole/core/regions/packTrails';
import { openRealCatalog } from '@lodgepole/dev/catalog/realCatalog';
import { createPackClient, type PackClient } from '@lodgepole/dev/packs/packClient';
import type { DevServer } from '@lodgepole/dev/server/openDevServer';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { countEqualLandAnswers, listRandomPoints } from './support/landAgreement';

const DESOLATION_BBOX: Bbox = [-120.29, 38.82, -120.04, 39.07];

let realServer: DevServer;
let client: PackClient;

beforeAll(async () => {
  realServer = await openRealCatalog();
  client = await createPackClient(realServer, 'pro');
});

afterAll(() => realServer.close());

describe.each<[string, Bbox]>([
  ['Desolation Wilderness', DESOLATION_BBOX],
  ['Wawona and its private tracts', [-119.72, 37.48, -119.55, 37.6]],
])('the pack of %s', (_name, bbox) => {
  let pack: RegionPack;

  beforeAll(async () => {
    pack = await client.buildPack(bbox);
  });

  it('agrees with the server on the land at 1,000 random points', async () => {
    const points = await listRandomPoints(realServer, pack, 1000);

    expect(await countEqualLandAnswers(realServer, pack, points)).toBe(1000);
  });

  it('lists the same 10 nearest trails as the server', async () => {
    const { lat, lon } = getBboxCenter(bbox);
    const response = await realServer.server.inject(`/trails/nearby?lat=${lat}&lon=${lon}`);
    const catalog = await client.openFile(pack.id, 'catalog');
    const listFirstIds = ({ trails }: TrailListResponse) => trails.slice(0, 10).map(({ id }) => id);

    const list = await listNearbyPackTrails([catalog], { lat, lon, sort: 'distance', limit: 30 });

    expect(listFirstIds(list)).toEqual(listFirstIds(response.json()));
  });

  it('is within 25% of its estimate', async () => {
    const estimate = await client.estimateRegion(bbox);

    expect(Math.abs(estimate.sizeBytes / pack.sizeBytes - 1)).toBeLessThan(0.25);
  });
});

it('agrees with the server on the land along a trail that leaves the pack', async () => {
  const { server } = realServer;
  const pack = await client.buildPack(DESOLATION_BBOX);
  const [longestTrail] = (await server.inject(`/trails?bbox=${DESOLATION_BBOX}`)).json().trails;
  const response = await server.inject({
    url: `/land/trails/${longestTrail.id}`,
    headers: client.headers,
  });

  const [record] = await listPackRecords(
    [await client.openFile(pack.id, 'land')],
    'trail_stretches',
    [longestTrail.id],
  );

  expect(record.stretches).toEqual(response.json().stretches);
});
