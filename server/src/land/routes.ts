import { ApiError } from '@lodgepole/core/api/errors';
import {
  landCellsQuerySchema,
  landCellsResponseSchema,
  landCoverageResponseSchema,
  landListQuerySchema,
  landListResponseSchema,
  landPointResponseSchema,
  landStretchesResponseSchema,
} from '@lodgepole/core/api/land';
import { bboxQuerySchema, latLonQuerySchema } from '@lodgepole/core/api/queryParameters';
import { trailIdSchema } from '@lodgepole/core/api/trails';
import { lookUpLandWithOutline } from '@lodgepole/core/land/pointLookup';
import { listLandStretches } from '@lodgepole/core/land/stretches';
import { LAND_SOURCE } from '@lodgepole/core/land/tileSource';
import { z } from 'zod';

import type { ServerDependencies } from '../dependencies';
import { requireFeature } from '../entitlements/requireFeature';
import type { ApiServer } from '../http/apiServer';
import { compilePlainSerializer } from '../http/plainSerializer';
import { registerTileRoute } from '../tiles/routes';
import { findTrail } from '../trails/queries';
import { getLandCellReader } from './cellStore';
import { readLandTile } from './landTile';
import { getCoverage, listParcels } from './queries';

export function registerLandRoutes(server: ApiServer, dependencies: ServerDependencies): void {
  const { database, catalogs } = dependencies;
  const onRequest = requireFeature(dependencies, 'landOwnership');

  registerTileRoute(server, dependencies, {
    source: LAND_SOURCE,
    readTile: readLandTile,
    onRequest,
  });

  server.get(
    '/land',
    {
      onRequest,
      schema: {
        summary: 'The parcels in a bbox',
        querystring: landListQuerySchema,
        response: { 200: landListResponseSchema },
      },
      serializerCompiler: compilePlainSerializer,
    },
    async ({ query: { bbox } }) => {
      const catalog = await catalogs.getLive();
      const list = await listParcels(database, catalog, bbox);
      return { ...list, coverage: await getCoverage(database, catalog, bbox) };
    },
  );

  server.get(
    '/land/point',
    {
      onRequest,
      schema: {
        summary: 'The parcel and designations at a point',
        querystring: latLonQuerySchema,
        response: { 200: landPointResponseSchema },
      },
      serializerCompiler: compilePlainSerializer,
    },
    async ({ query }) => lookUpLandWithOutline(getLandCellReader(await catalogs.getLive()), query),
  );

  server.get(
    '/land/trails/:id',
    {
      onRequest,
      schema: {
        summary: 'The land along the one-way line of a trail',
        params: z.object({ id: trailIdSchema }),
        response: { 200: landStretchesResponseSchema },
      },
    },
    async ({ params }) => {
      const catalog = await catalogs.getLive();
      const trail = await findTrail(database, catalog, params.id);
      if (!trail) throw new ApiError('not_found', `No trail has id ${params.id}`);
      const readCells = getLandCellReader(catalog);
      return { stretches: await listLandStretches(readCells, trail.geometry.coordinates) };
    },
  );

  server.get(
    '/land/cells',
    {
      onRequest,
      schema: {
        summary: 'The full land geometry in a bbox, for lookups on the phone',
        querystring: landCellsQuerySchema,
        response: { 200: landCellsResponseSchema },
      },
      serializerCompiler: compilePlainSerializer,
    },
    async ({ query }) => {
      const readCells = getLandCellReader(await catalogs.getLive());
      return { cells: await readCells(query.bbox) };
    },
  );

  server.get(
    '/land/coverage',
    {
      onRequest,
      schema: {
        summary: 'How much of a bbox has land data',
        querystring: bboxQuerySchema,
        response: { 200: landCoverageResponseSchema },
      },
    },
    async ({ query }) => ({
      coverage: await getCoverage(database, await catalogs.getLive(), query.bbox),
    }),
  );
}
