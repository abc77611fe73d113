import type {
  ReadOnlyDatabase,
  SqlDatabase,
  SqlValue,
} from '@lodgepole/mobile/lib/platform/database';
import BetterSqlite3 from 'better-sqlite3';

function toSqlDatabase(connection: BetterSqlite3.Database): SqlDatabase {
  return {
    executeScript: (script) => void connection.exec(script),
    execute: (statement, parameters = []) => void connection.prepare(statement).run(parameters),
    selectRows: <Row>(statement: string, parameters: SqlValue[] = []) =>
      connection.prepare<[SqlValue[]], Row>(statement).all(parameters),
  };
}

/** Real SQLite for tests and benchmarks in Node. */
export function openNodeDatabase(filePath = ':memory:'): SqlDatabase {
  return toSqlDatabase(new BetterSqlite3(filePath));
}

export function deserializeNodeDatabase(bytes: Uint8Array): ReadOnlyDatabase {
  const connection = new BetterSqlite3(Buffer.from(bytes), { readonly: true });
  return { ...toSqlDatabase(connection), close: () => void connection.close() };
}

/** The bytes of the SQLite file that `populate` fills. */
export function buildDatabaseFile(populate: (database: SqlDatabase) => void): Uint8Array {
  const connection = new BetterSqlite3(':memory:');
  populate(toSqlDatabase(connection));
  return connection.serialize();
}
