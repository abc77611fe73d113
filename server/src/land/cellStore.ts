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

/** The source of cells for the functions of `core/land`. It needs no database round trip. */
export const getLandCellReader = memoizeWeakly((catalog: Catalog): LandCellReader => {
  const sqlite = new Sqlite(getFilePath(catalog), { readonly: true, fileMustExist: true });
  // The file never changes, and one lasting read transaction saves a file lock per statement.
  sqlite.exec('BEGIN');
  const selectIds = sqlite.prepare<Bbox, { id: number }>(`
    SELECT id FROM cell_bounds
    WHERE east >= ? AND north >= ? AND west <= ? AND south <= ?
    ORDER BY id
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
