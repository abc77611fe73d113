import fastifySwagger from '@fastify/swagger';
import { ApiError } from '@lodgepole/core/api/errors';
import fastify from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';

import { registerAiRoutes } from './ai/routes';
import { registerAlertRoutes } from './alerts/routes';
import { registerCatalogRoutes } from './catalog/routes';
import type { ServerDependencies } from './dependencies';
import { registerEntitlementRoutes } from './entitlements/routes';
import { registerHealthRoutes } from './health/routes';
import type { ApiServer } from './http/apiServer';
import { sendError } from './http/errorHandler';
import { registerLandRoutes } from './land/routes';
import { registerPhotoRoutes } from './photos/routes';
import { registerRatingRoutes } from './ratings/routes';
import { registerRegionRoutes } from './regions/routes';
import { registerReportRoutes } from './reports/routes';
import { registerRoutingRoutes } from './routing/routes';
import { registerSearchRoutes } from './search/routes';
import { registerShareRoutes } from './share/routes';
import { registerTileRoutes } from './tiles/routes';
import { registerTrailRoutes } from './trails/routes';
import { registerWatcherRoutes } from './watcher/routes';

/** Routes that accept more, such as photo uploads, set their own `bodyLimit`. */
const DEFAULT_BODY_LIMIT_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;

export async function buildServer(dependencies: ServerDependencies): Promise<ApiServer> {
  const server = fastify({
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
    logger: {
      level: dependencies.logLevel,
      // URLs hold positions and share tokens, so the log has the route pattern only.
      serializers: {
        req: (request) => ({ method: request.method, url: request.routeOptions.url }),
      },
    },
  }).withTypeProvider<ZodTypeProvider>();

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(sendError);
  server.setNotFoundHandler((request, reply) => {
    sendError(new ApiError('not_found', 'No route matches the request'), request, reply);
  });

  await server.register(fastifySwagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Lodgepole API', version: '1' } },
    transform: jsonSchemaTransform,
  });
  server.get('/openapi.json', { schema: { hide: true } }, () => server.swagger());

  registerHealthRoutes(server, dependencies);
  registerCatalogRoutes(server, dependencies);
  registerTrailRoutes(server, dependencies);
  registerReportRoutes(server, dependencies);
  registerRatingRoutes(server, dependencies);
  registerPhotoRoutes(server, dependencies);
  registerEntitlementRoutes(server, dependencies);
  registerSearchRoutes(server, dependencies);
  registerTileRoutes(server, dependencies);
  registerLandRoutes(server, dependencies);
  registerRoutingRoutes(server, dependencies);
  registerAlertRoutes(server, dependencies);
  registerShareRoutes(server, dependencies);
  registerWatcherRoutes(server, dependencies);
  registerRegionRoutes(server, dependencies);
  registerAiRoutes(server, dependencies);
  return server;
}
