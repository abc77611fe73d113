import path from 'node:path';

import { readCapture } from '@lodgepole/dev/server/capturedFeeds';
import { noop } from 'es-toolkit';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';

import {
  buildDataset,
  createTestServer,
  type TestServer,
} from '../../__tests__/support/testServer';
import { loadGdal } from '../../importers/vector/gdal';

/** The fire zones as NWS publishes them: a shapefile in NAD83, without the field `ugc`. */
async function writeZoneShapefile(testServer: TestServer) {
  const { storageDirectory } = testServer.dependencies;
  const content = await readCapture('nws_zones_fire.geojson.gz');
  const source = await testServer.writeDataset('nws-fire-zones', 'source.geojson', content);
  const gdal = await loadGdal(storageDirectory, noop);
  for (const dataset of (await gdal.open(source.path)).datasets) {
    await gdal.ogr2ogr(
      dataset,
      ['-f', 'ESRI Shapefile', '-a_srs', 'EPSG:4269', '-select', 'STATE,ZONE'],
      'zones',
    );
  }
  return buildDataset('nws-fire-zones', path.join(storageDirectory, 'zones.shp'));
}

it('imports the zones of a shapefile by STATE and ZONE', async () => {
  const testServer = await createTestServer();
  onTestFinished(() => testServer.close());

  const { catalog } = await testServer.importDatasets([await writeZoneShapefile(testServer)]);

  const { rows } = await sql`
    SELECT key FROM ${catalog.getTable('alert_zones')} WHERE key ~ '^fire/[A-Z]{2}Z[0-9]{3}$'
  `.execute(testServer.dependencies.database);
  // Of the source's 3,603 zones, 4 in Micronesia have an empty geometry.
  expect(rows).toHaveLength(3599);
});
