import { createConfiguredModel } from './ai/model/configuredModel';
import { createHttpFeedClient } from './alerts/feedClient';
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
import { getWatcherSite } from './watcher/site';

await runCommand(async () => {
  const environment = readEnvironment(productionEnvironmentSchema);
  const languageModel = createConfiguredModel(environment);
  await migrateDatabase(environment.DATABASE_URL);

  const connection = connectDatabase(environment.DATABASE_URL);
  const dependencies: ServerDependencies = {
    database: connection.database,
    pool: connection.pool,
    catalogs: createCatalogRegistry(connection.database, environment.STORAGE_DIR),
    storageDirectory: environment.STORAGE_DIR,
    publicBaseUrl: environment.PUBLIC_BASE_URL ?? `http://127.0.0.1:${environment.PORT}`,
    maxPackStorageBytes: environment.MAX_PACK_STORAGE_BYTES,
    feedClient: createHttpFeedClient(
      {
        nws: environment.NWS_ALERTS_URL,
        wfigs: environment.WFIGS_PERIMETERS_URL,
        hms: environment.HMS_SMOKE_URL,
        airnow: environment.AIRNOW_AREAS_URL,
      },
      environment.FEED_USER_AGENT,
    ),
    languageModel,
    logLevel: environment.LOG_LEVEL,
    getNow: () => new Date(),
  };
  const server = await buildServer(dependencies);
  if (!environment.PUBLIC_BASE_URL) {
    server.log.error('PUBLIC_BASE_URL is not set, so share links open only on this machine');
  }
  // A page that cannot be built must stop the deployment, not the first watcher.
  await getWatcherSite();
  const jobWorker = await startJobWorker(dependencies);
  await startListening(server, environment.HOST, environment.PORT);

  await waitForShutdownSignal();
  await Promise.all([server.close(), jobWorker.stop()]);
  await connection.close();
});
