import {
  askRequestSchema,
  askResponseSchema,
  identifyRequestSchema,
  identifyResponseSchema,
  MAX_PHOTO_BASE64_LENGTH,
  narrateRequestSchema,
  narrateResponseSchema,
  peaksRequestSchema,
  peaksResponseSchema,
  planRequestSchema,
  planResponseSchema,
  recapRequestSchema,
  recapResponseSchema,
} from '@lodgepole/core/api/ai';
import type { PaidFeature } from '@lodgepole/core/tiers/features';
import { MS_PER_HOUR } from '@lodgepole/core/units/time';
import type { FastifyReply, FastifyRequest } from 'fastify';

import type { ServerDependencies } from '../dependencies';
import { requireFeature } from '../entitlements/requireFeature';
import type { ApiServer } from '../http/apiServer';
import { requireInstallId } from '../http/installId';
import { listVisiblePeaks } from '../peaks/visiblePeaks';
import { consumeRateLimit } from '../rateLimits/rateLimit';
import { resolveAiDependencies } from './aiDependencies';
import { answerQuestion } from './answerQuestion';
import { identifyPhoto } from './identifyPhoto';
import { ModelError } from './model/languageModel';
import { narrateSurroundings } from './narrateSurroundings';
import { planTrip } from './planTrip';
import { recapHike } from './recapHike';

/** The photo, and room for the other fields. */
const IDENTIFY_BODY_LIMIT_BYTES = MAX_PHOTO_BASE64_LENGTH + 1024;

export const AI_ROUTE_POLICIES = {
  ask: { feature: 'companion', maxCountPerHour: 60 },
  narrate: { feature: 'companion', maxCountPerHour: 360 },
  identify: { feature: 'companion', maxCountPerHour: 30 },
  peaks: { feature: 'companion', maxCountPerHour: 120 },
  plan: { feature: 'tripPlan', maxCountPerHour: 20 },
  recap: { feature: 'hikeRecap', maxCountPerHour: 20 },
} satisfies Record<string, { feature: PaidFeature; maxCountPerHour: number }>;

interface RouteHooks {
  onRequest: (request: FastifyRequest) => Promise<void>;
  onError: (request: FastifyRequest, reply: FastifyReply, error: Error, done: () => void) => void;
}

/** Checks the tier and the rate limit before the body is read, and logs model failures. */
function createRouteHooks(
  dependencies: ServerDependencies,
  routeName: keyof typeof AI_ROUTE_POLICIES,
): RouteHooks {
  const { feature, maxCountPerHour } = AI_ROUTE_POLICIES[routeName];
  const assertEntitled = requireFeature(dependencies, feature);
  const rateLimit = { name: `ai_${routeName}`, maxCount: maxCountPerHour, windowMs: MS_PER_HOUR };
  return {
    async onRequest(request) {
      await assertEntitled(request);
      await consumeRateLimit(dependencies, rateLimit, requireInstallId(request));
    },
    onError(request, _reply, error, done) {
      if (error instanceof ModelError) request.log.warn(error.message);
      done();
    },
  };
}

export function registerAiRoutes(server: ApiServer, dependencies: ServerDependencies): void {
  server.post(
    '/ai/ask',
    {
      ...createRouteHooks(dependencies, 'ask'),
      schema: {
        summary: 'Answers a question from the trail data around a position or trail',
        body: askRequestSchema,
        response: { 200: askResponseSchema },
      },
    },
    async ({ body }) => answerQuestion(await resolveAiDependencies(dependencies), body),
  );

  server.post(
    '/ai/narrate',
    {
      ...createRouteHooks(dependencies, 'narrate'),
      schema: {
        summary: 'Narrates one nearby subject that the hiker has not heard yet',
        body: narrateRequestSchema,
        response: { 200: narrateResponseSchema },
      },
    },
    async ({ body }) => narrateSurroundings(await resolveAiDependencies(dependencies), body),
  );

  server.post(
    '/ai/identify',
    {
      ...createRouteHooks(dependencies, 'identify'),
      bodyLimit: IDENTIFY_BODY_LIMIT_BYTES,
      schema: {
        summary: 'Names the plant, animal, bird or mushroom in a photo',
        body: identifyRequestSchema,
        response: { 200: identifyResponseSchema },
      },
    },
    async ({ body }) => identifyPhoto(await resolveAiDependencies(dependencies), body),
  );

  server.post(
    '/ai/peaks',
    {
      ...createRouteHooks(dependencies, 'peaks'),
      schema: {
        summary: 'The summits in line of sight, computed without the model',
        body: peaksRequestSchema,
        response: { 200: peaksResponseSchema },
      },
    },
    async ({ body }) =>
      listVisiblePeaks(dependencies.database, await dependencies.catalogs.getLive(), body),
  );

  server.post(
    '/ai/plan',
    {
      ...createRouteHooks(dependencies, 'plan'),
      schema: {
        summary: 'Plans days of hiking on catalog trails',
        body: planRequestSchema,
        response: { 200: planResponseSchema },
      },
    },
    async ({ body }) => planTrip(await resolveAiDependencies(dependencies), body),
  );

  server.post(
    '/ai/recap',
    {
      ...createRouteHooks(dependencies, 'recap'),
      schema: {
        summary: 'Writes the recap of a finished hike',
        body: recapRequestSchema,
        response: { 200: recapResponseSchema },
      },
    },
    async ({ body }) => recapHike(await resolveAiDependencies(dependencies), body),
  );
}
