import { getBboxAround, isInBbox } from '@lodgepole/core/geo/bbox';
import type { Bbox, LatLon } from '@lodgepole/core/geo/coordinates';
import { METERS_PER_MILE } from '@lodgepole/core/units/length';
import { useQueries } from '@tanstack/react-query';
import { compact } from 'es-toolkit';

import { getQueryClient } from '../api/queryClient';
import { useRegions } from '../regions/regionStore';
import { type Services, useServices } from '../services';
import { fetchSnapshot } from './fetchSnapshot';
import { getRequestBbox } from './requestBbox';
import {
  NEARBY_AREA_ID,
  type SavedSnapshot,
  saveSnapshot,
  useSavedSnapshots,
} from './snapshotStore';

/** A day's hike and the drive to it. */
export const NEARBY_RADIUS_M = 25 * METERS_PER_MILE;

/** Includes what is just outside a region. */
const REGION_MARGIN_FRACTION = 0.1;

interface Area {
  areaId: string;
  bbox: Bbox;
  /** Null for the area around the hiker. */
  regionName: string | null;
}

export interface WatchedArea extends Area {
  snapshot: SavedSnapshot | undefined;
}

export function refreshAlerts(services: Services): void {
  void getQueryClient(services).invalidateQueries(
    { queryKey: ['alerts'] },
    { cancelRefetch: false },
  );
}

async function downloadSnapshot(
  services: Services,
  { areaId, bbox }: Area,
  signal: AbortSignal,
): Promise<SavedSnapshot> {
  const snapshot = { ...(await fetchSnapshot(services, '/alerts', bbox, signal)), areaId, bbox };
  saveSnapshot(services, snapshot);
  return snapshot;
}

/** The hiker's surroundings and each saved region. Their alerts are downloaded and saved. */
export function useWatchedAreas(location: LatLon | null): {
  areas: WatchedArea[];
  isLoading: boolean;
} {
  const services = useServices();
  const regions = useRegions();
  // Surroundings that the hiker has left say nothing about the current ones.
  const snapshots = useSavedSnapshots().filter(
    ({ areaId, bbox }) => areaId !== NEARBY_AREA_ID || (location && isInBbox(location, bbox)),
  );
  const areas: Area[] = compact([
    location && {
      areaId: NEARBY_AREA_ID,
      bbox: getRequestBbox(getBboxAround(location, NEARBY_RADIUS_M), 0),
      regionName: null,
    },
    ...regions.map(({ id, bbox, name }) => ({
      areaId: id,
      bbox: getRequestBbox(bbox, REGION_MARGIN_FRACTION),
      regionName: name,
    })),
  ]);
  const queries = useQueries({
    queries: areas.map((area) => ({
      queryKey: ['alerts', 'area', area.areaId, area.bbox],
      queryFn: ({ signal }: { signal: AbortSignal }) => downloadSnapshot(services, area, signal),
      // An area has one saved snapshot, so a return to an earlier bbox must download it again.
      gcTime: 0,
    })),
  });
  return {
    areas: areas.map((area) => ({
      ...area,
      snapshot: snapshots.find(({ areaId }) => areaId === area.areaId),
    })),
    isLoading: queries.some(({ isFetching }) => isFetching),
  };
}
