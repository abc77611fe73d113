import type { Track } from '@lodgepole/core/track/buildTrack';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getQueryClient } from '../api/queryClient';
import { type Services, useServices } from '../services';
import type { Hike } from './hike';
import {
  HIKE_PAGE_SIZE,
  type HikeOverview,
  readHikeOverview,
  readSavedHikes,
} from './hikeRepository';
import { readHike } from './readHike';
import { readTrack } from './readTrack';

const ROOT_KEY = 'hikes';
const LIST_KEY = [ROOT_KEY, 'list'];

/** Call after a write to the `hikes` table. */
export function invalidateHikes(services: Services): Promise<void> {
  return getQueryClient(services).invalidateQueries({ queryKey: [ROOT_KEY] });
}

/** Leaves an open summary alone, so that a deleted hike stays on it while it slides away. */
export function invalidateHikeList(services: Services): Promise<void> {
  return getQueryClient(services).invalidateQueries({ queryKey: LIST_KEY });
}

export function useHike(hikeId: string): UseQueryResult<Hike | null> {
  const services = useServices();
  return useQuery({
    queryKey: [ROOT_KEY, 'detail', hikeId],
    queryFn: () => readHike(services, hikeId),
    // A reopened summary must start its name field from the stored name, not from a cached one.
    gcTime: 0,
  });
}

export function useHikeTrack(hikeId: string): UseQueryResult<Track> {
  const services = useServices();
  return useQuery({
    queryKey: ['hikeTrack', hikeId],
    queryFn: () => readTrack(services, hikeId),
    // The points of a finished hike never change.
    staleTime: 'static',
  });
}

export function useHikeOverview(year: number): UseQueryResult<HikeOverview> {
  const services = useServices();
  return useQuery({
    queryKey: [...LIST_KEY, 'overview', year],
    queryFn: () => readHikeOverview(services, year),
    placeholderData: (previousOverview) => previousOverview,
  });
}

export function useSavedHikes(): UseInfiniteQueryResult<Hike[]> {
  const services = useServices();
  return useInfiniteQuery({
    queryKey: [...LIST_KEY, 'saved'],
    queryFn: ({ pageParam }) => readSavedHikes(services, pageParam),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) => (lastPage.length < HIKE_PAGE_SIZE ? null : pages.length),
    select: ({ pages }) => pages.flat(),
  });
}
