import { gunzipSync } from 'node:zlib';

import type { TileId } from '@lodgepole/core/geo/tiles';

import type { Catalog } from '../catalog/catalog';
import type { Database } from '../database/connection';
import type { CatalogTileset } from './mbtiles';

/** Returns null for an empty tile. */
export type TileReader = (
  database: Database,
  catalog: Catalog,
  tile: TileId,
) => Promise<Buffer | null>;

/** Reads the tiles of `tileset` as they are stored. */
export function createStoredTileReader(tileset: CatalogTileset): TileReader {
  return async (_database, catalog, tile) => tileset.getReader(catalog).readTile(tile);
}

/** Reads the gzipped vector tiles of `tileset` uncompressed, so that they can be concatenated. */
export function createStoredLayerReader(tileset: CatalogTileset): TileReader {
  return async (_database, catalog, tile) => {
    const data = tileset.getReader(catalog).readTile(tile);
    return data && gunzipSync(data);
  };
}
