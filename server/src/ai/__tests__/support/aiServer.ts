import { getBbox } from '@lodgepole/core/geo/bbox';
import { toLatLon, toPosition } from '@lodgepole/core/geo/coordinates';
import { createModelStandIn } from '@lodgepole/dev/server/ai/modelStandIn';
import { createInstallHeaders } from '@lodgepole/dev/server/installs';
import { createSampleFeedClient } from '@lodgepole/dev/server/sample-feeds/sampleFeedClient';
import sharp from 'sharp';
import { afterAll, afterEach, vi } from 'vitest';

import { buildDem, buildGnisText } from '../../../__tests__/support/mapFiles';
import { createTestServer } from '../../../__tests__/support/testServer';
import {
  buildGeoJson,
  fromGrid,
  type GridPoint,
  parseGridLine,
  toGrid,
} from '../../../importers/trails/__tests__/support/grid';
import { buildOsmFile } from '../../../importers/trails/__tests__/support/osmFile';
import { listNearbyTrails } from '../../../trails/queries';

export const MID_TRAIL = toLatLon(fromGrid([0, 2000]));
export const ONE_WAY_TRAILHEAD = toLatLon(fromGrid([60_000, 0]));
export const OPEN_OCEAN = { lat: 30, lon: -140 };

/** Three out-and-back trails of 8, 6 and 4 km, north from one road. Far east, a one-way trail. */
const OSM_FILE = buildOsmFile([
  { tags: { highway: 'secondary' }, positions: parseGridLine('-3000,0 3000,0') },
  { tags: { highway: 'path', name: 'Valley Trail' }, positions: parseGridLine('0,0 0,4000') },
  { tags: { highway: 'path', name: 'Ridge Trail' }, positions: parseGridLine('800,0 800,3000') },
  { tags: { highway: 'path', name: 'Creek Trail' }, positions: parseGridLine('1600,0 1600,2000') },
  { tags: { highway: 'secondary' }, positions: parseGridLine('59000,0 60000,0 61000,0') },
  { tags: { highway: 'secondary' }, positions: parseGridLine('59000,4000 60000,4000 61000,4000') },
  {
    tags: { highway: 'path', name: 'Falcon Trail' },
    positions: parseGridLine('60000,0 60000,4000'),
  },
]);

/** Rises northward by 10%. */
const DEM_FILE = buildDem(
  getBbox(parseGridLine('-1000,-500 2000,4500')),
  (center) => 2000 + toGrid(toPosition(center))[1] / 10,
);

const PADUS_FILE = buildGeoJson([
  {
    type: 'Feature',
    properties: {
      Category: 'Fee',
      Own_Name: 'USFS',
      Mang_Name: 'USFS',
      Unit_Nm: 'Echo National Forest',
    },
    geometry: {
      type: 'Polygon',
      coordinates: [parseGridLine('-900,-400 2000,-400 2000,5000 -900,5000 -900,-400')],
    },
  },
]);

export function buildGridGnisText(rows: [name: string, featureClass: string, at: GridPoint][]) {
  return buildGnisText(
    rows.map(([name, featureClass, at]) => {
      const [lon, lat] = fromGrid(at);
      return [name, featureClass, 'California', lat, lon];
    }),
  );
}

const GNIS_TEXT = buildGridGnisText([
  ['Echo Peak', 'Summit', [0, 4100]],
  ['Lily Lake', 'Lake', [300, 2000]],
  ['Far Falls', 'Falls', [-3000, 2000]],
]);

export function createPhoto(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: 'red' } }).jpeg();
}

/** A server on a small catalog, whose model is the stand-in unless a test mocks its output. */
export async function setUpAiServer() {
  const standIn = createModelStandIn();
  const generateJson = vi.spyOn(standIn.languageModel, 'generateJson');
  const testServer = await createTestServer({
    languageModel: standIn.languageModel,
    feedClient: createSampleFeedClient(MID_TRAIL),
  });
  const { server, dependencies } = testServer;
  standIn.registerRoutes(server);
  afterEach(() => void generateJson.mockReset());
  afterAll(() => testServer.close());

  const { catalog } = await testServer.importDatasets([
    await testServer.writeDataset('osm', 'area.osm.pbf', OSM_FILE),
    await testServer.writeDataset('dem', 'dem.tif', DEM_FILE),
    await testServer.writeDataset('padus', 'padus.geojson', PADUS_FILE),
    await testServer.writeDataset('gnis', 'gnis.txt', GNIS_TEXT),
  ]);
  const query = { ...MID_TRAIL, sort: 'distance', limit: 3 } as const;
  const { trails } = await listNearbyTrails(dependencies.database, catalog, query);
  const [valley, ridge, creek] = trails.map(({ id }) => id);

  return {
    server,
    dependencies,
    generateJson,
    trailIds: { valley, ridge, creek },
    getLastModelRequest: () => generateJson.mock.lastCall?.[0],
    /** Without `headers`, the request comes from a new install on the AI tier. */
    postJson: async (url: string, body: object, headers?: Record<string, string>) =>
      server.inject({
        method: 'POST',
        url,
        body,
        headers: headers ?? (await createInstallHeaders(dependencies, 'pro_ai')),
      }),
  };
}
