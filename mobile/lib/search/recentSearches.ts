import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { uniqBy } from 'es-toolkit';

import type { Services } from '../services';
import { createPersistedStore } from '../state/persistedStore';

/** About as many as fit above the keyboard of a small phone. */
const MAX_RECENT_SEARCH_COUNT = 6;

/** `texts` is ordered newest first. */
export const getRecentSearchStore = memoizeWeakly(({ keyValueStore }: Services) =>
  createPersistedStore<{ texts: string[] }>(keyValueStore, 'recentSearches', { texts: [] }),
);

export async function addRecentSearch(services: Services, text: string): Promise<void> {
  const store = getRecentSearchStore(services);
  await store.hydration;
  const texts = uniqBy([text, ...store.getState().texts], (entry) => entry.toLowerCase());
  store.setState({ texts: texts.slice(0, MAX_RECENT_SEARCH_COUNT) });
}

export function clearRecentSearches(services: Services): void {
  getRecentSearchStore(services).setState({ texts: [] });
}
