import { ApiError } from '@lodgepole/core/api/errors';
import {
  type NearbyTrailsQuery,
  type Trail,
  type TrailDetail,
  trailDetailSchema,
  trailIdSchema,
  trailListResponseSchema,
} from '@lodgepole/core/api/trails';

import { requestApi } from '../api/apiClient';
import type { Services } from '../services';

export async function loadNearbyTrails(
  services: Services,
  query: NearbyTrailsQuery,
  signal?: AbortSignal,
): Promise<Trail[]> {
  const { trails } = await requestApi(services, {
    path: '/trails/nearby',
    query: {
      ...query,
      difficulty: query.difficulty?.join(','),
      routeType: query.routeType?.join(','),
    },
    responseSchema: trailListResponseSchema,
    signal,
  });
  return trails;
}

/** Returns null when the catalog has no trail with `trailId`. */
export async function loadTrail(
  services: Services,
  trailId: string,
  signal?: AbortSignal,
): Promise<TrailDetail | null> {
  // `trailId` can come from a link, so it is validated before it becomes part of a path.
  if (!trailIdSchema.safeParse(trailId).success) return null;
  try {
    return await requestApi(services, {
      path: `/trails/${trailId}`,
      responseSchema: trailDetailSchema,
      signal,
    });
  } catch (error) {
    if (error instanceof ApiError && error.code === 'not_found') return null;
    throw error;
  }
}
