import { buildServer } from './buildServer';
import { createCatalogRegistry } from './catalog/catalogRegistry';
import { runCommand } from './commands/runCommand';
import { waitForShutdownSignal } from './commands/shutdownSignal';
import { productionEnvironmentSchema, readEnvironment } from './config';
import { connectDatabase } from './database/connection';
import { migrateDatabase } from './database/setup';
import type { ServerDependencies } from './dependencies';
import { startListening } from './http/apiServer';
import { startJobWorker } from './jobs/worker';

await runCommand(async () => {
  const environment = readEnvironment(productionEnvironmentSchema);
  await migrateDatabase(environment.DATABASE_URL);

  const connection = connectDatabase(environment.DATABASE_URL);
  const dependencies: ServerDependencies = {
    database: connection.database,
    pool: connection.pool,
    catalogs: createCatalogRegistry(connection.database, environment.STORAGE_DIR),
    storageDirectory: environment.STORAGE_DIR,
    logLevel: environment.LOG_LEVEL,
    getNow: () => new Date(),
  };
  const server = await buildServer(dependencies);
  await startListening(server, environment.HOST, environment.PORT);
  const jobWorker = await startJobWorker(dependencies);

  await waitForShutdownSignal();
  await Promise.all([server.close(), jobWorker.stop()]);
  await connection.close();
});
