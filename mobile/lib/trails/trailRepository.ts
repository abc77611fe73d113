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

/** Shifts the server's timestamps so that `servedAt` equals `receivedAtMs`. Ages are unchanged. */
function convertToPhoneClock(trail: TrailDetail, receivedAtMs: number): TrailDetail {
  if (trail.servedAt === undefined) return trail;
  const offsetMs = receivedAtMs - Date.parse(trail.servedAt);
  return {
    ...trail,
    servedAt: new Date(receivedAtMs).toISOString(),
    reports: trail.reports.map((report) => ({
      ...report,
      createdAt: new Date(Date.parse(report.createdAt) + offsetMs).toISOString(),
    })),
  };
}

/** Returns null when the catalog has no trail with `trailId`. Times are on the phone's clock. */
export async function loadTrail(
  services: Services,
  trailId: string,
  signal?: AbortSignal,
): Promise<TrailDetail | null> {
  // `trailId` can come from a link, so it is validated before it becomes part of a path.
  if (!trailIdSchema.safeParse(trailId).success) return null;
  try {
    const trail = await requestApi(services, {
      path: `/trails/${trailId}`,
      responseSchema: trailDetailSchema,
      signal,
    });
    return convertToPhoneClock(trail, services.clock.getNowMs());
  } catch (error) {
    if (error instanceof ApiError && error.code === 'not_found') return null;
    throw error;
  }
}
