import { ApiError } from '@lodgepole/core/api/errors';
import {
  nearbyTrailsQuerySchema,
  trailDetailSchema,
  trailIdSchema,
  trailListResponseSchema,
  trailsInBboxQuerySchema,
} from '@lodgepole/core/api/trails';
import { z } from 'zod';

import type { ServerDependencies } from '../dependencies';
import type { ApiServer } from '../http/apiServer';
import { compilePlainSerializer } from '../http/plainSerializer';
import { listRecentReports } from '../reports/queries';
import { findTrail, listNearbyTrails, listTrailsInBbox } from './queries';

export function registerTrailRoutes(
  server: ApiServer,
  { database, catalogs, getNow }: ServerDependencies,
): void {
  server.get(
    '/trails',
    {
      schema: {
        summary: 'The trails in a bounding box, longest first, with simplified lines',
        querystring: trailsInBboxQuerySchema,
        response: { 200: trailListResponseSchema },
      },
      serializerCompiler: compilePlainSerializer,
    },
    async ({ query }) => listTrailsInBbox(database, await catalogs.getLive(), query),
  );

  server.get(
    '/trails/nearby',
    {
      schema: {
        summary: 'The trails that pass nearest to a point, with simplified lines',
        querystring: nearbyTrailsQuerySchema,
        response: { 200: trailListResponseSchema },
      },
      serializerCompiler: compilePlainSerializer,
    },
    async ({ query }) => listNearbyTrails(database, await catalogs.getLive(), query),
  );

  server.get(
    '/trails/:id',
    {
      schema: {
        summary: 'One trail, with its full line, elevation profile, photos and recent reports',
        params: z.object({ id: trailIdSchema }),
        response: { 200: trailDetailSchema },
      },
      serializerCompiler: compilePlainSerializer,
    },
    async ({ params }) => {
      const trail = await findTrail(database, await catalogs.getLive(), params.id);
      if (!trail) throw new ApiError('not_found', `No trail has id ${params.id}`);
      const now = getNow();
      const reports = await listRecentReports(database, [trail.id], now);
      return { ...trail, reports, servedAt: now.toISOString() };
    },
  );
}
