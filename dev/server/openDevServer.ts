import fastifyCors from '@fastify/cors';
import { buildServer } from '@lodgepole/server/buildServer';
import type { Catalog } from '@lodgepole/server/catalog/catalog';
import { createCatalogRegistry } from '@lodgepole/server/catalog/catalogRegistry';
import { DEFAULT_MAX_PACK_STORAGE_BYTES } from '@lodgepole/server/config';
import { connectDatabase } from '@lodgepole/server/database/connection';
import { createDatabaseIfMissing, migrateDatabase } from '@lodgepole/server/database/setup';
import type { ServerDependencies } from '@lodgepole/server/dependencies';
import type { ApiServer } from '@lodgepole/server/http/apiServer';

import type { DataSource } from '../catalog/dataSource';
import { ensureCatalog } from '../catalog/ensureCatalog';
import { createModelStandIn } from './ai/modelStandIn';
import { registerDevRoutes } from './routes';
import { createSampleFeedClient } from './sample-feeds/sampleFeedClient';
import { resetSampleFeedback } from './sampleFeedback';

/** The preview has its own port. No other web page may call the dev server. */
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;
const PREFLIGHT_MAX_AGE_S = 7200;

interface DevServerOptions {
  databaseUrl: string;
  storageDirectory: string;
  dataSource: DataSource;
  /** Omitted where nothing opens a share link, as in data tests. */
  publicBaseUrl?: string;
}

export interface DevServer {
  /** Not listening yet. */
  server: ApiServer;
  dependencies: ServerDependencies;
  catalog: Catalog;
  databaseUrl: string;
  close(): Promise<void>;
}

/** The dev server entry: the production server on a ready database, with stand-ins handed in. */
export async function openDevServer({
  databaseUrl,
  storageDirectory,
  dataSource,
  publicBaseUrl = 'https://lodgepole.test',
}: DevServerOptions): Promise<DevServer> {
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);
  const connection = connectDatabase(databaseUrl);
  const { database, pool } = connection;
  await ensureCatalog({ database, databaseUrl, storageDirectory }, dataSource);

  const modelStandIn = createModelStandIn();
  const dependencies: ServerDependencies = {
    database,
    pool,
    catalogs: createCatalogRegistry(database, storageDirectory),
    storageDirectory,
    publicBaseUrl,
    maxPackStorageBytes: DEFAULT_MAX_PACK_STORAGE_BYTES,
    feedClient: createSampleFeedClient(dataSource.startPosition),
    languageModel: modelStandIn.languageModel,
    logLevel: 'warn',
    getNow: () => new Date(),
  };
  await resetSampleFeedback(dependencies);
  const server = await buildServer(dependencies);
  await server.register(fastifyCors, {
    origin: LOOPBACK_ORIGIN,
    methods: ['GET', 'POST', 'PUT'],
    exposedHeaders: '*',
    maxAge: PREFLIGHT_MAX_AGE_S,
  });
  registerDevRoutes(server, dependencies);
  modelStandIn.registerRoutes(server);

  return {
    server,
    dependencies,
    catalog: await dependencies.catalogs.getLive(),
    databaseUrl,
    async close() {
      await server.close();
      await connection.close();
    },
  };
}
