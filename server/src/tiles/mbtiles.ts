import path from 'node:path';

import type { Bbox } from '@lodgepole/core/geo/coordinates';
import { getCornerTiles, type TileId } from '@lodgepole/core/geo/tiles';
import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import Sqlite from 'better-sqlite3';

import type { Catalog } from '../catalog/catalog';

interface TileTotals {
  tileCount: number;
  sizeBytes: number;
}

export interface MbtilesReader {
  /** The stored bytes, which for a vector tile are usually gzipped. */
  readTile(tile: TileId): Buffer | null;
  listTiles(z: number): TileId[];
  /** Totals over the stored tiles of zoom `z` in `bbox`, without reading their data. */
  measureTiles(bbox: Bbox, z: number): TileTotals;
  readMetadata(name: string): string | null;
  /** Null when the file has no tiles. */
  getMaxZoom(): number | null;
  close(): void;
}

export interface MbtilesWriter extends Omit<MbtilesReader, 'close'> {
  /** Replaces the tile if it exists. */
  writeTile(tile: TileId, data: Uint8Array): void;
}

const SCHEMA = `
  CREATE TABLE metadata (name TEXT PRIMARY KEY, value TEXT);
  CREATE TABLE tiles (
    zoom_level INTEGER,
    tile_column INTEGER,
    tile_row INTEGER,
    tile_data BLOB,
    PRIMARY KEY (zoom_level, tile_column, tile_row)
  );
`;

/** MBTiles counts rows from the south. The conversion is its own inverse. */
function flipRow(z: number, row: number): number {
  return 2 ** z - 1 - row;
}

function createReader(sqlite: Sqlite.Database): MbtilesReader {
  const selectTile = sqlite.prepare<number[], { data: Buffer }>(`
    SELECT tile_data AS data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?
  `);
  const selectTileIds = sqlite.prepare<[number], { x: number; row: number }>(`
    SELECT tile_column AS x, tile_row AS row FROM tiles WHERE zoom_level = ? ORDER BY x, row
  `);
  const selectTotals = sqlite.prepare<number[], TileTotals>(`
    SELECT count(*) AS tileCount, total(length(tile_data)) AS sizeBytes
    FROM tiles
    WHERE zoom_level = ? AND tile_column BETWEEN ? AND ? AND tile_row BETWEEN ? AND ?
  `);
  const selectMetadata = sqlite.prepare<[string], { value: string }>(
    'SELECT value FROM metadata WHERE name = ?',
  );
  const selectMaxZoom = sqlite.prepare<[], { z: number | null }>(
    'SELECT max(zoom_level) AS z FROM tiles',
  );
  return {
    readTile: ({ z, x, y }) => selectTile.get(z, x, flipRow(z, y))?.data ?? null,
    listTiles: (z) => selectTileIds.all(z).map(({ x, row }) => ({ z, x, y: flipRow(z, row) })),
    measureTiles(bbox, z) {
      const [first, last] = getCornerTiles(bbox, z);
      const totals = selectTotals.get(z, first.x, last.x, flipRow(z, last.y), flipRow(z, first.y));
      return totals ?? { tileCount: 0, sizeBytes: 0 };
    },
    readMetadata: (name) => selectMetadata.get(name)?.value ?? null,
    getMaxZoom: () => selectMaxZoom.get()?.z ?? null,
    close: () => sqlite.close(),
  };
}

export function openMbtiles(filePath: string): MbtilesReader {
  return createReader(new Sqlite(filePath, { readonly: true, fileMustExist: true }));
}

export function createMbtilesTables(
  sqlite: Sqlite.Database,
  metadata: Record<string, string | number>,
): MbtilesWriter {
  sqlite.exec(SCHEMA);
  const insertMetadata = sqlite.prepare('INSERT INTO metadata VALUES (?, ?)');
  for (const [name, value] of Object.entries(metadata)) insertMetadata.run(name, String(value));
  const insertTile = sqlite.prepare('INSERT OR REPLACE INTO tiles VALUES (?, ?, ?, ?)');
  return {
    ...createReader(sqlite),
    writeTile: ({ z, x, y }, data) => insertTile.run(z, x, flipRow(z, y), data),
  };
}

/** Creates an MBTiles file, fills it through `write` in one transaction, and closes it. */
export async function writeMbtiles<Result>(
  filePath: string,
  metadata: Record<string, string | number>,
  write: (writer: MbtilesWriter) => Promise<Result>,
): Promise<Result> {
  const sqlite = new Sqlite(filePath);
  try {
    sqlite.exec('BEGIN');
    const result = await write(createMbtilesTables(sqlite, metadata));
    sqlite.exec('COMMIT');
    return result;
  } finally {
    sqlite.close();
  }
}

/** An MBTiles file that every catalog has in its directory. */
export interface CatalogTileset {
  write<Result>(
    catalog: Pick<Catalog, 'directory'>,
    write: (writer: MbtilesWriter) => Promise<Result>,
  ): Promise<Result>;
  /** Opens the file once. It closes when the catalog is garbage-collected. */
  getReader(catalog: Pick<Catalog, 'directory'>): MbtilesReader;
}

export function defineCatalogTileset(name: string, format: 'pbf' | 'png'): CatalogTileset {
  const getFilePath = (catalog: Pick<Catalog, 'directory'>): string =>
    path.join(catalog.directory, `${name}.mbtiles`);
  return {
    write: (catalog, write) => writeMbtiles(getFilePath(catalog), { name, format }, write),
    getReader: memoizeWeakly((catalog: Pick<Catalog, 'directory'>) =>
      openMbtiles(getFilePath(catalog)),
    ),
  };
}
