import { ApiError } from '@lodgepole/core/api/errors';

import type { Database } from '../database/connection';
import { type Catalog, createCatalog } from './catalog';
import { listCatalogRecords } from './queries';

/** How long a replica may serve the previous catalog after an import. */
const REFRESH_INTERVAL_MS = 2000;

/** Returns one `Catalog` object per dataVersion, so `memoizeWeakly` can cache by catalog. */
export interface CatalogRegistry {
  /** Throws `unavailable` when nothing has been imported. */
  getLive(): Promise<Catalog>;
  /** Throws `not_found` unless `dataVersion` is the live catalog or the one before it. */
  getByVersion(dataVersion: string): Promise<Catalog>;
  refreshCatalogs(): Promise<void>;
}

export function createCatalogRegistry(
  database: Database,
  storageDirectory: string,
): CatalogRegistry {
  let catalogs: Catalog[] = [];
  let refreshedAtMs = -Infinity;

  function findCatalog(dataVersion: string): Catalog | undefined {
    return catalogs.find((catalog) => catalog.dataVersion === dataVersion);
  }

  function isStale(): boolean {
    return catalogs.length === 0 || performance.now() - refreshedAtMs > REFRESH_INTERVAL_MS;
  }

  async function refreshCatalogs(): Promise<void> {
    const records = await listCatalogRecords(database);
    catalogs = records.map(
      ({ dataVersion, credits }) =>
        findCatalog(dataVersion) ?? createCatalog(storageDirectory, dataVersion, credits),
    );
    refreshedAtMs = performance.now();
  }

  return {
    refreshCatalogs,

    async getLive() {
      if (isStale()) await refreshCatalogs();
      const [liveCatalog] = catalogs;
      if (!liveCatalog) throw new ApiError('unavailable', 'No catalog has been imported');
      return liveCatalog;
    },

    async getByVersion(dataVersion) {
      if (isStale() || !findCatalog(dataVersion)) await refreshCatalogs();
      const catalog = findCatalog(dataVersion);
      if (!catalog) throw new ApiError('not_found', `dataVersion ${dataVersion} is not served`);
      return catalog;
    },
  };
}
