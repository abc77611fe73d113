import type { SearchResponse } from '@lodgepole/core/api/search';
import {
  keepPreviousData,
  type QueryFunctionContext,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { getConnectivityStore } from '../network/connectivityStore';
import { searchSavedRegions } from '../regions/savedData';
import { loadWithSavedFallback } from '../regions/savedFallback';
import { type Services, useServices } from '../services';
import { searchCatalog, type SearchRequest } from './searchRepository';

const DEBOUNCE_MS = 300;

export interface SearchResult extends SearchResponse {
  /** The text that the trails and places match, which lags behind the text being typed. */
  text: string;
  /** True when the server has not answered, and only the saved regions were searched. */
  isSavedOnly?: boolean;
}

export interface Search {
  /** `data` is null for an empty text. */
  query: UseQueryResult<SearchResult | null>;
  /** True from a keystroke until its result arrives. */
  isSearching: boolean;
}

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}

async function readSavedResult(
  services: Services,
  { text, origin }: SearchRequest,
): Promise<SearchResult | null> {
  const response = await searchSavedRegions(services, text, origin);
  if (!response) return null;
  const isEmpty = response.trails.length === 0 && response.places.length === 0;
  // A slow server may still find a match outside the saved regions.
  if (isEmpty && getConnectivityStore(services).getState().isOnline) return null;
  return { ...response, text, isSavedOnly: true };
}

function loadResult(
  services: Services,
  request: SearchRequest,
  context: QueryFunctionContext,
): Promise<SearchResult> {
  const { text } = request;
  return loadWithSavedFallback(context, {
    request: searchCatalog(services, request, context.signal).then((response) => ({
      ...response,
      text,
    })),
    readSaved: () => readSavedResult(services, request),
  });
}

export function useSearch(request: SearchRequest): Search {
  const services = useServices();
  const text = useDebouncedText(request.text);
  const { origin } = request;
  // Each text has its own cache entry, so a late response cannot replace a newer one. The origin
  // is rounded to about 1 km there, so that each new location fix does not repeat the search.
  const query = useQuery({
    queryKey: ['search', text, origin?.lat.toFixed(2), origin?.lon.toFixed(2)],
    queryFn: (context) => (text === '' ? null : loadResult(services, { text, origin }, context)),
    placeholderData: keepPreviousData,
  });
  return { query, isSearching: request.text !== '' && (text !== request.text || query.isFetching) };
}
