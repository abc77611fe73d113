import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { createTrackFilter, type TrackFilter } from '@lodgepole/core/track/trackFilter';
import { replaceVertices, type VertexBlock } from '@lodgepole/core/track/vertexBlocks';
import { createStore, useStore } from 'zustand';

import { type Services, useServices } from '../services';
import { getRecordingStore } from './recordingStore';
import { filterStoredPoints, readFilteredTrack } from './trackChunks';

/** The filtered track of the hike in progress. */
interface LiveTrack {
  filter: TrackFilter;
  blocks: VertexBlock[];
}

export const EMPTY_LIVE_TRACK: LiveTrack = { filter: createTrackFilter(), blocks: [] };

export const getLiveTrackStore = memoizeWeakly((services: Services) =>
  createStore((): LiveTrack => {
    const { hike } = getRecordingStore(services).getState();
    if (!hike) return EMPTY_LIVE_TRACK;
    const { filter, vertices } = readFilteredTrack(services, hike.id);
    return { filter, blocks: replaceVertices([], 0, vertices) };
  }),
);

/** Brings the track up to date with the stored points, of which the earliest new is at `changedFromMs`. */
export function updateLiveTrack(services: Services, hikeId: string, changedFromMs: number): void {
  const store = getLiveTrackStore(services);
  const { filter, startIndex, vertices } = filterStoredPoints(services, hikeId, changedFromMs);
  store.setState(({ blocks }) => ({
    filter,
    blocks: replaceVertices(blocks, startIndex, vertices),
  }));
}

export function useLiveTrack<Value>(select: (track: LiveTrack) => Value): Value {
  return useStore(getLiveTrackStore(useServices()), select);
}
