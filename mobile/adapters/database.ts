import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlDatabase } from '../lib/platform/database';

function toSqlDatabase(connection: SQLiteDatabase): SqlDatabase {
  return {
    executeScript: (script) => connection.execSync(script),
    execute: (statement, parameters = []) => void connection.runSync(statement, parameters),
    selectRows: (statement, parameters = []) => connection.getAllSync(statement, parameters),
  };
}

export function openAppDatabase(): SqlDatabase {
  const connection = openDatabaseSync('lodgepole.db');
  // With the write-ahead log, a commit is one append, and it survives a killed process.
  connection.execSync('PRAGMA journal_mode = WAL');
  return toSqlDatabase(connection);
}
