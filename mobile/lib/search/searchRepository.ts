import { type SearchResponse, searchResponseSchema } from '@lodgepole/core/api/search';
import type { LatLon } from '@lodgepole/core/geo/coordinates';

import { requestApi } from '../api/apiClient';
import type { Services } from '../services';

export interface SearchRequest {
  text: string;
  /** Results near it rank higher and carry their distance from it. */
  origin: LatLon | null;
}

/** A length limit can cut an emoji in half, and a URL cannot encode the remainder. */
const LONE_SURROGATES = /[\ud800-\udfff]/gu;

export function searchCatalog(
  services: Services,
  { text, origin }: SearchRequest,
  signal?: AbortSignal,
): Promise<SearchResponse> {
  return requestApi(services, {
    path: '/search',
    query: { q: text.replace(LONE_SURROGATES, ''), lat: origin?.lat, lon: origin?.lon },
    responseSchema: searchResponseSchema,
    signal,
  });
}
