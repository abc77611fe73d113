import { defineCatalogTileset } from '../tiles/mbtiles';
import type { TileReader } from '../tiles/tileReader';
import { compressTile } from '../tiles/vectorTile';
import { queryLandTile } from './tileQuery';

/** Before compression. Larger tiles stall the map on a phone. */
export const MAX_LAND_TILE_BYTES = 300_000;

/** An oversized tile drops its smallest polygons, which leaves their land unfilled, not public. */
const MIN_AREA_STEPS_PX2 = [1, 2, 4, 16, 64, 256];

export const LAND_OVERVIEW_TILESET = defineCatalogTileset('land-overview', 'pbf');

export const renderLandTile: TileReader = async (database, catalog, tile) => {
  let data = await queryLandTile(database, catalog, tile, 0);
  for (const minAreaPx2 of MIN_AREA_STEPS_PX2) {
    if (data.length <= MAX_LAND_TILE_BYTES) break;
    data = await queryLandTile(database, catalog, tile, minAreaPx2);
  }
  return data.length > 0 ? compressTile(data) : null;
};

/** Returns the gzipped tile: the import stores the overview zooms, and the rest render here. */
export const readLandTile: TileReader = async (database, catalog, tile) =>
  LAND_OVERVIEW_TILESET.getReader(catalog).readTile(tile) ??
  renderLandTile(database, catalog, tile);
