import pg from 'pg';

import { getErrorCode, getErrorMessage, OperatorError } from '../errors';

export const SQL_STATE = {
  featureNotSupported: '0A000',
  invalidAuthorization: '28000',
  invalidPassword: '28P01',
  undefinedDatabase: '3D000',
  insufficientPrivilege: '42501',
  undefinedFile: '58P01',
};

/** Turns a failure to connect, create the database or migrate into one line with its fix. */
export function explainSetupError(error: unknown, databaseUrl: string): OperatorError {
  return new OperatorError(describeSetupError(error, databaseUrl), { cause: error });
}

function describeSetupError(error: unknown, databaseUrl: string): string {
  const { host, port, user, database } = new pg.Client(databaseUrl);
  const reason = getErrorMessage(error);
  switch (getErrorCode(error)) {
    case 'ECONNREFUSED':
    case 'ENOENT':
    case 'ENOTFOUND':
      return `PostgreSQL is not reachable at ${host}:${port}. Start it, or set DATABASE_URL.`;
    case SQL_STATE.invalidAuthorization:
      return `PostgreSQL refused the login (${reason}). Create the role with: sudo -u postgres createuser --superuser ${user}`;
    case SQL_STATE.invalidPassword:
      return `PostgreSQL refused the password of role "${user}". Correct DATABASE_URL or PGPASSWORD.`;
    case SQL_STATE.undefinedDatabase:
      return `Database "${database}" does not exist. Create it with: createdb ${database}`;
    case SQL_STATE.insufficientPrivilege:
      return `Role "${user}" lacks a privilege (${reason}). Have a superuser create database "${database}" with this owner and run CREATE EXTENSION postgis in it.`;
    case SQL_STATE.featureNotSupported:
    case SQL_STATE.undefinedFile:
      return `PostGIS is not installed on the server at ${host}:${port}. Install it (Debian: postgresql-postgis, Homebrew: postgis).`;
    default:
      return `Cannot use database "${database}" at ${host}:${port} as role "${user}" (${reason}). Check DATABASE_URL.`;
  }
}
