import { searchQuerySchema, searchResponseSchema } from '@lodgepole/core/api/search';
import { toOptionalLatLon } from '@lodgepole/core/geo/coordinates';
import { findHits, type SearchHit } from '@lodgepole/core/search/findHits';

import type { ServerDependencies } from '../dependencies';
import type { ApiServer } from '../http/apiServer';
import { getSearchIndex } from './indexFile';
import { listPlacesById, listTrailsById } from './queries';

export function registerSearchRoutes(
  server: ApiServer,
  { database, catalogs }: ServerDependencies,
): void {
  server.get(
    '/search',
    {
      schema: {
        summary: 'Trails and places by name, ranked by match, prominence and distance',
        querystring: searchQuerySchema,
        response: { 200: searchResponseSchema },
      },
    },
    async ({ query }) => {
      const origin = toOptionalLatLon(query);
      const catalog = await catalogs.getLive();
      const hits = await findHits(getSearchIndex(catalog), query.q, origin);
      const [trails, places] = await Promise.all([
        loadResults(hits.trails, (ids) => listTrailsById(database, catalog, ids, origin)),
        loadResults(hits.places, (ids) => listPlacesById(database, catalog, ids)),
      ]);
      return { trails, places };
    },
  );
}

/** Returns the record of each hit, in order. One without a `distanceM` gets that of its hit. */
async function loadResults<Result extends { id: string }>(
  hits: SearchHit[],
  listById: (ids: string[]) => Promise<Result[]>,
): Promise<Result[]> {
  if (hits.length === 0) return [];
  const records = await listById(hits.map((hit) => hit.id));
  return hits.flatMap(({ id, distanceM }) => {
    const record = records.find((candidate) => candidate.id === id);
    return record ? { distanceM, ...record } : [];
  });
}
