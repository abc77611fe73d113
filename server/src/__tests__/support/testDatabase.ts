import { randomBytes } from 'node:crypto';

import { commandEnvironmentSchema, readEnvironment } from '../../config';
import { getDatabaseName, replaceDatabaseName } from '../../database/localDatabase';
import { runMaintenanceStatement } from '../../database/setup';

/** A URL with a new database name on the server that dev tools use. */
export function buildTestDatabaseUrl() {
  const { DATABASE_URL } = readEnvironment(commandEnvironmentSchema);
  const suffix = randomBytes(4).toString('hex');
  return replaceDatabaseName(DATABASE_URL, `${getDatabaseName(DATABASE_URL)}_test_${suffix}`);
}

export async function cloneDatabase(templateUrl: string) {
  const databaseUrl = buildTestDatabaseUrl();
  await runMaintenanceStatement(
    databaseUrl,
    `CREATE DATABASE "${getDatabaseName(databaseUrl)}" TEMPLATE "${getDatabaseName(templateUrl)}"`,
  );
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string) {
  await runMaintenanceStatement(
    databaseUrl,
    `DROP DATABASE IF EXISTS "${getDatabaseName(databaseUrl)}" WITH (FORCE)`,
  );
}
