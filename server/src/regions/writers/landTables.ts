import { listLandStretches } from '@lodgepole/core/land/stretches';
import { isBboxCovered } from '@lodgepole/core/regions/coverage';
import { encodePackRecord, PACK_LAND_SCHEMA } from '@lodgepole/core/regions/packFormat';
import type Sqlite from 'better-sqlite3';

import { getLandCellReader, iterateLandCells } from '../../land/cellStore';
import { getLandCellBounds, listAreaTrails, readFullTrail } from '../packArea';
import type { PackBuild } from './packBuild';

export async function writeLandTables(sqlite: Sqlite.Database, build: PackBuild): Promise<void> {
  sqlite.exec(`BEGIN; ${PACK_LAND_SCHEMA}`);
  await writeCells(sqlite, build);
  await writeTrailStretches(sqlite, build);
  sqlite.exec('COMMIT');
}

async function writeCells(sqlite: Sqlite.Database, build: PackBuild): Promise<void> {
  const insertCell = sqlite.prepare('INSERT INTO land_cells VALUES (?, ?, ?, ?, ?, ?)');
  for (const cell of iterateLandCells(build.catalog, getLandCellBounds(build.bounds))) {
    insertCell.run(cell.id, ...cell.bbox, encodePackRecord(cell));
    await build.advanceProgress(0);
  }
}

/** The app computes the stretches of every other trail from the cells. */
async function writeTrailStretches(sqlite: Sqlite.Database, build: PackBuild): Promise<void> {
  const insertStretches = sqlite.prepare('INSERT INTO trail_stretches VALUES (?, ?)');
  const readCells = getLandCellReader(build.catalog);
  const cellBounds = getLandCellBounds(build.bounds);
  for (const { id, bbox, lengthM } of await listAreaTrails(build)) {
    if (isBboxCovered(bbox, [cellBounds])) continue;
    const { geometry } = await readFullTrail(build, id);
    const stretches = await listLandStretches(readCells, geometry.coordinates);
    insertStretches.run(id, encodePackRecord({ lengthM, stretches }));
    await build.advanceProgress(0);
  }
}
