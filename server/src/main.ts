import { buildServer } from './buildServer';
import { createCatalogRegistry } from './catalog/catalogRegistry';
import { runCommand } from './commands/runCommand';
import { waitForShutdownSignal } from './commands/shutdownSignal';
import { productionEnvironmentSchema, readEnvironment } from './config';
import { connectDatabase } from './database/connection';
import { migrateDatabase } from './database/setup';
import { startListening } from './http/apiServer';

await runCommand(async () => {
  const environment = readEnvironment(productionEnvironmentSchema);
  await migrateDatabase(environment.DATABASE_URL);

  const connection = connectDatabase(environment.DATABASE_URL);
  const server = await buildServer({
    database: connection.database,
    pool: connection.pool,
    catalogs: createCatalogRegistry(connection.database, environment.STORAGE_DIR),
    storageDirectory: environment.STORAGE_DIR,
    logLevel: environment.LOG_LEVEL,
    getNow: () => new Date(),
  });
  await startListening(server, environment.HOST, environment.PORT);

  await waitForShutdownSignal();
  await server.close();
  await connection.close();
});
