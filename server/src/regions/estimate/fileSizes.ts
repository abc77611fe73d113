import type { PackFileName } from '@lodgepole/core/api/regions';
import { LAND_SOURCE } from '@lodgepole/core/land/tileSource';
import { BASEMAP_SOURCE, TERRAIN_SOURCE, type TileSource } from '@lodgepole/core/map/tileSources';
import { sumBy } from 'es-toolkit';

import { measureLandCellBytes } from '../../land/cellStore';
import { LAND_OVERVIEW_TILESET } from '../../land/landTile';
import type { CatalogTileset } from '../../tiles/mbtiles';
import { CONTOUR_TILESET, OPENMAPTILES_TILESET, TERRAIN_TILESET } from '../../tiles/tilesets';
import { TRAIL_TILESET } from '../../trails/trailTileset';
import { getLandCellBounds, listPlaceIds, type PackArea } from '../packArea';
import { countPackTiles, listPackZooms } from '../packExtent';
import { measureTrails } from './queries';

/** SQLite takes at least one page per table and index. */
const EMPTY_FILE_BYTES = { basemap: 20_000, terrain: 20_000, catalog: 70_000, land: 28_000 };

/** Stored tiles have a known size. The rest was fitted to packs around Lake Tahoe. */
const MEAN_BYTES = { trail: 1300, vertex: 8, profilePoint: 6, place: 400, landTile: 90 };

/** Per byte of the cells' JSON: the deflated cells, and the tiles that draw them at all zooms. */
const LAND_CELL_RATIO = 0.57;
const LAND_TILE_RATIO = 0.42;

const CONTENT_ESTIMATORS: Record<PackFileName, (area: PackArea) => number | Promise<number>> = {
  basemap: (area) =>
    sumBy([OPENMAPTILES_TILESET, CONTOUR_TILESET, TRAIL_TILESET], (tileset) =>
      sumStoredBytes(area, BASEMAP_SOURCE, tileset),
    ),
  terrain: (area) => sumStoredBytes(area, TERRAIN_SOURCE, TERRAIN_TILESET),
  async catalog(area) {
    const { trailCount, vertexCount, profilePointCount } = await measureTrails(area);
    const placeIds = await listPlaceIds(area);
    return (
      MEAN_BYTES.trail * trailCount +
      MEAN_BYTES.vertex * vertexCount +
      MEAN_BYTES.profilePoint * profilePointCount +
      MEAN_BYTES.place * placeIds.length
    );
  },
  land: (area) =>
    sumStoredBytes(area, LAND_SOURCE, LAND_OVERVIEW_TILESET) +
    MEAN_BYTES.landTile * countPackTiles(LAND_SOURCE, area.bounds) +
    LAND_TILE_RATIO * measureLandCellBytes(area.catalog, area.bounds) +
    LAND_CELL_RATIO * measureLandCellBytes(area.catalog, getLandCellBounds(area.bounds)),
};

export async function estimateFileBytes(area: PackArea, fileName: PackFileName): Promise<number> {
  return EMPTY_FILE_BYTES[fileName] + (await CONTENT_ESTIMATORS[fileName](area));
}

function sumStoredBytes(
  { catalog, bounds }: PackArea,
  source: TileSource,
  tileset: CatalogTileset,
): number {
  const reader = tileset.getReader(catalog);
  return sumBy(listPackZooms(source, bounds), (z) => reader.measureTiles(bounds, z).sizeBytes);
}
