import { mkdir, rm } from 'node:fs/promises';

import type { Bbox } from '@lodgepole/core/geo/coordinates';
import { sql } from 'kysely';

import { type Catalog, createCatalog } from '../catalog/catalog';
import {
  createCatalogSchema,
  dropCatalogSchema,
  insertCatalogRecord,
  listCatalogRecords,
  listSchemaVersions,
} from '../catalog/queries';
import { connectDatabase, type Database } from '../database/connection';
import { OperatorError } from '../errors';
import { type Dataset, listCredits } from './manifest';
import type { ProgressReporter } from './progress';
import { runPhase } from './runPhase';
import { IMPORT_PHASES } from './stages';

/** The live catalog, and the one before it for apps that still hold its tile URLs. */
const RETAINED_CATALOG_COUNT = 2;

export interface ImportOptions {
  databaseUrl: string;
  storageDirectory: string;
  datasets: Dataset[];
  bbox: Bbox | null;
  /** Identifies the inputs of an automatic import. Null for an operator's import. */
  fingerprint: string | null;
  reportProgress: ProgressReporter;
}

/** Builds a catalog beside the live one and switches to it. A failure changes nothing. */
export async function importCatalog(options: ImportOptions): Promise<Catalog> {
  const connection = connectDatabase(options.databaseUrl);
  try {
    return await connection.database.connection().execute(async (database) => {
      await acquireImportLock(database);
      try {
        return await buildCatalog(database, options);
      } finally {
        await deleteUnusedCatalogs(database, options.storageDirectory);
      }
    });
  } finally {
    await connection.close();
  }
}

/** PostgreSQL releases the lock when the connection closes, also after a crash. */
async function acquireImportLock(database: Database): Promise<void> {
  const { rows } = await sql<{ isAcquired: boolean }>`
    SELECT pg_try_advisory_lock(hashtext('catalog import')) AS is_acquired
  `.execute(database);
  if (!rows[0]?.isAcquired) {
    throw new OperatorError('Another import is running on this database. Wait for it to finish.');
  }
}

async function buildCatalog(database: Database, options: ImportOptions): Promise<Catalog> {
  const dataVersion = new Date().toISOString().replace(/\D/g, '');
  const credits = listCredits(options.datasets);
  const catalog = createCatalog(options.storageDirectory, dataVersion, credits);
  await createCatalogSchema(database, catalog);
  await mkdir(catalog.directory, { recursive: true });
  await runStages(catalog, options);
  await insertCatalogRecord(database, { dataVersion, credits, fingerprint: options.fingerprint });
  return catalog;
}

async function runStages(catalog: Catalog, options: ImportOptions): Promise<void> {
  const { databaseUrl, datasets, bbox, reportProgress } = options;
  // JIT compilation costs more than it saves on statements dominated by PostGIS calls.
  const connection = connectDatabase(databaseUrl, {
    options: `-c search_path=${catalog.schemaName},public -c jit=off -c work_mem=64MB`,
  });
  const { database, pool } = connection;
  try {
    for (const phase of IMPORT_PHASES) {
      await runPhase(phase, { catalog, database, pool, datasets, bbox }, reportProgress);
    }
  } finally {
    await connection.close();
  }
}

/** Deletes old catalogs, and what failed or interrupted imports left behind. */
async function deleteUnusedCatalogs(database: Database, storageDirectory: string): Promise<void> {
  const retainedRecords = (await listCatalogRecords(database)).slice(0, RETAINED_CATALOG_COUNT);
  for (const dataVersion of await listSchemaVersions(database)) {
    if (retainedRecords.some((record) => record.dataVersion === dataVersion)) continue;
    const catalog = createCatalog(storageDirectory, dataVersion, []);
    await rm(catalog.directory, { recursive: true, force: true });
    await dropCatalogSchema(database, catalog);
  }
}
