import { setImmediate } from 'node:timers/promises';

import type { TrailDetail } from '@lodgepole/core/api/trails';
import { getBbox } from '@lodgepole/core/geo/bbox';
import { encodePackRecord, PACK_CATALOG_SCHEMA } from '@lodgepole/core/regions/packFormat';
import type { SearchEntry } from '@lodgepole/core/search/searchIndex';
import type Sqlite from 'better-sqlite3';
import { chunk, mapValues } from 'es-toolkit';

import { listRecentReports } from '../../reports/queries';
import { readSearchEntries } from '../../search/entries';
import { writeSearchIndex } from '../../search/indexFile';
import { listPlacesById } from '../../search/queries';
import { listAreaTrails, listPlaceIds, readFullTrail } from '../packArea';
import type { PackBuild } from './packBuild';

const PLACES_PER_QUERY = 500;

export async function writeCatalogTables(sqlite: Sqlite.Database, build: PackBuild): Promise<void> {
  sqlite.exec(`BEGIN; ${PACK_CATALOG_SCHEMA}`);
  const idsBySection = {
    trails: await writeTrails(sqlite, build),
    places: await writePlaces(sqlite, build),
  };
  sqlite.exec('COMMIT');
  const entriesBySection = readSearchEntries(build.database, build.catalog, idsBySection);
  await writeSearchIndex(sqlite, mapValues(entriesBySection, yieldBetweenEntries));
}

/** Lets requests run. Reporting progress here would take a connection beside the cursor's. */
async function* yieldBetweenEntries(
  entries: AsyncIterable<SearchEntry>,
): AsyncGenerator<SearchEntry> {
  for await (const entry of entries) yield await setImmediate(entry);
}

/** Returns the ids of the trails. One that leaves the bounds is stored whole. */
async function writeTrails(sqlite: Sqlite.Database, build: PackBuild): Promise<string[]> {
  const insertIndexRow = sqlite.prepare(
    'INSERT INTO trail_index VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)',
  );
  const insertTrail = sqlite.prepare('INSERT INTO trails VALUES (?, ?)');
  const insertDetail = sqlite.prepare('INSERT INTO trail_details VALUES (?, ?)');
  const trails = await listAreaTrails(build);
  for (const trail of trails) {
    const { id, difficulty, routeType, lengthM, gainM, geometry } = trail;
    const fullTrail = await readFullTrail(build, id);
    const reports = await listRecentReports(build.database, [id], build.now);
    insertIndexRow.run(id, difficulty, routeType, lengthM, gainM, ...getBbox(geometry.coordinates));
    insertTrail.run(id, encodePackRecord(trail));
    insertDetail.run(id, encodePackRecord({ ...fullTrail, reports } satisfies TrailDetail));
    await build.advanceProgress(1);
  }
  return trails.map(({ id }) => id);
}

/** Returns the ids of the places. */
async function writePlaces(sqlite: Sqlite.Database, build: PackBuild): Promise<string[]> {
  const insertPlace = sqlite.prepare('INSERT INTO places VALUES (?, ?)');
  const placeIds = await listPlaceIds(build);
  for (const ids of chunk(placeIds, PLACES_PER_QUERY)) {
    const places = await listPlacesById(build.database, build.catalog, ids);
    for (const place of places) insertPlace.run(place.id, encodePackRecord(place));
    await build.advanceProgress(0);
  }
  return placeIds;
}
