import { noop } from 'es-toolkit';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

export const CONNECTION_TIMEOUT_MS = 10_000;

/** Runs `sql` templates. Result columns arrive in camelCase. */
export type Database = Kysely<unknown>;

export interface DatabaseConnection {
  database: Database;
  /** The pool behind `database`, for `COPY`, prepared statements and the job queue. */
  pool: pg.Pool;
  close(): Promise<void>;
}

export function connectDatabase(
  databaseUrl: string,
  poolConfig: pg.PoolConfig = {},
): DatabaseConnection {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // The high cost estimates of PostGIS calls trigger JIT compilation that outlasts the query.
    options: '-c jit=off',
    ...poolConfig,
  });
  // Without listeners, a connection that the server drops would end the process. The pool
  // replaces the connection, and a query in flight rejects on its own.
  pool.on('connect', (client) => client.on('error', logConnectionError));
  pool.on('error', noop);

  const database = new Kysely<unknown>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { database, pool, close: () => pool.end() };
}

function logConnectionError(error: Error): void {
  console.error(`PostgreSQL connection lost: ${error.message}`);
}
