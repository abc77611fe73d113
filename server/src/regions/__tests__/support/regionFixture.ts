import { getBbox } from '@lodgepole/core/geo/bbox';
import { toPosition } from '@lodgepole/core/geo/coordinates';

import {
  buildDem,
  buildGnisText,
  buildMapFeature,
  writeOpenMapTiles,
} from '../../../__tests__/support/mapFiles';
import type { TestServer } from '../../../__tests__/support/testServer';
import {
  buildGeoJson,
  buildLineFeature,
  parseGridLine,
  toGrid,
} from '../../../importers/trails/__tests__/support/grid';
import {
  buildFeature,
  CLOSED_FIELDS,
  FOREST_FIELDS,
  PRIVATE_FIELDS,
  WILDERNESS_FIELDS,
} from '../../../land/__tests__/support/landFixtures';

export function toGridBbox(corners: string) {
  return getBbox(parseGridLine(corners));
}

/** Has a basemap, terrain, and every trail and place but those named Far. */
export const REGION_BBOX = toGridBbox('-1000,-500 4000,5500');

const TRAILS_FILE = buildGeoJson([
  buildLineFeature({ TRAIL_NAME: 'VALLEY' }, '0,0 0,2000 200,3000 0,5000'),
  buildLineFeature({ TRAIL_NAME: 'MT. ECHO' }, '1000,0 1000,1500 1600,2100'),
  buildLineFeature({ TRAIL_NAME: 'POND LOOP' }, '2500,0 2500,300 2900,300 2500,0'),
  buildLineFeature({ TRAIL_NAME: 'ECHO RIDGE' }, '500,5200 3800,5000 3900,500'),
  buildLineFeature({ TRAIL_NAME: 'FAR CREEK' }, '50000,0 50000,1000'),
]);

const PLACES_FILE = buildGnisText([
  ['Mount Echo', 'Summit', 'California', 38.02, -119.98],
  ['Écho Lake', 'Lake', 'California', 38.03, -119.99],
  ['Far Lake', 'Lake', 'California', 38.005, -119.43],
]);

/** The watershed lies outside the pack's bounds, but is the nearest boundary for points in them. */
const LAND_FILE = buildGeoJson([
  buildFeature(
    FOREST_FIELDS,
    parseGridLine('-9000,-9000 30000,-9000 30000,9500 -9000,9500 -9000,-9000'),
  ),
  buildFeature(CLOSED_FIELDS, parseGridLine('-9000,9500 30000,9500 0,15000 -9000,9500')),
  buildFeature(PRIVATE_FIELDS, parseGridLine('500,500 1800,700 900,1900 500,500')),
  buildFeature(
    WILDERNESS_FIELDS,
    parseGridLine('-800,2000 3500,2000 3500,5400 -800,5400 -800,2000'),
  ),
]);

export async function importRegionFixture(testServer: TestServer) {
  const dataBbox = toGridBbox('-1500,-1000 4500,6000');
  const demFile = buildDem(dataBbox, (center) => 2000 + toGrid(toPosition(center))[1] / 10);
  const roadLine = parseGridLine('-1400,5900 -1400,0 4400,0 4400,5900');
  const road = buildMapFeature({ type: 'LineString', coordinates: roadLine }, { class: 'minor' });
  await testServer.importDatasets([
    await testServer.writeDataset('usfs-trails', 'trails.geojson', TRAILS_FILE),
    await testServer.writeDataset('gnis', 'names.txt', PLACES_FILE),
    await testServer.writeDataset('padus', 'padus.geojson', LAND_FILE),
    await testServer.writeDataset('dem', 'dem.tif', demFile),
    await writeOpenMapTiles(testServer, 'basemap.mbtiles', dataBbox, { transportation: [road] }),
  ]);
}
