import { ApiError } from '@lodgepole/core/api/errors';
import { BASEMAP_SOURCE, TERRAIN_SOURCE, type TileSource } from '@lodgepole/core/map/tileSources';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { ServerDependencies } from '../dependencies';
import type { ApiServer } from '../http/apiServer';
import { readBasemapTile } from './basemapTile';
import { createStoredTileReader, type TileReader } from './tileReader';
import { TERRAIN_TILESET } from './tilesets';

const MAX_ZOOM = 22;

/** The URL contains the dataVersion, so a tile never changes. */
const CACHE_LIFETIME = 'max-age=31536000, immutable';

const HEADERS_BY_FORMAT = {
  pbf: { 'content-type': 'application/vnd.mapbox-vector-tile', 'content-encoding': 'gzip' },
  png: { 'content-type': 'image/png' },
};

const tileIndexSchema = z
  .string()
  .regex(/^\d{1,7}$/, { error: 'expected a non-negative integer of at most 7 digits' })
  .transform(Number);

const tileParametersSchema = z
  .object({
    dataVersion: z.string().regex(/^\w{1,32}$/),
    z: tileIndexSchema.pipe(z.number().max(MAX_ZOOM)),
    x: tileIndexSchema,
    y: tileIndexSchema,
  })
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, {
    error: 'expected x and y below 2^z',
  });

interface TileRoute {
  source: TileSource;
  /** Returns a PNG or a gzipped vector tile. */
  readTile: TileReader;
  /** Guards a paid source, whose tiles shared caches then must not store. */
  onRequest?: (request: FastifyRequest) => Promise<void>;
}

export function registerTileRoute(
  server: ApiServer,
  { database, catalogs }: ServerDependencies,
  { source, readTile, onRequest }: TileRoute,
): void {
  const cacheControl = `${onRequest ? 'private' : 'public'}, ${CACHE_LIFETIME}`;
  server.get(
    `/tiles/:dataVersion/${source.name}/:z/:x/:y`,
    {
      onRequest: onRequest ?? [],
      schema: {
        summary: `A ${source.name} tile`,
        params: tileParametersSchema,
      },
    },
    async (request, reply) => {
      const { dataVersion, ...tile } = request.params;
      const catalog = await catalogs.getByVersion(dataVersion);
      const isInZoomRange = tile.z >= source.minZoom && tile.z <= source.maxZoom;
      const data = isInZoomRange ? await readTile(database, catalog, tile) : null;
      reply.header('cache-control', cacheControl);
      if (data) return reply.headers(HEADERS_BY_FORMAT[source.format]).send(data);
      // maplibre-gl decodes an empty image as one pixel, and then drops the tiles beside it too.
      if (source.format === 'png') throw new ApiError('not_found', 'The tile has no data');
      return reply.status(204).send();
    },
  );
}

export function registerTileRoutes(server: ApiServer, dependencies: ServerDependencies): void {
  registerTileRoute(server, dependencies, { source: BASEMAP_SOURCE, readTile: readBasemapTile });
  registerTileRoute(server, dependencies, {
    source: TERRAIN_SOURCE,
    readTile: createStoredTileReader(TERRAIN_TILESET),
  });
}
