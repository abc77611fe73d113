import { encodePackRecord, PACK_LAND_SCHEMA } from '@lodgepole/core/regions/packFormat';
import type Sqlite from 'better-sqlite3';

import { iterateLandCells } from '../../land/cellStore';
import { getLandCellBounds } from '../packArea';
import type { PackBuild } from './packBuild';

export async function writeLandTables(sqlite: Sqlite.Database, build: PackBuild): Promise<void> {
  sqlite.exec(`BEGIN; ${PACK_LAND_SCHEMA}`);
  const insertCell = sqlite.prepare('INSERT INTO land_cells VALUES (?, ?, ?, ?, ?, ?)');
  for (const cell of iterateLandCells(build.catalog, getLandCellBounds(build.bounds))) {
    insertCell.run(cell.id, ...cell.bbox, encodePackRecord(cell));
    await build.advanceProgress(0);
  }
  sqlite.exec('COMMIT');
}
