import { afterAll, expect, it } from 'vitest';

import { createTestServer } from '../../__tests__/support/testServer';
import { listSchemaVersions } from '../../catalog/queries';

const { server, dependencies, writeDataset, importDatasets, close } = await createTestServer();
const corruptDataset = await writeDataset('dem', 'corrupt.tif', 'not a GeoTIFF');
afterAll(close);

it('names the dataset that cannot be read, in one line', async () => {
  await expect(importDatasets([corruptDataset])).rejects.toThrow(
    /^Dataset "corrupt.tif" cannot be read as dem from .+$/,
  );
});

it('keeps the previous catalog live after a failed import', async () => {
  const { catalog } = await importDatasets([]);

  await Promise.allSettled([importDatasets([corruptDataset])]);
  await dependencies.catalogs.refreshCatalogs();

  expect((await server.inject('/version')).json().dataVersion).toBe(catalog.dataVersion);
});

it('retains only the live catalog and the one before it', async () => {
  await importDatasets([]);
  const previous = await importDatasets([]);

  const live = await importDatasets([]);

  expect((await listSchemaVersions(dependencies.database)).sort()).toEqual([
    previous.catalog.dataVersion,
    live.catalog.dataVersion,
  ]);
});

it('refuses a second import while one is running', async () => {
  const results = await Promise.allSettled([importDatasets([]), importDatasets([])]);

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});
