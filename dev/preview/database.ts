import type {
  ReadOnlyDatabase,
  SqlDatabase,
  SqlValue,
} from '@lodgepole/mobile/lib/platform/database';
import type { Database, default as initializeSqlite, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { noop, once, throttle } from 'es-toolkit';
import * as indexedDb from 'idb-keyval';

const SQLITE_MODULE_URL = '/vendor/sqlite3.mjs';
const STORAGE_KEY = 'lodgepole.db';
/** A save copies the whole database. A longer interval would lose writes when the tab closes. */
const SAVE_INTERVAL_MS = 250;

export interface BrowserDatabase extends SqlDatabase {
  /** Resolves when every write so far is in IndexedDB. */
  save(): Promise<void>;
}

const loadSqlite = once(async (): Promise<Sqlite3Static> => {
  const sqliteModule = (await import(/* @metro-ignore */ SQLITE_MODULE_URL)) as {
    default: typeof initializeSqlite;
  };
  return sqliteModule.default();
});

/** Opens an in-memory database that starts as a copy of `fileBytes`. */
function openConnection(
  { oo1, capi, wasm }: Sqlite3Static,
  fileBytes: Uint8Array | undefined,
): Database {
  const connection = new oo1.DB();
  if (!fileBytes) return connection;
  const pointer = wasm.allocFromTypedArray(fileBytes);
  const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
  connection.checkRc(
    capi.sqlite3_deserialize(
      connection,
      'main',
      pointer,
      fileBytes.length,
      fileBytes.length,
      flags,
    ),
  );
  return connection;
}

/** sqlite-wasm rejects a parameter list, even an empty one, on a statement that has none. */
function toBindings(parameters: SqlValue[] = []): SqlValue[] | undefined {
  return parameters.length > 0 ? parameters : undefined;
}

function toSqlDatabase(connection: Database, onWrite: () => void): SqlDatabase {
  function executeStatement(statement: string, parameters?: SqlValue[]): void {
    connection.exec({ sql: statement, bind: toBindings(parameters) });
    onWrite();
  }
  return {
    execute: executeStatement,
    executeScript: executeStatement,
    selectRows: <Row>(statement: string, parameters?: SqlValue[]) =>
      connection.selectObjects(statement, toBindings(parameters)) as Row[],
  };
}

/** Real SQLite in memory, copied to IndexedDB within SAVE_INTERVAL_MS of each write. */
export async function openBrowserDatabase(): Promise<BrowserDatabase> {
  const sqlite = await loadSqlite();
  const connection = openConnection(sqlite, await indexedDb.get<Uint8Array>(STORAGE_KEY));
  const save = (): Promise<void> =>
    indexedDb.set(STORAGE_KEY, sqlite.capi.sqlite3_js_db_export(connection));
  // A transaction is synchronous, so a microtask never sees one half done.
  const scheduleSave = throttle(() => queueMicrotask(() => void save()), SAVE_INTERVAL_MS);
  window.addEventListener('beforeunload', () => scheduleSave.flush());
  return { ...toSqlDatabase(connection, scheduleSave), save };
}

export async function loadDatabaseDeserializer(): Promise<(bytes: Uint8Array) => ReadOnlyDatabase> {
  const sqlite = await loadSqlite();
  return (bytes) => {
    const connection = openConnection(sqlite, bytes);
    return { ...toSqlDatabase(connection, noop), close: () => connection.close() };
  };
}
