import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

import type { ReadOnlyDatabase, SqlDatabase } from '../lib/platform/database';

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

export function openReadOnlyDatabase(directoryUri: string, fileName: string): ReadOnlyDatabase {
  // FTS5 finalizes its own statements on close, and finalizing them twice crashes.
  const options = { useNewConnection: true, finalizeUnusedStatementsBeforeClosing: false };
  const connection = openDatabaseSync(fileName, options, directoryUri);
  // expo-sqlite has no read-only open flag.
  connection.execSync('PRAGMA query_only = ON');
  return { ...toSqlDatabase(connection), close: () => connection.closeSync() };
}
