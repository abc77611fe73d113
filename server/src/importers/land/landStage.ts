import { formatCount } from '@lodgepole/core/units/quantity';

import { writeLandCells } from '../../land/cellStore';
import type { ImportContext, ImportStage } from '../stage';
import { buildDesignationLines, buildLabels } from './annotations';
import { buildCoverage } from './coverage';
import { exportCells } from './exportCells';
import { generalizeParcels } from './generalizeParcels';
import { loadRecords } from './loadRecords';
import { buildNamedAreas } from './namedAreas';
import { writeOverviewTiles } from './overviewTiles';
import { buildParcels } from './parcels';
import { repairPolygons } from './repairPolygons';
import { resolveOverlaps } from './resolveOverlaps';
import { createLandTables, dropWorkingTables } from './tables';

/** Derives every land table from the loaded records, and returns the parcel count. */
async function deriveTables(context: ImportContext): Promise<number> {
  const { database } = context;
  await repairPolygons(context);
  await buildCoverage(context);
  await Promise.all([
    resolveOverlaps(context),
    buildNamedAreas(database),
    buildDesignationLines(database),
  ]);
  const parcelCount = await buildParcels(database);
  await generalizeParcels(context);
  await buildLabels(database);
  return parcelCount;
}

export const landStage: ImportStage = {
  title: 'Land',
  version: 5,
  async run(context) {
    const { database, catalog } = context;
    await createLandTables(database);
    const recordCount = await loadRecords(context);
    const parcelCount = recordCount > 0 ? await deriveTables(context) : 0;
    await Promise.all([
      writeLandCells(catalog, exportCells(database)),
      writeOverviewTiles(context),
    ]);
    await dropWorkingTables(database);
    return `${formatCount(parcelCount, 'parcel')} from ${formatCount(recordCount, 'record')}`;
  },
};
