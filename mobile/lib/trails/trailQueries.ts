import type { NearbyTrailsQuery, Trail, TrailDetail } from '@lodgepole/core/api/trails';
import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { findSavedTrail, listSavedNearbyTrails } from '../regions/savedData';
import { loadWithSavedFallback } from '../regions/savedFallback';
import { useServices } from '../services';
import { loadNearbyTrails, loadTrail } from './trailRepository';

/** Keeps the previous trails while those of a new `query` load. A null `query` loads nothing. */
export function useNearbyTrails(query: NearbyTrailsQuery | null): UseQueryResult<Trail[]> {
  const services = useServices();
  return useQuery({
    queryKey: ['trails', 'nearby', query],
    queryFn: query
      ? (context) =>
          loadWithSavedFallback(context, {
            request: loadNearbyTrails(services, query, context.signal),
            readSaved: () => listSavedNearbyTrails(services, query),
          })
      : skipToken,
    placeholderData: keepPreviousData,
  });
}

/** `data` is null for an unknown trail. A null `trailId` loads nothing. */
export function useTrail(trailId: string | null): UseQueryResult<TrailDetail | null> {
  const services = useServices();
  return useQuery({
    queryKey: ['trails', 'detail', trailId],
    queryFn:
      trailId === null
        ? skipToken
        : (context) =>
            loadWithSavedFallback(context, {
              request: loadTrail(services, trailId, context.signal),
              readSaved: () => findSavedTrail(services, trailId),
            }),
  });
}
