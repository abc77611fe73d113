import type { LandCell } from '@lodgepole/core/api/land';
import { getBboxAround, intersectBboxes } from '@lodgepole/core/geo/bbox';
import type { Bbox, LatLon } from '@lodgepole/core/geo/coordinates';
import { getNeighborhoodBbox } from '@lodgepole/core/land/currentLand';
import { MAX_SEARCH_RADIUS_M } from '@lodgepole/core/land/entryWarning';
import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { MS_PER_SECOND } from '@lodgepole/core/units/time';
import { isEqual } from 'es-toolkit';
import { createStore } from 'zustand';

import type { Services } from '../services';
import { getLandProvider } from './landProvider';

/** Keeps a phone without a signal from trying again on every fix. */
export const RETRY_INTERVAL_MS = 20 * MS_PER_SECOND;

/** The land around the hiker. After a failed load, the previous cells stay in use. */
interface NeighborhoodState {
  bbox: Bbox | null;
  cells: LandCell[];
  pendingLoad: Promise<void> | null;
  failedAtMs: number | null;
}

export const getNeighborhoodStore = memoizeWeakly((_services: Services) =>
  createStore<NeighborhoodState>(() => ({
    bbox: null,
    cells: [],
    pendingLoad: null,
    failedAtMs: null,
  })),
);

/** Null unless the loaded cells hold all land within `MAX_SEARCH_RADIUS_M` of `point`. */
export function selectCellsAround(
  { bbox, cells }: NeighborhoodState,
  point: LatLon,
): LandCell[] | null {
  const searchBbox = getBboxAround(point, MAX_SEARCH_RADIUS_M);
  return bbox && isEqual(intersectBboxes(bbox, searchBbox), searchBbox) ? cells : null;
}

async function loadCells(services: Services, bbox: Bbox): Promise<void> {
  const store = getNeighborhoodStore(services);
  try {
    const cells = await getLandProvider(services, bbox).readCells(bbox);
    store.setState({ bbox, cells, failedAtMs: null });
  } catch {
    store.setState({ failedAtMs: services.clock.getNowMs() });
  }
}

/** Loads the cells around `point` unless they are loaded, one load at a time. It never rejects. */
export async function refreshNeighborhood(services: Services, point: LatLon): Promise<void> {
  const store = getNeighborhoodStore(services);
  const { bbox: loadedBbox, pendingLoad, failedAtMs } = store.getState();
  const bbox = getNeighborhoodBbox(point);
  const canRetry =
    failedAtMs === null || services.clock.getNowMs() - failedAtMs >= RETRY_INTERVAL_MS;
  if (!pendingLoad && canRetry && !isEqual(bbox, loadedBbox)) {
    const load = loadCells(services, bbox).finally(() => store.setState({ pendingLoad: null }));
    store.setState({ pendingLoad: load });
  }
  await store.getState().pendingLoad;
}
