import { type RegionEstimate, regionEstimateSchema } from '@lodgepole/core/api/regions';
import type { Bbox } from '@lodgepole/core/geo/coordinates';
import { getBboxAreaKm2, MAX_REGION_AREA_KM2 } from '@lodgepole/core/regions/regionArea';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { delay } from 'es-toolkit';
import { useEffect, useReducer } from 'react';

import { requestApi } from '../api/apiClient';
import { useIsOnline } from '../network/connectivityStore';
import { useServices } from '../services';
import { getMissingSpaceBytes } from './freeSpace';

/** A drag changes the bbox on each frame, which aborts the previous query during this delay. */
const DEBOUNCE_MS = 200;

export type DownloadBlocker = 'tooLarge' | 'offline' | 'estimateFailed' | 'lowStorage';

export interface DownloadPreview {
  areaKm2: number;
  /** While `isEstimating`, this is the previous estimate, scaled to the new area. */
  estimate: RegionEstimate | null;
  isEstimating: boolean;
  missingSpaceBytes: number;
  blocker: DownloadBlocker | null;
  retry: () => void;
}

/** What a download of `bbox` would hold, and whether it can start. */
export function useDownloadPreview(bbox: Bbox | null): DownloadPreview {
  const services = useServices();
  const isOnline = useIsOnline();
  const areaKm2 = bbox ? getBboxAreaKm2(bbox) : 0;
  const isTooLarge = areaKm2 > MAX_REGION_AREA_KM2;
  const { data, isError, isPending, isPlaceholderData, refetch } = useQuery({
    queryKey: ['regionEstimate', bbox],
    async queryFn({ signal }) {
      await delay(DEBOUNCE_MS, { signal });
      const estimate = await requestApi(services, {
        method: 'POST',
        path: '/regions/estimate',
        body: { bbox },
        responseSchema: regionEstimateSchema,
        signal,
      });
      return { ...estimate, bytesPerKm2: estimate.sizeBytes / areaKm2 };
    },
    enabled: isOnline && areaKm2 > 0 && !isTooLarge,
    placeholderData: keepPreviousData,
  });

  // The hiker frees space in another app, so it is read again on return.
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => services.system.watchForeground(rerender), [services]);

  const estimate = data && !isTooLarge ? { ...data, sizeBytes: data.bytesPerKm2 * areaKm2 } : null;
  const missingSpaceBytes = estimate ? getMissingSpaceBytes(services, estimate.sizeBytes) : 0;

  function findBlocker(): DownloadBlocker | null {
    if (!isOnline) return 'offline';
    if (isTooLarge) return 'tooLarge';
    if (isError) return 'estimateFailed';
    return missingSpaceBytes > 0 ? 'lowStorage' : null;
  }

  return {
    areaKm2,
    estimate,
    isEstimating: isPending || isPlaceholderData,
    missingSpaceBytes,
    blocker: findBlocker(),
    retry: () => void refetch(),
  };
}
