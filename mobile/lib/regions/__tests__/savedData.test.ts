import { getBbox } from '@lodgepole/core/geo/bbox';
import { toPosition } from '@lodgepole/core/geo/coordinates';
import { getTileAt } from '@lodgepole/core/geo/tiles';
import { buildCells, FOREST, RANCH, toPoint } from '@lodgepole/core/land/__tests__/testCells';
import { encodePackRecord, PACK_LAND_SCHEMA } from '@lodgepole/core/regions/packFormat';
import { buildDatabaseFile } from '@lodgepole/dev/fakes/database';
import { createTestServices } from '@lodgepole/dev/fakes/testServices';
import { describe, expect, it } from 'vitest';

import { insertSavedRegion } from '../../../__tests__/support/savedRegions';
import { encodeLevelTile } from '../../../__tests__/support/terrainTile';
import { findSavedLandProvider } from '../../land/savedLandProvider';
import { getLocalElevationModel } from '../../terrain/terrainTiles';
import { buildPackTileSets } from '../packTileSets';
import { listSavedPacks } from '../regionStore';
import { findSavedTrailStretches } from '../savedData';

const LAND_CELLS = buildCells([
  [0, 25_000, FOREST],
  [25_000, 40_000, RANCH],
]);
const LONG_LINE = [toPoint(1000), toPoint(39_000)].map(toPosition);
const LONG_TRAIL = { id: 'crest', bbox: getBbox(LONG_LINE), lengthM: 90_000 };
const LONG_TRAIL_STRETCHES = [{ startM: 0, endM: 90_000, status: 'no_record' }];

function getBounds(westM: number, eastM: number) {
  return getBbox([toPoint(westM, 0), toPoint(eastM, 20_000)].map(toPosition));
}

function buildLandFile(cells: typeof LAND_CELLS) {
  return buildDatabaseFile((database) => {
    database.executeScript(PACK_LAND_SCHEMA);
    database.execute('INSERT INTO trail_stretches VALUES (?, ?)', [
      LONG_TRAIL.id,
      encodePackRecord({ lengthM: LONG_TRAIL.lengthM, stretches: LONG_TRAIL_STRETCHES }),
    ]);
    for (const cell of cells) {
      database.execute('INSERT INTO land_cells VALUES (?, ?, ?, ?, ?, ?)', [
        cell.id,
        ...cell.bbox,
        encodePackRecord(cell),
      ]);
    }
  });
}

/** Two adjacent regions 20 km wide, each with the cells up to 8 km beyond it. */
async function saveLandRegions(eastDataVersion = 'v1') {
  const services = createTestServices();
  await insertSavedRegion(services, {
    name: 'west',
    bounds: getBounds(0, 20_000),
    bytesByName: { land: buildLandFile(LAND_CELLS.slice(0, 28)) },
  });
  await insertSavedRegion(services, {
    name: 'east',
    bounds: getBounds(20_000, 40_000),
    dataVersion: eastDataVersion,
    bytesByName: { land: buildLandFile(LAND_CELLS.slice(12)) },
  });
  return services;
}

describe('saved land', () => {
  it('lists the land along a trail that crosses two regions', async () => {
    const provider = findSavedLandProvider(await saveLandRegions(), getBbox(LONG_LINE));

    const stretches = await provider.listTrailStretches({ geometry: { coordinates: LONG_LINE } });

    expect(stretches.map(({ parcel }) => parcel.id)).toEqual(['forest', 'ranch']);
  });

  it('has the stretches of a trail that leaves the saved cells', async () => {
    const services = await saveLandRegions();

    expect(await findSavedTrailStretches(services, LONG_TRAIL)).toEqual(LONG_TRAIL_STRETCHES);
  });

  it('ignores the stored stretches of a trail that has been rerouted', async () => {
    const reroutedTrail = { ...LONG_TRAIL, lengthM: 91_000 };

    expect(await findSavedTrailStretches(await saveLandRegions(), reroutedTrail)).toBeNull();
  });

  it('finds no stretches in a land file without their table', async () => {
    const services = createTestServices();
    const land = buildDatabaseFile((database) =>
      database.executeScript(`${PACK_LAND_SCHEMA} DROP TABLE trail_stretches`),
    );
    await insertSavedRegion(services, {
      name: 'west',
      bounds: getBounds(0, 20_000),
      bytesByName: { land },
    });

    expect(await findSavedTrailStretches(services, LONG_TRAIL)).toBeNull();
  });

  it('does not join regions of different dataVersions', async () => {
    expect(findSavedLandProvider(await saveLandRegions('v2'), getBbox(LONG_LINE))).toBeNull();
  });

  it('has no provider for a point outside every region', async () => {
    const bbox = getBbox([toPosition(toPoint(41_000))]);

    expect(findSavedLandProvider(await saveLandRegions(), bbox)).toBeNull();
  });
});

it.each([13, 12])('samples elevations from a pack whose terrain ends at z%i', async (zoom) => {
  const services = createTestServices();
  const point = toPoint(1000);
  const { z, x, y } = getTileAt(point, zoom);
  const png = await encodeLevelTile(2100);
  const terrain = buildDatabaseFile((database) => {
    database.executeScript('CREATE TABLE tiles (zoom_level, tile_column, tile_row, tile_data)');
    database.execute('INSERT INTO tiles VALUES (?, ?, ?, ?)', [z, x, 2 ** z - 1 - y, png]);
  });
  await insertSavedRegion(services, {
    name: 'west',
    bounds: getBounds(0, 20_000),
    bytesByName: { terrain },
  });

  const [elevationM] = await getLocalElevationModel(services).sampleElevations([toPosition(point)]);

  expect(elevationM).toBeCloseTo(2100);
});

it('gives the phone each file as an mbtiles URL with an absolute path', async () => {
  const services = createTestServices();
  await insertSavedRegion(services, { name: 'west', bounds: getBounds(0, 20_000) });
  const phoneFiles = { getUri: (path: string) => `file:///documents/${path}` };

  const [tileSet] = buildPackTileSets(phoneFiles, listSavedPacks(services));

  expect(tileSet.basemap).toEqual({ url: 'mbtiles:///documents/regions/basemap-west.mbtiles' });
});
