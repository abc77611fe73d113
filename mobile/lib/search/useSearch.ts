import type { SearchResponse } from '@lodgepole/core/api/search';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useServices } from '../services';
import { searchCatalog, type SearchRequest } from './searchRepository';

const DEBOUNCE_MS = 300;

export interface SearchResult extends SearchResponse {
  /** The text that the trails and places match, which lags behind the text being typed. */
  text: string;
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

export function useSearch(request: SearchRequest): Search {
  const services = useServices();
  const text = useDebouncedText(request.text);
  const { origin } = request;
  // Each text has its own cache entry, so a late response cannot replace a newer one. The origin
  // is rounded to about 1 km there, so that each new location fix does not repeat the search.
  const query = useQuery({
    queryKey: ['search', text, origin?.lat.toFixed(2), origin?.lon.toFixed(2)],
    queryFn: async ({ signal }) =>
      text === '' ? null : { text, ...(await searchCatalog(services, { text, origin }, signal)) },
    placeholderData: keepPreviousData,
  });
  return { query, isSearching: request.text !== '' && (text !== request.text || query.isFetching) };
}
