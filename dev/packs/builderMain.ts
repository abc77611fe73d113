// The entry point of the child process that builderProcess.ts starts.
import { monitorEventLoopDelay } from 'node:perf_hooks';

import { createCatalogRegistry } from '@lodgepole/server/catalog/catalogRegistry';
import {
  commandEnvironmentSchema,
  DEFAULT_MAX_PACK_STORAGE_BYTES,
  readEnvironment,
} from '@lodgepole/server/config';
import { connectDatabase } from '@lodgepole/server/database/connection';
import { buildRegionPackJob } from '@lodgepole/server/regions/buildJob';

import type { BuildCost } from './builderProcess';

const BYTES_PER_KIBIBYTE = 1024;
const NS_PER_MS = 1e6;

const { DATABASE_URL, STORAGE_DIR } = readEnvironment(commandEnvironmentSchema);
const connection = connectDatabase(DATABASE_URL);
const eventLoopDelay = monitorEventLoopDelay();
eventLoopDelay.enable();
const startedAtMs = performance.now();
await buildRegionPackJob.run({
  database: connection.database,
  catalogs: createCatalogRegistry(connection.database, STORAGE_DIR),
  storageDirectory: STORAGE_DIR,
  maxPackStorageBytes: DEFAULT_MAX_PACK_STORAGE_BYTES,
  getNow: () => new Date(),
});
const cost: BuildCost = {
  durationMs: performance.now() - startedAtMs,
  peakMemoryBytes: process.resourceUsage().maxRSS * BYTES_PER_KIBIBYTE,
  eventLoopDelayP99Ms: eventLoopDelay.percentile(99) / NS_PER_MS,
};
console.log(JSON.stringify(cost));
await connection.close();
