import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { Mutex, withTimeout } from 'es-toolkit';

import type { MapSnapshotRequest, MapViewService } from '../platform/mapView';

/** On Android, a failed snapshot never settles, and would block the queue. */
export const SNAPSHOT_TIMEOUT_MS = 15_000;

const getMutex = memoizeWeakly((_mapView: MapViewService) => new Mutex());

/** Draws snapshots one at a time, in order, and skips those aborted while they waited. */
export async function enqueueSnapshot(
  mapView: MapViewService,
  request: MapSnapshotRequest,
  signal: AbortSignal,
): Promise<string> {
  const mutex = getMutex(mapView);
  await mutex.acquire();
  try {
    if (signal.aborted) throw new Error('signal was aborted before the snapshot started');
    return await withTimeout(() => mapView.createSnapshot(request), SNAPSHOT_TIMEOUT_MS);
  } finally {
    mutex.release();
  }
}
