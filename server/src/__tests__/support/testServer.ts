import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Bbox } from '@lodgepole/core/geo/coordinates';
import { inject } from 'vitest';

import { buildServer } from '../../buildServer';
import { createCatalogRegistry } from '../../catalog/catalogRegistry';
import { DEFAULT_MAX_PACK_STORAGE_BYTES } from '../../config';
import { connectDatabase } from '../../database/connection';
import type { ServerDependencies } from '../../dependencies';
import { importCatalog } from '../../importers/importCatalog';
import type { Dataset, DatasetFormat } from '../../importers/manifest';
import { cloneDatabase, dropDatabase } from './testDatabase';

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;

/** The real server on its own empty, migrated database and storage directory. */
export async function createTestServer(overrides: Partial<ServerDependencies> = {}) {
  const databaseUrl = await cloneDatabase(inject('templateDatabaseUrl'));
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'lodgepole-test-'));
  const connection = connectDatabase(databaseUrl);
  const dependencies: ServerDependencies = {
    database: connection.database,
    pool: connection.pool,
    catalogs: createCatalogRegistry(connection.database, storageDirectory),
    storageDirectory,
    publicBaseUrl: 'https://lodgepole.test',
    maxPackStorageBytes: DEFAULT_MAX_PACK_STORAGE_BYTES,
    feedClient: { download: async () => null },
    languageModel: null,
    logLevel: 'error',
    getNow: () => new Date(),
    ...overrides,
  };
  const server = await buildServer(dependencies);

  return {
    server,
    dependencies,
    databaseUrl,

    /** Writes `content` to a file, and returns its manifest entry. */
    async writeDataset(format: DatasetFormat, fileName: string, content: string | Uint8Array) {
      const filePath = path.join(storageDirectory, fileName);
      await writeFile(filePath, content);
      return buildDataset(format, filePath);
    },

    /** Runs the real import, and returns the new live catalog with the import's warnings. */
    async importDatasets(datasets: Dataset[], bbox: Bbox | null = null) {
      const warnings: string[] = [];
      await importCatalog({
        databaseUrl,
        storageDirectory,
        datasets,
        bbox,
        fingerprint: null,
        reportProgress: async (_title, run) => {
          await run({ setStatus: () => {}, reportWarning: (message) => warnings.push(message) });
        },
      });
      await dependencies.catalogs.refreshCatalogs();
      return { catalog: await dependencies.catalogs.getLive(), warnings };
    },

    async close() {
      await server.close();
      await connection.close();
      await dropDatabase(databaseUrl);
      await rm(storageDirectory, { recursive: true, force: true });
    },
  };
}

export function buildDataset(format: DatasetFormat, filePath: string): Dataset {
  return {
    id: path.basename(filePath),
    format,
    path: filePath,
    filePaths: [filePath],
    credit: 'Test data',
    license: 'CC0-1.0',
    publishedAt: '2026',
  };
}
