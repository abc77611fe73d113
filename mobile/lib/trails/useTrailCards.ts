import type { Trail } from '@lodgepole/core/api/trails';
import { compact, uniqBy } from 'es-toolkit';
import { useMemo } from 'react';

import { useUnits } from '../settings/settingsStore';
import { useExplore } from './exploreStore';
import { toTrailFilters } from './trailFilters';
import { useNearbyTrails, useTrail } from './trailQueries';

const CARD_LIMIT = 30;

export interface TrailCards {
  trails: Trail[];
  isLoading: boolean;
  hasFailed: boolean;
  retry: () => void;
}

/** The trails of the Map's carousel and list: the pinned one, then those nearest the center. */
export function useTrailCards(): TrailCards {
  const units = useUnits();
  const center = useExplore((state) => state.center);
  const filterSelection = useExplore((state) => state.filterSelection);
  const sort = useExplore((state) => state.sort);
  const pinnedTrailId = useExplore((state) => state.pinnedTrailId);
  const nearby = useNearbyTrails(
    center && { ...center, ...toTrailFilters(filterSelection, units), sort, limit: CARD_LIMIT },
  );
  const pinned = useTrail(pinnedTrailId);

  const trails = useMemo(() => {
    const nearbyTrails = nearby.data ?? [];
    const pinnedTrail = nearbyTrails.find(({ id }) => id === pinnedTrailId) ?? pinned.data;
    // Until the pinned trail has loaded, the first card would highlight a different one.
    if (!pinnedTrail && pinned.isLoading) return [];
    return uniqBy(compact([pinnedTrail, ...nearbyTrails]), ({ id }) => id);
  }, [nearby.data, pinned.data, pinned.isLoading, pinnedTrailId]);

  return {
    trails,
    isLoading: nearby.isFetching || pinned.isLoading,
    hasFailed: nearby.isError,
    retry: () => void nearby.refetch(),
  };
}

/** Null only when `trails` is empty. Each carousel step renders the caller again. */
export function useSelectedTrail(trails: Trail[]): Trail | null {
  const selectedTrailId = useExplore((state) => state.selectedTrailId);
  return trails.find(({ id }) => id === selectedTrailId) ?? trails[0] ?? null;
}
