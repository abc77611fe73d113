import { ApiError, STATUS_BY_ERROR_CODE } from '@lodgepole/core/api/errors';
import { numberParameterSchema } from '@lodgepole/core/api/queryParameters';
import { watcherStateSchema } from '@lodgepole/core/api/watcher';
import { ASSETS_PATH } from '@lodgepole/watcher/assetPaths';
import { z } from 'zod';

import type { ServerDependencies } from '../dependencies';
import type { ApiServer } from '../http/apiServer';
import { findCourse, getShareByToken, listTrackFixes } from './queries';
import { getWatcherSite } from './site';
import { buildWatcherState } from './watcherState';

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'self'",
  "worker-src 'self'",
  "style-src 'self'",
  "font-src 'self'",
  "connect-src 'self'",
  "img-src 'self' data: blob:",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** For every response whose URL holds a token. */
const PRIVATE_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': CONTENT_SECURITY_POLICY,
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
  'x-robots-tag': 'noindex, nofollow',
};

const ASSET_HEADERS = {
  'cache-control': 'public, max-age=31536000, immutable',
  'content-encoding': 'gzip',
  'x-content-type-options': 'nosniff',
};

const tokenParametersSchema = z.object({ token: z.string() });

export function registerWatcherRoutes(
  server: ApiServer,
  { database, getNow }: ServerDependencies,
): void {
  /** The page is sent with any status, because it explains an expired link or an outage itself. */
  async function getPageStatusCode(token: string): Promise<number> {
    try {
      await getShareByToken(database, token, getNow());
      return 200;
    } catch (error) {
      return STATUS_BY_ERROR_CODE[error instanceof ApiError ? error.code : 'unavailable'];
    }
  }

  server.get(
    '/watcher/:token',
    { schema: { summary: 'The watcher page', params: tokenParametersSchema } },
    async (request, reply) => {
      const { html } = await getWatcherSite();
      const statusCode = await getPageStatusCode(request.params.token);
      return reply
        .status(statusCode)
        .headers(PRIVATE_HEADERS)
        .type('text/html; charset=utf-8')
        .send(html);
    },
  );

  server.get(
    '/watcher/:token/state',
    {
      schema: {
        summary: 'What the watcher page shows',
        params: tokenParametersSchema,
        querystring: z.object({ mapRevision: numberParameterSchema.optional() }),
        response: { 200: watcherStateSchema },
      },
    },
    async (request, reply) => {
      reply.headers(PRIVATE_HEADERS);
      const now = getNow();
      const share = await getShareByToken(database, request.params.token, now);
      const state = buildWatcherState(share, now);
      if (request.query.mapRevision === share.mapRevision) return state;
      const track = await listTrackFixes(database, share);
      return { ...state, track, course: await findCourse(database, share) };
    },
  );

  server.get(
    `${ASSETS_PATH}/*`,
    { schema: { hide: true, params: z.object({ '*': z.string() }) } },
    async (request, reply) => {
      const asset = (await getWatcherSite()).assets.get(request.params['*']);
      if (!asset) throw new ApiError('not_found', 'The watcher page has no such asset');
      return reply.headers(ASSET_HEADERS).type(asset.contentType).send(asset.gzippedContent);
    },
  );
}
