import { FEEDS, ingestFeed } from '@lodgepole/server/alerts/ingestion';
import { waitForShutdownSignal } from '@lodgepole/server/commands/shutdownSignal';
import {
  commandEnvironmentSchema,
  portSchema,
  publicBaseUrlSchema,
  readEnvironment,
} from '@lodgepole/server/config';
import { startListening } from '@lodgepole/server/http/apiServer';
import { startJobWorker } from '@lodgepole/server/jobs/worker';
import { Command } from 'commander';

import { type DataSource, selectDataSource } from '../catalog/dataSource';
import { openDevServer } from '../server/openDevServer';
import { type MetroOptions, runMetro } from './metro';
import { assertPortIsFree } from './ports';

const devEnvironmentSchema = commandEnvironmentSchema.extend({
  PORT: portSchema.default(4000),
  PREVIEW_PORT: portSchema.default(8081),
  PUBLIC_BASE_URL: publicBaseUrlSchema.optional(),
});

interface DevConfig {
  databaseUrl: string;
  storageDirectory: string;
  apiPort: number;
  metroPort: number;
  publicBaseUrl: string | undefined;
  dataSource: DataSource;
}

interface DevStack {
  /** The address that the API listens on. */
  host: string;
  /** Where the app reaches the API. Share links use it unless PUBLIC_BASE_URL is set. */
  apiUrl: string;
  metro: MetroOptions;
  /** Resolves when the app can be opened. It runs while the data loads. */
  waitForApp?: () => Promise<void>;
  readyMessage: string;
}

export function readDevConfig(commandName: string): DevConfig {
  const { sample } = new Command(commandName)
    .option('--sample', 'use the generated sample area even where real data exists', false)
    .parse()
    .opts<{ sample: boolean }>();
  const environment = readEnvironment(devEnvironmentSchema);
  return {
    databaseUrl: environment.DATABASE_URL,
    storageDirectory: environment.STORAGE_DIR,
    apiPort: environment.PORT,
    metroPort: environment.PREVIEW_PORT,
    publicBaseUrl: environment.PUBLIC_BASE_URL,
    dataSource: selectDataSource(environment.STORAGE_DIR, sample),
  };
}

/** Runs the dev API and Metro until Ctrl-C. If this process ends early, execa stops Metro. */
export async function runDevStack(config: DevConfig, stack: DevStack): Promise<void> {
  await assertPortIsFree(stack.host, config.apiPort, 'PORT');
  await assertPortIsFree('localhost', config.metroPort, 'PREVIEW_PORT');

  const metroController = new AbortController();
  const metroExit = runMetro(stack.metro, metroController.signal);

  async function serveApi(): Promise<void> {
    const [devServer] = await Promise.all([
      openDevServer({ ...config, publicBaseUrl: config.publicBaseUrl ?? stack.apiUrl }),
      stack.waitForApp?.(),
    ]);
    await Promise.all(FEEDS.map((feed) => ingestFeed(devServer.dependencies, feed)));
    await startListening(devServer.server, stack.host, config.apiPort);
    const jobWorker = await startJobWorker(devServer.dependencies);
    console.log(stack.readyMessage);
    await Promise.race([waitForShutdownSignal(), metroExit]);
    metroController.abort();
    await jobWorker.stop();
    await devServer.close();
  }

  await Promise.all([serveApi(), metroExit]);
}
