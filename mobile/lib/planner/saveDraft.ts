import type { RouteRequest, RouteResponse } from '@lodgepole/core/api/routing';
import type { PlannedRoute } from '@lodgepole/core/routes/plannedRoute';

import { tryWrite } from '../database/tryWrite';
import { normalizeName } from '../naming/name';
import { invalidateRoutes } from '../routes/routeQueries';
import { writeRoute } from '../routes/routeRepository';
import type { Services } from '../services';
import { showToast } from '../toast/toastStore';
import { deleteDraft } from './draftStore';

export type UnsavedRoute = Omit<PlannedRoute, 'id'>;

function suggestName({ mainTrailName }: RouteResponse): string {
  return normalizeName(`${mainTrailName?.replace(/ Trail$/, '') ?? 'My'} Route`);
}

export function buildUnsavedRoute(
  request: RouteRequest,
  response: RouteResponse,
  name = suggestName(response),
): UnsavedRoute {
  const { geometry, distanceM, gainM, elevationProfile } = response;
  return { ...request, name, geometry, distanceM, gainM, elevationProfile };
}

/** Returns the route's ID, or null if the write failed. The draft then stays. */
export function saveDraft(
  services: Services,
  route: UnsavedRoute,
  editedRouteId?: string,
): string | null {
  const id = editedRouteId ?? services.system.createUuid();
  const isSaved = tryWrite(services, 'Couldn’t save this route.', () =>
    writeRoute(services, { ...route, id }, services.clock.getNowMs()),
  );
  if (!isSaved) return null;
  deleteDraft(services, editedRouteId);
  void invalidateRoutes(services);
  services.haptics.playEffect('success');
  showToast(services, 'Route saved');
  return id;
}
