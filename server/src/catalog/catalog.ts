import path from 'node:path';

import type { Credit } from '@lodgepole/core/api/version';
import { type RawBuilder, sql } from 'kysely';

/** The immutable result of one import: a PostgreSQL schema and a directory of files. */
export interface Catalog {
  dataVersion: string;
  credits: Credit[];
  schemaName: string;
  directory: string;
  /** The qualified name of a table of this catalog, for use in a `sql` template. */
  getTable(tableName: string): RawBuilder<unknown>;
}

export const CATALOG_SCHEMA_PREFIX = 'catalog_';

export function createCatalog(
  storageDirectory: string,
  dataVersion: string,
  credits: Credit[],
): Catalog {
  const schemaName = `${CATALOG_SCHEMA_PREFIX}${dataVersion}`;
  return {
    dataVersion,
    credits,
    schemaName,
    directory: path.join(storageDirectory, 'catalogs', dataVersion),
    getTable: (tableName) => sql.id(schemaName, tableName),
  };
}
