import type { Coverage, PackFileName, RegionEstimate } from '@lodgepole/core/api/regions';
import type { Bbox } from '@lodgepole/core/geo/coordinates';
import { TERRAIN_SOURCE } from '@lodgepole/core/map/tileSources';

import type { Catalog } from '../../catalog/catalog';
import type { Database } from '../../database/connection';
import { TERRAIN_TILESET } from '../../tiles/tilesets';
import { countTiles, getPackBounds } from '../packExtent';
import { estimateFileBytes } from './fileSizes';
import { getBasemapShare, suggestRegionName } from './queries';

/** A sliver along one edge is not worth a warning. */
const MIN_FULL_COVERAGE_SHARE = 0.98;

export async function estimateRegion(
  database: Database,
  catalog: Catalog,
  bbox: Bbox,
  fileNames: PackFileName[],
): Promise<RegionEstimate> {
  const area = { database, catalog, bounds: getPackBounds(bbox) };
  let sizeBytes = 0;
  for (const fileName of fileNames) sizeBytes += await estimateFileBytes(area, fileName);
  return {
    sizeBytes: Math.round(sizeBytes),
    suggestedName: await suggestRegionName(database, catalog, bbox),
    basemapCoverage: toCoverage(await getBasemapShare(database, catalog, bbox)),
    terrainCoverage: toCoverage(getTerrainShare(catalog, bbox)),
  };
}

function getTerrainShare(catalog: Catalog, bbox: Bbox): number {
  const { maxZoom } = TERRAIN_SOURCE;
  const { tileCount } = TERRAIN_TILESET.getReader(catalog).measureTiles(bbox, maxZoom);
  return tileCount / countTiles(bbox, maxZoom);
}

function toCoverage(share: number): Coverage {
  if (share === 0) return 'none';
  return share >= MIN_FULL_COVERAGE_SHARE ? 'full' : 'partial';
}
