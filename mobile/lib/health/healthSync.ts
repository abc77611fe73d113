import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { createStore, useStore } from 'zustand';

import type { Hike } from '../hikes/hike';
import { invalidateHikes } from '../hikes/hikeQueries';
import { markHealthSynced } from '../hikes/hikeRepository';
import { readHike } from '../hikes/readHike';
import { requestPermission } from '../permissions/usePermission';
import { type Services, useServices } from '../services';
import { buildWorkout } from './workout';

export type HealthSyncStatus =
  'unsynced' | 'syncing' | 'synced' | 'unavailable' | 'denied' | 'failed';

/** The latest attempt for each hike ID since the app started. */
const getHealthSyncStore = memoizeWeakly((_services: Services) =>
  createStore<Record<string, HealthSyncStatus>>(() => ({})),
);

async function writeHike(services: Services, hike: Hike): Promise<HealthSyncStatus> {
  const { health } = services;
  try {
    if (!(await health.isAvailable())) return 'unavailable';
    if ((await requestPermission(health.permission)) !== 'granted') return 'denied';
    await health.writeWorkout(await buildWorkout(services, hike));
    markHealthSynced(services, hike.id);
    return 'synced';
  } catch (error) {
    console.warn(`Health sync of hike ${hike.id} failed`, error);
    return 'failed';
  }
}

/**
 * Writes a hike to the health store, and never rejects. If the app is killed before `healthSynced`
 * is set, the next call replaces the workout, because its ID is the hike's.
 */
export async function syncHikeToHealth(services: Services, hikeId: string): Promise<void> {
  const store = getHealthSyncStore(services);
  const hike = readHike(services, hikeId);
  if (!hike || hike.healthSynced || store.getState()[hikeId] === 'syncing') return;
  store.setState({ [hikeId]: 'syncing' });
  store.setState({ [hikeId]: await writeHike(services, hike) });
  await invalidateHikes(services);
}

export function useHealthSyncStatus(hike: Hike): HealthSyncStatus {
  const status = useStore(getHealthSyncStore(useServices()), (statuses) => statuses[hike.id]);
  return hike.healthSynced ? 'synced' : (status ?? 'unsynced');
}
