import type { SqlDatabase, SqlValue } from '@lodgepole/mobile/lib/platform/database';
import BetterSqlite3 from 'better-sqlite3';

/** Real SQLite for tests and benchmarks in Node. */
export function openNodeDatabase(filePath = ':memory:'): SqlDatabase {
  const connection = new BetterSqlite3(filePath);
  return {
    executeScript: (script) => void connection.exec(script),
    execute: (statement, parameters = []) => void connection.prepare(statement).run(parameters),
    selectRows: <Row>(statement: string, parameters: SqlValue[] = []) =>
      connection.prepare<[SqlValue[]], Row>(statement).all(parameters),
  };
}
