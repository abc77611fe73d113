import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';

import { createCatalog } from '@lodgepole/server/catalog/catalog';
import { listCatalogRecords } from '@lodgepole/server/catalog/queries';
import type { Database } from '@lodgepole/server/database/connection';
import { importCatalog } from '@lodgepole/server/importers/importCatalog';
import type { Dataset } from '@lodgepole/server/importers/manifest';
import { reportToTerminal } from '@lodgepole/server/importers/progress';
import { IMPORT_PHASES } from '@lodgepole/server/importers/stages';

import type { DataSource } from './dataSource';

interface CatalogLocation {
  database: Database;
  databaseUrl: string;
  storageDirectory: string;
}

function computeFingerprint(datasets: Dataset[], { bbox }: DataSource): string {
  const stages = IMPORT_PHASES.flatMap((phase) => [...phase.stages, phase.concurrentStage]);
  const stageVersions = stages.map(({ title, version }) => [title, version]);
  return createHash('sha256')
    .update(JSON.stringify({ datasets, bbox, stageVersions }))
    .digest('hex');
}

/** Imports `source` unless the live catalog already matches it, or an operator imported it. */
export async function ensureCatalog(
  { database, databaseUrl, storageDirectory }: CatalogLocation,
  source: DataSource,
): Promise<void> {
  const [liveRecord] = await listCatalogRecords(database);
  // The database can outlive the tile files, for example after a fresh clone.
  const isUsable =
    liveRecord !== undefined &&
    existsSync(createCatalog(storageDirectory, liveRecord.dataVersion, []).directory);
  if (isUsable && liveRecord.fingerprint === null) {
    return reportToTerminal(
      'Catalog',
      async () => `kept ${liveRecord.dataVersion} from data:import`,
    );
  }

  const datasets = await source.loadDatasets();
  const fingerprint = computeFingerprint(datasets, source);
  if (isUsable && liveRecord.fingerprint === fingerprint) return;

  await importCatalog({
    databaseUrl,
    storageDirectory,
    datasets,
    bbox: source.bbox,
    fingerprint,
    reportProgress: reportToTerminal,
  });
}
