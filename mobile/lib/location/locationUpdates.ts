import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { Mutex } from 'es-toolkit';

import { isNarrating } from '../companion/narrationStore';
import { isHikeInProgress } from '../recording/recordingStore';
import type { Services } from '../services';
import { isSharing } from '../share/shareStore';

/** Background updates stay on while any of these holds. */
const LOCATION_NEEDS: ((services: Services) => boolean)[] = [
  isHikeInProgress,
  isSharing,
  isNarrating,
];

/** Keeps a slow stop from overtaking the next start. */
const getMutex = memoizeWeakly((_services: Services) => new Mutex());

/** Call it after a need begins or ends. It never rejects: the Recorder's warnings name the cause. */
export async function syncLocationUpdates(services: Services): Promise<void> {
  const { location } = services;
  const mutex = getMutex(services);
  await mutex.acquire();
  try {
    const isNeeded = LOCATION_NEEDS.some((hasNeed) => hasNeed(services));
    await (isNeeded ? location.startUpdates() : location.stopUpdates());
  } catch (error) {
    console.warn('Change of location updates failed', error);
  } finally {
    mutex.release();
  }
}
