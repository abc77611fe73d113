import { iterateTiles } from '@lodgepole/core/geo/tiles';
import type { TileSource } from '@lodgepole/core/map/tileSources';
import type Sqlite from 'better-sqlite3';

import { createMbtilesTables } from '../../tiles/mbtiles';
import type { TileReader } from '../../tiles/tileReader';
import { getPackMaxZoom, listPackZooms } from '../packExtent';
import type { PackBuild } from './packBuild';

export async function writeTileTables(
  sqlite: Sqlite.Database,
  build: PackBuild,
  source: TileSource,
  readTile: TileReader,
): Promise<void> {
  const { database, catalog, bounds } = build;
  sqlite.exec('BEGIN');
  const writer = createMbtilesTables(sqlite, {
    name: source.name,
    format: source.format,
    bounds: bounds.join(),
    minzoom: source.minZoom,
    maxzoom: getPackMaxZoom(source, bounds),
  });
  for (const z of listPackZooms(source, bounds)) {
    for (const tile of iterateTiles(bounds, z)) {
      const data = await readTile(database, catalog, tile);
      if (data) writer.writeTile(tile, data);
      await build.advanceProgress(1);
    }
  }
  sqlite.exec('COMMIT');
}
