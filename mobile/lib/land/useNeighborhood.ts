import type { LandCell } from '@lodgepole/core/api/land';
import type { LatLon } from '@lodgepole/core/geo/coordinates';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../services';
import {
  getNeighborhoodStore,
  refreshNeighborhood,
  RETRY_INTERVAL_MS,
  selectCellsAround,
} from './neighborhood';

/** The land cells around `point`, which are null until they have loaded. */
export function useNeighborhood(point: LatLon): { cells: LandCell[] | null; hasFailed: boolean } {
  const services = useServices();
  const state = useStore(getNeighborhoodStore(services));

  useEffect(() => {
    const refreshCells = (): void => void refreshNeighborhood(services, point);
    refreshCells();
    // A phone at rest gets no new fix to trigger a retry.
    return services.clock.startInterval(refreshCells, RETRY_INTERVAL_MS);
  }, [services, point]);

  return { cells: selectCellsAround(state, point), hasFailed: state.failedAtMs !== null };
}
