import type { PlannedRoute } from '@lodgepole/core/routes/plannedRoute';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getQueryClient } from '../api/queryClient';
import { type Services, useServices } from '../services';
import { readRoute, readRouteSummaries, type RouteSummary } from './routeRepository';

const ROOT_KEY = 'routes';
const LIST_KEY = [ROOT_KEY, 'list'];

/** Call after a write to the `routes` table. */
export function invalidateRoutes(services: Services): Promise<void> {
  return getQueryClient(services).invalidateQueries({ queryKey: [ROOT_KEY] });
}

/** Leaves an open route alone, so that a keystroke in its name does not reload its geometry. */
export function invalidateRouteList(services: Services): Promise<void> {
  return getQueryClient(services).invalidateQueries({ queryKey: LIST_KEY });
}

export function useRouteSummaries(): UseQueryResult<RouteSummary[]> {
  const services = useServices();
  return useQuery({ queryKey: LIST_KEY, queryFn: () => readRouteSummaries(services) });
}

export function useRoute(routeId: string): UseQueryResult<PlannedRoute | null> {
  const services = useServices();
  return useQuery({
    queryKey: [ROOT_KEY, 'detail', routeId],
    queryFn: () => readRoute(services, routeId),
    // A reopened route must start its name field from the stored name, not from a cached one.
    gcTime: 0,
  });
}
