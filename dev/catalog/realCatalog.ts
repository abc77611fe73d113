import { commandEnvironmentSchema, readEnvironment } from '@lodgepole/server/config';
import { getDatabaseName, replaceDatabaseName } from '@lodgepole/server/database/localDatabase';

import { type DevServer, openDevServer } from '../server/openDevServer';
import { getRealDataSource } from './dataSource';

/**
 * The server on the whole of the real data, for data tests and benchmarks. The catalog has its own
 * database, and is imported only when it is missing or out of date.
 */
export function openRealCatalog(): Promise<DevServer> {
  const { DATABASE_URL, STORAGE_DIR } = readEnvironment(commandEnvironmentSchema);
  return openDevServer({
    databaseUrl: replaceDatabaseName(DATABASE_URL, `${getDatabaseName(DATABASE_URL)}_national`),
    storageDirectory: STORAGE_DIR,
    dataSource: getRealDataSource(null),
  });
}
