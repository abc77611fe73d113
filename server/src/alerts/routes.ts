import { alertIdSchema, alertsResponseSchema } from '@lodgepole/core/api/alerts';
import { bboxQuerySchema } from '@lodgepole/core/api/queryParameters';
import { trailIdSchema } from '@lodgepole/core/api/trails';
import { z } from 'zod';

import type { ServerDependencies } from '../dependencies';
import { requireFeature } from '../entitlements/requireFeature';
import type { ApiServer } from '../http/apiServer';
import { assertTrailExists } from '../trails/assertTrailExists';
import { listAlertsById, listAlertsInBbox, listTrailAlerts } from './queries';
import { serializeAlertList } from './serializeAlertList';

export function registerAlertRoutes(server: ApiServer, dependencies: ServerDependencies): void {
  // The handlers return an AlertList, which the serializer writes in the shape of this schema.
  const response: Record<200, z.ZodType> = { 200: alertsResponseSchema };
  const options = {
    onRequest: requireFeature(dependencies, 'alerts'),
    serializerCompiler: () => serializeAlertList,
  };

  server.get(
    '/alerts',
    {
      ...options,
      schema: {
        summary: 'The active alerts of every feed in a bbox',
        querystring: bboxQuerySchema,
        response,
      },
    },
    ({ query }) => listAlertsInBbox(dependencies, query.bbox),
  );

  server.get(
    '/fire',
    {
      ...options,
      onRequest: requireFeature(dependencies, 'wildfires'),
      schema: { summary: 'The fire perimeters in a bbox', querystring: bboxQuerySchema, response },
    },
    ({ query }) => listAlertsInBbox(dependencies, query.bbox, ['wfigs']),
  );

  server.get(
    '/alerts/trails/:id',
    {
      ...options,
      schema: {
        summary: 'The alerts that touch a trail, and the fires near it',
        params: z.object({ id: trailIdSchema }),
        response,
      },
    },
    async ({ params }) => {
      const catalog = await dependencies.catalogs.getLive();
      await assertTrailExists(dependencies.database, catalog, params.id);
      return listTrailAlerts(dependencies, catalog, params.id);
    },
  );

  server.get(
    '/alerts/:id',
    {
      ...options,
      schema: {
        summary: 'One alert, or an empty list once it is no longer active',
        params: z.object({ id: alertIdSchema }),
        response,
      },
    },
    ({ params }) => listAlertsById(dependencies, params.id),
  );
}
