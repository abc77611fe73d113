import path from 'node:path';

import { noop } from 'es-toolkit';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner as runMigrations } from 'node-pg-migrate';
import pg from 'pg';

import { getErrorCode } from '../errors';
import { jobLogger } from '../jobs/logger';
import { CONNECTION_TIMEOUT_MS } from './connection';
import { getDatabaseName, replaceDatabaseName } from './localDatabase';
import { explainSetupError, SQL_STATE } from './setupErrors';

const MIGRATIONS_DIRECTORY = path.resolve(import.meta.dirname, '../../migrations');

async function runWithClient(
  databaseUrl: string,
  run: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await run(client);
  } finally {
    await client.end();
  }
}

/** Runs a statement such as `CREATE DATABASE` on the `postgres` database of the same server. */
export async function runMaintenanceStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  await runWithClient(replaceDatabaseName(databaseUrl, 'postgres'), (client) =>
    client.query(statement),
  );
}

async function isDatabaseMissing(databaseUrl: string): Promise<boolean> {
  try {
    await runWithClient(databaseUrl, (client) => client.query('SELECT 1'));
    return false;
  } catch (error) {
    if (getErrorCode(error) === SQL_STATE.undefinedDatabase) return true;
    throw error;
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    if (!(await isDatabaseMissing(databaseUrl))) return;
    const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
    await runMaintenanceStatement(
      databaseUrl,
      `CREATE DATABASE ${identifier} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  } catch (error) {
    throw explainSetupError(error, databaseUrl);
  }
}

/** Applies pending migrations. Replicas that start together wait for each other. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  try {
    await runWithClient(databaseUrl, (client) =>
      runMigrations({
        dbClient: client,
        dir: MIGRATIONS_DIRECTORY,
        migrationsTable: 'migrations',
        direction: 'up',
        singleTransaction: true,
        checkOrder: false,
        advisoryLockMode: 'wait',
        log: noop,
      }),
    );
    await migrateJobQueue({ connectionString: databaseUrl, logger: jobLogger });
  } catch (error) {
    throw explainSetupError(error, databaseUrl);
  }
}
