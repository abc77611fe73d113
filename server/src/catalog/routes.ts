import { versionResponseSchema } from '@lodgepole/core/api/version';

import type { ServerDependencies } from '../dependencies';
import type { ApiServer } from '../http/apiServer';
import { countTrails } from './queries';

export function registerCatalogRoutes(
  server: ApiServer,
  { database, catalogs }: ServerDependencies,
): void {
  server.get(
    '/version',
    {
      schema: {
        summary: 'The live catalog and its credits',
        response: { 200: versionResponseSchema },
      },
    },
    async () => {
      const catalog = await catalogs.getLive();
      const trailCount = await countTrails(database, catalog);
      return { dataVersion: catalog.dataVersion, trailCount, credits: catalog.credits };
    },
  );
}
