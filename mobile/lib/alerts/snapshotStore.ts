import type { Bbox } from '@lodgepole/core/geo/coordinates';
import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { createStore, useStore } from 'zustand';

import { getAppDatabase } from '../database/appDatabase';
import { findRegion } from '../regions/regionStore';
import { type Services, useServices } from '../services';
import type { AlertSnapshot } from './snapshot';

export const NEARBY_AREA_ID = 'nearby';

export interface SavedSnapshot extends AlertSnapshot {
  /** The id of a region, or NEARBY_AREA_ID. */
  areaId: string;
  bbox: Bbox;
}

export const getSnapshotStore = memoizeWeakly((services: Services) => {
  const rows = getAppDatabase(services).selectRows<{ snapshot: string }>(
    'SELECT snapshot FROM alert_snapshots',
  );
  return createStore(() => ({
    snapshots: rows.map((row) => JSON.parse(row.snapshot) as SavedSnapshot),
  }));
});

/** Replaces the snapshot of its area, and deletes the snapshots of deleted regions. */
export function saveSnapshot(services: Services, snapshot: SavedSnapshot): void {
  const store = getSnapshotStore(services);
  const otherSnapshots = store
    .getState()
    .snapshots.filter(({ areaId }) => areaId !== snapshot.areaId)
    .filter(({ areaId }) => areaId === NEARBY_AREA_ID || findRegion(services, areaId));
  store.setState({ snapshots: [snapshot, ...otherSnapshots] });

  const database = getAppDatabase(services);
  try {
    database.execute(
      'DELETE FROM alert_snapshots WHERE area_id <> ? AND area_id NOT IN (SELECT id FROM regions)',
      [NEARBY_AREA_ID],
    );
    database.execute('INSERT OR REPLACE INTO alert_snapshots VALUES (?, ?)', [
      snapshot.areaId,
      JSON.stringify(snapshot),
    ]);
  } catch (error) {
    // A full disk must not hide alerts that were just received.
    console.warn(`Write of alert snapshot ${snapshot.areaId} failed`, error);
  }
}

export function useSavedSnapshots(): SavedSnapshot[] {
  return useStore(getSnapshotStore(useServices()), (state) => state.snapshots);
}
