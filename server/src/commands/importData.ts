import path from 'node:path';

import { bboxParameterSchema } from '@lodgepole/core/api/queryParameters';
import type { Bbox } from '@lodgepole/core/geo/coordinates';
import { Command, InvalidArgumentError } from 'commander';

import { commandEnvironmentSchema, readEnvironment } from '../config';
import { createDatabaseIfMissing, migrateDatabase } from '../database/setup';
import { importCatalog } from '../importers/importCatalog';
import { readManifest } from '../importers/manifest';
import { reportToTerminal } from '../importers/progress';
import { runCommand } from './runCommand';

function parseBbox(text: string): Bbox {
  const result = bboxParameterSchema.safeParse(text);
  if (!result.success) throw new InvalidArgumentError('Expected west,south,east,north in degrees.');
  return result.data;
}

async function importData(dataDirectory: string, options: { bbox?: Bbox }): Promise<void> {
  const environment = readEnvironment(commandEnvironmentSchema);
  const datasets = await readManifest(path.resolve(dataDirectory));
  await createDatabaseIfMissing(environment.DATABASE_URL);
  await migrateDatabase(environment.DATABASE_URL);
  const catalog = await importCatalog({
    databaseUrl: environment.DATABASE_URL,
    storageDirectory: environment.STORAGE_DIR,
    datasets,
    bbox: options.bbox ?? null,
    fingerprint: null,
    reportProgress: reportToTerminal,
  });
  console.log(`dataVersion ${catalog.dataVersion} is live.`);
}

await runCommand(async () => {
  await new Command('data:import')
    .description('Imports the datasets in <directory>/datasets.json')
    .argument('<directory>', 'data directory')
    .option('--bbox <w,s,e,n>', 'import only what intersects this box', parseBbox)
    .action(importData)
    .parseAsync();
});
