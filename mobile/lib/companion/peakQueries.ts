import { type PeaksRequest, type PeaksResponse, peaksResponseSchema } from '@lodgepole/core/api/ai';
import type { LatLon } from '@lodgepole/core/geo/coordinates';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../services';
import { requestAi } from './requestAi';

/** The peaks in every direction, so that aligning the labels needs no further request. */
export function useVisiblePeaks({ lat, lon }: LatLon): UseQueryResult<PeaksResponse> {
  const services = useServices();
  const request: PeaksRequest = { lat, lon, headingDeg: 0, fieldOfViewDeg: 360 };
  return useQuery({
    queryKey: ['peaks', request],
    queryFn: () => requestAi(services, 'peaks', request, peaksResponseSchema),
  });
}
