import { createHash } from 'node:crypto';

import { camelCase, mapKeys, memoize } from 'es-toolkit';
import type { RawBuilder } from 'kysely';

import type { DatabaseConnection } from './connection';

const toFieldName = memoize(camelCase);

/**
 * Runs `query` as a named statement, which Kysely cannot. A connection parses it once, and reuses
 * its plan unless the estimates depend on the parameters. Columns arrive in camelCase.
 */
export async function executePreparedQuery<Row>(
  { database, pool }: Pick<DatabaseConnection, 'database' | 'pool'>,
  query: RawBuilder<Row>,
): Promise<Row[]> {
  const { sql: text, parameters } = query.compile(database);
  const { rows } = await pool.query<Record<string, unknown>>({
    name: createHash('sha1').update(text).digest('hex'),
    text,
    values: [...parameters],
  });
  return rows.map((row) => mapKeys(row, (_value, columnName) => toFieldName(columnName)) as Row);
}
