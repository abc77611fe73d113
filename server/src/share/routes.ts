import { randomUUID } from 'node:crypto';

import {
  acknowledgementSchema,
  courseRequestSchema,
  fixUploadSchema,
  sosAcknowledgementSchema,
  sosRequestSchema,
  startedShareSchema,
  startShareRequestSchema,
} from '@lodgepole/core/api/share';
import { MS_PER_HOUR } from '@lodgepole/core/units/time';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { ServerDependencies } from '../dependencies';
import { requireFeature } from '../entitlements/requireFeature';
import type { ApiServer } from '../http/apiServer';
import { requireInstallId } from '../http/installId';
import { consumeRateLimit, type RateLimit } from '../rateLimits/rateLimit';
import { endShare, insertShare, saveCourse, saveSos, type ShareWrite } from './queries';
import { saveUpload } from './uploadQueries';

const START_RATE_LIMIT: RateLimit = { name: 'startShare', maxCount: 30, windowMs: MS_PER_HOUR };
const UPLOAD_BODY_LIMIT_BYTES = 256 * 1024;

const ACKNOWLEDGEMENT = { isAcknowledged: true } as const;

const writeSchema = {
  params: z.object({ id: z.guid() }),
  response: { 200: acknowledgementSchema },
};

/** Only the start checks the tier and a rate limit, so that neither can stop a share or its SOS. */
export function registerShareRoutes(server: ApiServer, dependencies: ServerDependencies): void {
  const { database, getNow, publicBaseUrl } = dependencies;

  function describeWrite(request: FastifyRequest, shareId: string): ShareWrite {
    return { shareId, installId: requireInstallId(request), now: getNow() };
  }

  server.post(
    '/share',
    {
      onRequest: requireFeature(dependencies, 'liveShare'),
      schema: {
        summary: 'Starts a live share',
        body: startShareRequestSchema,
        response: { 200: startedShareSchema },
      },
    },
    async (request) => {
      const write = describeWrite(request, randomUUID());
      await consumeRateLimit(dependencies, START_RATE_LIMIT, write.installId);
      const { token } = await insertShare(database, write, request.body);
      return { id: write.shareId, token, link: `${publicBaseUrl}/watcher/${token}` };
    },
  );

  server.post(
    '/share/:id/fix',
    {
      bodyLimit: UPLOAD_BODY_LIMIT_BYTES,
      schema: { ...writeSchema, summary: 'Uploads fixes and the status', body: fixUploadSchema },
    },
    async (request) => {
      await saveUpload(database, describeWrite(request, request.params.id), request.body);
      return ACKNOWLEDGEMENT;
    },
  );

  server.post(
    '/share/:id/course',
    { schema: { ...writeSchema, summary: 'Sets the followed trail', body: courseRequestSchema } },
    async (request) => {
      await saveCourse(database, describeWrite(request, request.params.id), request.body.course);
      return ACKNOWLEDGEMENT;
    },
  );

  server.post(
    '/share/:id/sos',
    {
      schema: {
        ...writeSchema,
        summary: 'Raises or cancels SOS. The highest sequence wins',
        body: sosRequestSchema,
        response: { 200: sosAcknowledgementSchema },
      },
    },
    (request) => saveSos(database, describeWrite(request, request.params.id), request.body),
  );

  server.post(
    '/share/:id/end',
    { schema: { ...writeSchema, summary: 'Ends a live share' } },
    async (request) => {
      await endShare(database, describeWrite(request, request.params.id));
      return ACKNOWLEDGEMENT;
    },
  );
}
