import type { TrailDetail } from '@lodgepole/core/api/trails';
import { getQueryClient } from '@lodgepole/mobile/lib/api/queryClient';
import type { Services } from '@lodgepole/mobile/lib/services';
import { getExploreStore } from '@lodgepole/mobile/lib/trails/exploreStore';
import { compact } from 'es-toolkit';
import { useSyncExternalStore } from 'react';

/** `history.pushState` fires no event, so the panel polls. */
const POLL_INTERVAL_MS = 250;

function startPolling(onPoll: () => void): () => void {
  const timer = setInterval(onPoll, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

function findShownTrail(services: Services): TrailDetail | undefined {
  const mountedTrails = compact(
    getQueryClient(services)
      .getQueriesData<TrailDetail | null>({ queryKey: ['trails', 'detail'], type: 'active' })
      .map(([, trail]) => trail),
  );
  const { selectedTrailId } = getExploreStore(services).getState();
  return (
    mountedTrails.find(({ id }) => location.pathname.split('/').includes(id)) ??
    mountedTrails.find(({ id }) => id === selectedTrailId) ??
    mountedTrails[0]
  );
}

/** The trail that is open in Trail detail, else the one that is highlighted on the Map. */
export function useShownTrail(services: Services): TrailDetail | undefined {
  return useSyncExternalStore(startPolling, () => findShownTrail(services));
}
