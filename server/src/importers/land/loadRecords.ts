import { getRestrictionRank } from '@lodgepole/core/land/access';
import { formatCount } from '@lodgepole/core/units/quantity';

import { copyRows, type CopyValue } from '../copyRows';
import type { Dataset, DatasetFormat } from '../manifest';
import { type ImportContext, readDatasetFiles } from '../stage';
import { readVectorFeatures } from '../vectorFile';
import { BLM_SMA_FORMAT } from './blmSma';
import type { LandFormat, LandRecord } from './landRecord';
import { NPS_TRACTS_FORMAT } from './npsTracts';
import { PADUS_FORMAT } from './padus';
import { listPolygons } from './polygons';

const LAND_FORMATS = new Map<DatasetFormat, LandFormat>([
  ['padus', PADUS_FORMAT],
  ['blm-sma', BLM_SMA_FORMAT],
  ['nps-tracts', NPS_TRACTS_FORMAT],
]);

export const LAND_DATASET_FORMATS = [...LAND_FORMATS.keys()];

const RECORD_COLUMNS = [
  'id',
  'dataset_index',
  'id_prefix',
  'source',
  'ownership',
  'designation',
  'restriction_rank',
  'can_restrict_overlaps',
  'is_merged',
];

/** The values of `RECORD_COLUMNS` from `ownership` on. */
function toRecordValues({ ownership, designation, mergeKey, isFallback }: LandRecord): CopyValue[] {
  return [
    ownership ? JSON.stringify(ownership) : null,
    designation ? JSON.stringify(designation) : null,
    ownership ? getRestrictionRank(ownership.access) : null,
    // Unknown access is no statement, so it does not contradict an earlier dataset.
    !isFallback && ownership?.access !== 'unknown',
    mergeKey !== undefined,
  ];
}

/** Loads one file, numbering its records from `firstId`, and returns their count. */
async function loadFile(
  { pool, bbox, datasets, progress }: ImportContext,
  filePath: string,
  dataset: Dataset,
  format: LandFormat,
  firstId: number,
): Promise<number> {
  const records: LandRecord[] = [];
  const idsByMergeKey = new Map<string, number>();
  const skipCounts = new Map<string, number>();

  function countSkip(reason: string): void {
    skipCounts.set(reason, (skipCounts.get(reason) ?? 0) + 1);
  }

  function registerRecord(record: LandRecord): number {
    const mergedId = record.mergeKey ? idsByMergeKey.get(record.mergeKey) : undefined;
    if (mergedId !== undefined) return mergedId;
    const id = firstId + records.length;
    records.push(record);
    if (record.mergeKey) idsByMergeKey.set(record.mergeKey, id);
    return id;
  }

  async function* readPolygonRows(): AsyncGenerator<CopyValue[]> {
    const onMissingGeometry = (): void => countSkip('without a polygon');
    for await (const feature of readVectorFeatures(filePath, { bbox, onMissingGeometry })) {
      const polygons = listPolygons(feature.geometry);
      if (polygons.length === 0) {
        onMissingGeometry();
        continue;
      }
      const record = format.parseRecord(feature.properties);
      if ('skipReason' in record) {
        countSkip(record.skipReason);
        continue;
      }
      const parcels = format.hasParcelPerPolygon
        ? polygons.map((polygon) => [polygon])
        : [polygons];
      for (const parcelPolygons of parcels) {
        const id = registerRecord(record);
        for (const polygon of parcelPolygons) yield [id, JSON.stringify(polygon)];
      }
    }
  }

  await copyRows(pool, 'land_polygons', ['record_id', 'geom'], readPolygonRows());
  for (const [reason, count] of skipCounts) {
    progress.reportWarning(`${dataset.id}: skipped ${formatCount(count, 'record')} ${reason}`);
  }
  const source = JSON.stringify({ credit: dataset.credit, publishedAt: dataset.publishedAt });
  const datasetValues = [datasets.indexOf(dataset), format.idPrefix, source];
  const rows = records.map((record, index) => [
    firstId + index,
    ...datasetValues,
    ...toRecordValues(record),
  ]);
  return copyRows(pool, 'land_records', RECORD_COLUMNS, rows);
}

/** Fills `land_records` and `land_polygons` from every land dataset. Returns the record count. */
export async function loadRecords(context: ImportContext): Promise<number> {
  let recordCount = 0;
  await readDatasetFiles(context, LAND_DATASET_FORMATS, async (filePath, dataset) => {
    const format = LAND_FORMATS.get(dataset.format);
    if (format) recordCount += await loadFile(context, filePath, dataset, format, recordCount + 1);
  });
  return recordCount;
}
