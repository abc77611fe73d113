import { ApiError } from '@lodgepole/core/api/errors';
import {
  type PackFileName,
  packFileNameSchema,
  regionEstimateSchema,
  type RegionPack,
  regionPackSchema,
  regionRequestSchema,
} from '@lodgepole/core/api/regions';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@lodgepole/core/units/time';
import { sumBy, without } from 'es-toolkit';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { ServerDependencies } from '../dependencies';
import { isRequestEntitled, requireFeature } from '../entitlements/requireFeature';
import { getErrorCode } from '../errors';
import type { ApiServer } from '../http/apiServer';
import { findInstallId } from '../http/installId';
import { consumeRateLimit, type RateLimit } from '../rateLimits/rateLimit';
import { enqueueBuildJob } from './buildJob';
import { estimateRegion } from './estimate/estimateRegion';
import { getPackBounds } from './packExtent';
import { deletePack, getAttemptDirectory, getPackFilePath } from './packStorage';
import { countQueuedPacks, type PackRecord, touchPack, upsertPack } from './queries';
import { sendPackFile } from './sendPackFile';

/** The app asks again whenever the selection rectangle comes to rest. */
const ESTIMATE_LIMIT: RateLimit = {
  name: 'regionEstimate',
  maxCount: 240,
  windowMs: MS_PER_MINUTE,
};

/** Enough to update a large collection of regions at once. */
export const CREATE_LIMIT: RateLimit = { name: 'regionPack', maxCount: 60, windowMs: MS_PER_HOUR };

/** Anyone can make up install IDs, so the queue has a limit of its own. */
export const MAX_QUEUED_PACK_COUNT = 100;

const packParametersSchema = z.object({ id: z.uuid() });

export function registerRegionRoutes(server: ApiServer, dependencies: ServerDependencies): void {
  const { database, catalogs, storageDirectory, getNow } = dependencies;
  const requireLandFeature = requireFeature(dependencies, 'landOwnership');

  function limitRate(request: FastifyRequest, limit: RateLimit): Promise<void> {
    return consumeRateLimit(dependencies, limit, findInstallId(request) ?? request.ip);
  }

  async function listAllowedFileNames(request: FastifyRequest): Promise<PackFileName[]> {
    const hasLand = await isRequestEntitled(dependencies, request, 'landOwnership');
    return hasLand ? packFileNameSchema.options : without(packFileNameSchema.options, 'land');
  }

  async function describePack(request: FastifyRequest, pack: PackRecord): Promise<RegionPack> {
    const fileNames = await listAllowedFileNames(request);
    const files = pack.files.filter(({ name }) => fileNames.includes(name));
    return { ...pack, files, sizeBytes: sumBy(files, (file) => file.sizeBytes) };
  }

  async function requirePack(packId: string): Promise<PackRecord> {
    const pack = await touchPack(database, packId, getNow());
    if (!pack) throw new ApiError('not_found', `No region pack has id ${packId}`);
    return pack;
  }

  server.post(
    '/regions/estimate',
    {
      schema: {
        summary: 'The expected size, a name and the data coverage of a region',
        body: regionRequestSchema,
        response: { 200: regionEstimateSchema },
      },
    },
    async (request) => {
      await limitRate(request, ESTIMATE_LIMIT);
      const fileNames = await listAllowedFileNames(request);
      return estimateRegion(database, await catalogs.getLive(), request.body.bbox, fileNames);
    },
  );

  server.post(
    '/regions',
    {
      schema: {
        summary: 'Queues the pack of a region, or returns that of an equal request',
        body: regionRequestSchema,
        response: { 200: regionPackSchema },
      },
    },
    async (request) => {
      const bounds = getPackBounds(request.body.bbox);
      await limitRate(request, CREATE_LIMIT);
      if ((await countQueuedPacks(database)) >= MAX_QUEUED_PACK_COUNT) {
        throw new ApiError(
          'unavailable',
          `The build queue is full at ${MAX_QUEUED_PACK_COUNT} packs`,
        );
      }
      const { dataVersion } = await catalogs.getLive();
      const pack = await upsertPack(database, dataVersion, bounds, getNow());
      if (pack.status === 'queued') await enqueueBuildJob(database);
      return describePack(request, pack);
    },
  );

  server.get(
    '/regions/:id',
    {
      schema: {
        summary: 'The status and files of a pack',
        params: packParametersSchema,
        response: { 200: regionPackSchema },
      },
    },
    async (request, reply) => {
      reply.header('cache-control', 'no-store');
      return describePack(request, await requirePack(request.params.id));
    },
  );

  server.get(
    '/regions/:id/pack',
    {
      schema: {
        summary: 'One file of a ready pack, with Range and If-Range',
        params: packParametersSchema,
        querystring: z.object({ file: packFileNameSchema.default('basemap') }),
      },
    },
    async (request, reply) => {
      if (request.query.file === 'land') await requireLandFeature(request);
      const pack = await requirePack(request.params.id);
      const file = pack.files.find(({ name }) => name === request.query.file);
      if (!file) throw new ApiError('conflict', `Pack ${pack.id} has status ${pack.status}`);
      const filePath = getPackFilePath(getAttemptDirectory(storageDirectory, pack), file.name);
      try {
        return await sendPackFile(reply, filePath, file);
      } catch (error) {
        if (getErrorCode(error) !== 'ENOENT') throw error;
        // Without its row, the pack is rebuilt on the next request instead of reused.
        await deletePack(dependencies, pack.id);
        throw new ApiError('not_found', `Pack ${pack.id} was evicted`);
      }
    },
  );
}
