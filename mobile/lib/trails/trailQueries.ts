import type { NearbyTrailsQuery, Trail, TrailDetail } from '@lodgepole/core/api/trails';
import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../services';
import { loadNearbyTrails, loadTrail } from './trailRepository';

/** Keeps the previous trails while those of a new `query` load. A null `query` loads nothing. */
export function useNearbyTrails(query: NearbyTrailsQuery | null): UseQueryResult<Trail[]> {
  const services = useServices();
  return useQuery({
    queryKey: ['trails', 'nearby', query],
    queryFn: query ? ({ signal }) => loadNearbyTrails(services, query, signal) : skipToken,
    placeholderData: keepPreviousData,
  });
}

/** `data` is null for an unknown trail. A null `trailId` loads nothing. */
export function useTrail(trailId: string | null): UseQueryResult<TrailDetail | null> {
  const services = useServices();
  return useQuery({
    queryKey: ['trails', 'detail', trailId],
    queryFn: trailId === null ? skipToken : ({ signal }) => loadTrail(services, trailId, signal),
  });
}
