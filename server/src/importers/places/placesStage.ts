import { isInBbox } from '@lodgepole/core/geo/bbox';
import { findStateCode } from '@lodgepole/core/geo/states';
import { normalizeName } from '@lodgepole/core/search/terms';
import { formatCount, formatNumber } from '@lodgepole/core/units/quantity';
import { once } from 'es-toolkit';

import { copyRows, type CopyValue } from '../copyRows';
import { type ImportContext, type ImportStage, readDatasetFiles } from '../stage';
import { classifyRecord } from './gnisClasses';
import { type GnisRecord, readGnisFile } from './gnisFile';
import { createPlaceLabels } from './placeLabels';
import { createPlaces, createSourceTables, mergeBasemapLabels } from './placeTables';
import { copySummitElevations } from './summitElevations';
import { loadTownProminence } from './townProminence';

const SOURCE_COLUMNS = ['id', 'name', 'normalized_name', 'kind', 'state', 'prominence', 'geom'];

export const placesStage: ImportStage = {
  title: 'Places',
  version: 4,
  async run(context) {
    const { database, progress } = context;
    await createSourceTables(database);
    await copyGnisRecords(context);
    progress.setStatus('merging basemap labels');
    await mergeBasemapLabels(database);
    progress.setStatus('sampling summit elevations');
    await copySummitElevations(context);
    progress.setStatus('ranking places');
    const placeCount = await createPlaces(database);
    progress.setStatus('thinning labels');
    await createPlaceLabels(database);
    return `${formatCount(placeCount, 'place')}`;
  },
};

async function copyGnisRecords(context: ImportContext): Promise<void> {
  const { bbox, pool, progress } = context;
  const loadTownProminenceOnce = once(loadTownProminence);
  // A feature that crosses a state line is in the file of each state.
  const seenFeatureIds = new Set<number>();
  let incompleteCount = 0;

  async function* readRows(filePath: string): AsyncGenerator<CopyValue[]> {
    const getTownProminence = await loadTownProminenceOnce();
    for await (const records of readGnisFile(filePath)) {
      const completeRecords = records.filter(isComplete);
      incompleteCount += records.length - completeRecords.length;
      for (const record of completeRecords) {
        if (seenFeatureIds.has(record.featureId) || (bbox && !isInBbox(record, bbox))) continue;
        seenFeatureIds.add(record.featureId);
        const placeClass = classifyRecord(record);
        if (!placeClass) continue;
        const normalizedName = normalizeName(record.name);
        const isTown = placeClass.kind === 'town';
        yield [
          `gnis-${record.featureId}`,
          record.name,
          normalizedName,
          placeClass.kind,
          findStateCode(record.stateName),
          Math.max(placeClass.prominence, isTown ? getTownProminence(normalizedName, record) : 0),
          `SRID=4326;POINT(${record.lon} ${record.lat})`,
        ];
      }
    }
  }

  await readDatasetFiles(context, ['gnis'], async (filePath) => {
    await copyRows(pool, 'source_places', SOURCE_COLUMNS, readRows(filePath));
  });
  if (incompleteCount > 0) {
    const count = formatNumber(incompleteCount);
    progress.reportWarning(`GNIS records skipped for lack of a name or position: ${count}`);
  }
}

function isComplete({ name, lat, lon }: GnisRecord): boolean {
  return name !== '' && lat !== 0 && lon !== 0 && Math.abs(lat) < 90 && Math.abs(lon) <= 180;
}
