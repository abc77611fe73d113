import { routeRequestSchema, routeResponseSchema } from '@lodgepole/core/api/routing';

import type { ServerDependencies } from '../dependencies';
import { requireFeature } from '../entitlements/requireFeature';
import type { ApiServer } from '../http/apiServer';
import { describeRoute } from './describeRoute';
import { findRoute } from './findRoute';

export function registerRoutingRoutes(server: ApiServer, dependencies: ServerDependencies): void {
  const { database, pool, catalogs } = dependencies;

  server.post(
    '/routes',
    {
      onRequest: requireFeature(dependencies, 'routePlanner'),
      schema: {
        summary: 'The shortest route along trails through a list of stops',
        body: routeRequestSchema,
        response: { 200: routeResponseSchema },
      },
    },
    async ({ body }) => {
      const catalog = await catalogs.getLive();
      return describeRoute(catalog, await findRoute({ database, pool, catalog }, body));
    },
  );
}
