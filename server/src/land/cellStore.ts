import path from 'node:path';

import type { LandCell } from '@lodgepole/core/api/land';
import type { Bbox } from '@lodgepole/core/geo/coordinates';
import type { LandCellReader } from '@lodgepole/core/land/cellSearch';
import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import Sqlite from 'better-sqlite3';
import { LRUCache } from 'lru-cache';

import type { Catalog } from '../catalog/catalog';

/** A parsed cell takes about 10 KB. */
const MAX_CACHED_CELL_COUNT = 5000;

/** Takes a `Bbox` as its parameters. */
const INTERSECTS_BBOX = 'east >= ? AND north >= ? AND west <= ? AND south <= ?';

function getFilePath(catalog: Catalog): string {
  return path.join(catalog.directory, 'land-cells.sqlite');
}

export async function writeLandCells(
  catalog: Catalog,
  cells: AsyncIterable<LandCell>,
): Promise<void> {
  const sqlite = new Sqlite(getFilePath(catalog));
  try {
    sqlite.exec(`
      BEGIN;
      CREATE TABLE cells (id INTEGER PRIMARY KEY, json TEXT NOT NULL);
      CREATE VIRTUAL TABLE cell_bounds USING rtree(id, west, east, south, north);
    `);
    const insertCell = sqlite.prepare('INSERT INTO cells VALUES (?, ?)');
    const insertBounds = sqlite.prepare(
      'INSERT INTO cell_bounds (id, west, south, east, north) VALUES (?, ?, ?, ?, ?)',
    );
    for await (const cell of cells) {
      insertCell.run(cell.id, JSON.stringify(cell));
      insertBounds.run(cell.id, ...cell.bbox);
    }
    sqlite.exec('COMMIT');
  } finally {
    sqlite.close();
  }
}

const getCellDatabase = memoizeWeakly((catalog: Catalog) => {
  const sqlite = new Sqlite(getFilePath(catalog), { readonly: true, fileMustExist: true });
  // The file never changes, and one lasting read transaction saves a file lock per statement.
  return sqlite.exec('BEGIN');
});

/** Streams the cells in `bbox`, without displacing those in the reader's cache. */
export function* iterateLandCells(catalog: Catalog, bbox: Bbox): Generator<LandCell> {
  const selectCells = getCellDatabase(catalog).prepare<Bbox, { json: string }>(`
    SELECT json FROM cell_bounds JOIN cells USING (id) WHERE ${INTERSECTS_BBOX}
  `);
  for (const { json } of selectCells.iterate(...bbox)) yield JSON.parse(json) as LandCell;
}

export function measureLandCellBytes(catalog: Catalog, bbox: Bbox): number {
  const selectTotal = getCellDatabase(catalog).prepare<Bbox, { sizeBytes: number }>(`
    SELECT total(octet_length(json)) AS sizeBytes
    FROM cell_bounds JOIN cells USING (id)
    WHERE ${INTERSECTS_BBOX}
  `);
  return selectTotal.get(...bbox)?.sizeBytes ?? 0;
}

/** The source of cells for the functions of `core/land`. It needs no database round trip. */
export const getLandCellReader = memoizeWeakly((catalog: Catalog): LandCellReader => {
  const sqlite = getCellDatabase(catalog);
  const selectIds = sqlite.prepare<Bbox, { id: number }>(`
    SELECT id FROM cell_bounds WHERE ${INTERSECTS_BBOX} ORDER BY id
  `);
  const selectCell = sqlite.prepare<[number], { json: string }>(
    'SELECT json FROM cells WHERE id = ?',
  );
  const cellsById = new LRUCache<number, LandCell>({
    max: MAX_CACHED_CELL_COUNT,
    memoMethod(id) {
      const row = selectCell.get(id);
      if (!row) throw new Error(`cell ${id} is missing from ${getFilePath(catalog)}`);
      return JSON.parse(row.json) as LandCell;
    },
  });
  return async (bbox) => selectIds.all(...bbox).map(({ id }) => cellsById.memo(id));
});
