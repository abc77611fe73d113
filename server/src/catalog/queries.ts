import type { Credit } from '@lodgepole/core/api/version';
import { sql } from 'kysely';

import type { Database } from '../database/connection';
import { type Catalog, CATALOG_SCHEMA_PREFIX } from './catalog';

export interface CatalogRecord {
  dataVersion: string;
  fingerprint: string | null;
  credits: Credit[];
}

/** Newest first: the first record is the live catalog. */
export async function listCatalogRecords(database: Database): Promise<CatalogRecord[]> {
  const { rows } = await sql<CatalogRecord>`
    SELECT data_version, fingerprint, credits
    FROM catalogs
    ORDER BY data_version DESC
  `.execute(database);
  return rows;
}

export async function insertCatalogRecord(
  database: Database,
  record: CatalogRecord,
): Promise<void> {
  await sql`
    INSERT INTO catalogs (data_version, fingerprint, credits)
    VALUES (${record.dataVersion}, ${record.fingerprint}, ${JSON.stringify(record.credits)})
  `.execute(database);
}

/** The dataVersion of every catalog schema, those of interrupted imports included. */
export async function listSchemaVersions(database: Database): Promise<string[]> {
  const { rows } = await sql<{ schemaName: string }>`
    SELECT nspname AS schema_name
    FROM pg_namespace
    WHERE nspname ~ ${`^${CATALOG_SCHEMA_PREFIX}[0-9]{17}$`}
  `.execute(database);
  return rows.map((row) => row.schemaName.slice(CATALOG_SCHEMA_PREFIX.length));
}

export async function createCatalogSchema(database: Database, catalog: Catalog): Promise<void> {
  await sql`CREATE SCHEMA ${sql.id(catalog.schemaName)}`.execute(database);
}

export async function dropCatalogSchema(database: Database, catalog: Catalog): Promise<void> {
  await sql`DELETE FROM catalogs WHERE data_version = ${catalog.dataVersion}`.execute(database);
  await sql`DROP SCHEMA IF EXISTS ${sql.id(catalog.schemaName)} CASCADE`.execute(database);
}

export async function countTrails(database: Database, catalog: Catalog): Promise<number> {
  const { rows } = await sql<{ trailCount: number }>`
    SELECT count(*)::integer AS trail_count FROM ${catalog.getTable('trails')}
  `.execute(database);
  return rows[0]?.trailCount ?? 0;
}
