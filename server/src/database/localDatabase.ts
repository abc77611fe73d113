import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

/** Where Debian, Fedora and macOS builds of PostgreSQL put their Unix socket. */
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/run/postgresql', '/tmp'];

/**
 * The address that `psql` would use: the `PG*` variables, else the local Unix socket and the
 * current user. `pg` alone would use TCP, where Debian asks for a password.
 */
export function getLocalDatabaseUrl(): string {
  const { PGHOST, PGPORT = '5432', PGUSER, PGDATABASE = 'lodgepole' } = process.env;
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    existsSync(`${directory}/.s.PGSQL.${PGPORT}`),
  );
  const parameters = new URLSearchParams({
    host: PGHOST ?? socketDirectory ?? 'localhost',
    port: PGPORT,
    user: PGUSER ?? userInfo().username,
  });
  return `postgresql:///${encodeURIComponent(PGDATABASE)}?${parameters.toString()}`;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${encodeURIComponent(databaseName)}`;
  return url.toString();
}
