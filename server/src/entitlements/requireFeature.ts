import { ApiError } from '@lodgepole/core/api/errors';
import { hasFeature, type PaidFeature, TIER_BY_FEATURE } from '@lodgepole/core/tiers/features';
import type { FastifyRequest } from 'fastify';

import type { ServerDependencies } from '../dependencies';
import { findInstallId } from '../http/installId';
import { getEntitlement } from './queries';

export async function isRequestEntitled(
  { database, getNow }: ServerDependencies,
  request: FastifyRequest,
  feature: PaidFeature,
): Promise<boolean> {
  const installId = findInstallId(request);
  if (!installId) return false;
  const { tier } = await getEntitlement(database, installId, getNow());
  return hasFeature(tier, feature);
}

/** An `onRequest` hook that answers 403, before the body is read, unless the install has `feature`. */
export function requireFeature(
  dependencies: ServerDependencies,
  feature: PaidFeature,
): (request: FastifyRequest) => Promise<void> {
  return async (request) => {
    if (await isRequestEntitled(dependencies, request, feature)) return;
    throw new ApiError(
      'tier_required',
      `Feature ${feature} requires an X-Install-Id with tier ${TIER_BY_FEATURE[feature]}`,
    );
  };
}
