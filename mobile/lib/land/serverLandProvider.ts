import {
  type LandCell,
  landCellsResponseSchema,
  landCoverageResponseSchema,
  landPointResponseSchema,
  landStretchesResponseSchema,
} from '@lodgepole/core/api/land';
import type { Bbox } from '@lodgepole/core/geo/coordinates';
import { expandToGrid } from '@lodgepole/core/land/currentLand';

import { requestApi } from '../api/apiClient';
import { getQueryClient } from '../api/queryClient';
import type { Services } from '../services';
import type { LandProvider } from './landProvider';

/** Requests whole grid squares, so that the sections of a line share cached responses. */
async function fetchCells(services: Services, bbox: Bbox): Promise<LandCell[]> {
  const query = { bbox: expandToGrid(bbox).join() };
  const { cells } = await getQueryClient(services).fetchQuery({
    queryKey: ['land', 'cells', query],
    queryFn: () =>
      requestApi(services, { path: '/land/cells', query, responseSchema: landCellsResponseSchema }),
    // A retry waits on a timer, which does not fire in the location task on Android.
    retry: false,
  });
  return cells;
}

export function createServerLandProvider(services: Services): LandProvider {
  return {
    readCells: (bbox) => fetchCells(services, bbox),

    lookUpPoint: ({ lat, lon }) =>
      requestApi(services, {
        path: '/land/point',
        query: { lat, lon },
        responseSchema: landPointResponseSchema,
      }),

    async listTrailStretches({ id }) {
      const { stretches } = await requestApi(services, {
        path: `/land/trails/${encodeURIComponent(id)}`,
        responseSchema: landStretchesResponseSchema,
      });
      return stretches;
    },

    async getCoverage(bbox) {
      const { coverage } = await requestApi(services, {
        path: '/land/coverage',
        query: { bbox: bbox.join() },
        responseSchema: landCoverageResponseSchema,
      });
      return coverage;
    },
  };
}
