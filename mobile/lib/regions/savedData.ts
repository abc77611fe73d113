import type { LandStretch } from '@lodgepole/core/api/land';
import type { PackFileName } from '@lodgepole/core/api/regions';
import type { SearchResponse } from '@lodgepole/core/api/search';
import type { NearbyTrailsQuery, Trail, TrailDetail } from '@lodgepole/core/api/trails';
import { getBboxAround, intersectBboxes } from '@lodgepole/core/geo/bbox';
import type { Bbox, LatLon } from '@lodgepole/core/geo/coordinates';
import { getTileBbox, type TileId } from '@lodgepole/core/geo/tiles';
import { listPackRecords } from '@lodgepole/core/regions/packRecords';
import { searchPacks } from '@lodgepole/core/regions/packSearch';
import { readPackTile } from '@lodgepole/core/regions/packTiles';
import { findPackTrail, listNearbyPackTrails } from '@lodgepole/core/regions/packTrails';
import type { SelectRows } from '@lodgepole/core/search/searchIndex';
import { compact } from 'es-toolkit';

import type { Services } from '../services';
import { getPackFileReader } from './packFiles';
import { findPackFile } from './region';
import { listSavedPacks } from './regionStore';

/** From further away, a region's trails are unlikely to be the nearest ones. */
const MAX_NEARBY_PACK_DISTANCE_M = 10_000;

/** Newest first. With `bbox`, only the packs that intersect it. */
function listReaders(services: Services, name: PackFileName, bbox?: Bbox): SelectRows[] {
  const files = listSavedPacks(services)
    .filter(({ bounds }) => !bbox || intersectBboxes(bounds, bbox))
    .map((pack) => findPackFile(pack, name));
  return compact(files).map((file) => getPackFileReader(services, file));
}

export function findSavedTrail(services: Services, trailId: string): Promise<TrailDetail | null> {
  return findPackTrail(listReaders(services, 'catalog'), trailId);
}

/** The land along a trail that extends beyond a region's land cells, or null if none has it. */
export async function findSavedTrailStretches(
  services: Services,
  { id, bbox, lengthM }: Trail,
): Promise<LandStretch[] | null> {
  for (const selectRows of listReaders(services, 'land', bbox)) {
    // The table is optional in the pack format.
    const tables = await selectRows('SELECT 1 FROM sqlite_master WHERE name = ?', [
      'trail_stretches',
    ]);
    if (tables.length === 0) continue;
    const [record] = await listPackRecords([selectRows], 'trail_stretches', [id]);
    // A newer catalog can reroute a trail and keep its id.
    if (record?.lengthM === lengthM) return record.stretches;
  }
  return null;
}

/** Returns null where no region is saved. */
export async function listSavedNearbyTrails(
  services: Services,
  query: NearbyTrailsQuery,
): Promise<Trail[] | null> {
  const bbox = getBboxAround(query, MAX_NEARBY_PACK_DISTANCE_M);
  const catalogs = listReaders(services, 'catalog', bbox);
  return catalogs.length > 0 ? (await listNearbyPackTrails(catalogs, query)).trails : null;
}

/** Returns null when no region is saved. */
export async function searchSavedRegions(
  services: Services,
  text: string,
  origin: LatLon | null,
): Promise<SearchResponse | null> {
  const catalogs = listReaders(services, 'catalog');
  return catalogs.length > 0 ? searchPacks(catalogs, text, origin) : null;
}

export async function readSavedTerrainTile(
  services: Services,
  tile: TileId,
): Promise<Uint8Array | null> {
  for (const selectRows of listReaders(services, 'terrain', getTileBbox(tile))) {
    const png = await readPackTile(selectRows, tile);
    if (png) return png;
  }
  return null;
}
