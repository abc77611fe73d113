import { type VersionResponse, versionResponseSchema } from '@lodgepole/core/api/version';
import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@lodgepole/core/units/time';
import { useQuery } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import { useStore } from 'zustand';

import { requestApi } from '../api/apiClient';
import { type Services, useServices } from '../services';
import { createPersistedStore } from '../state/persistedStore';

const REFRESH_INTERVAL_MS = 15 * MS_PER_MINUTE;
const RETRY_INTERVAL_MS = 20 * MS_PER_SECOND;

/** The last answer of `GET /version`. It is stored, so the map can draw before any request ends. */
export const getCatalogVersionStore = memoizeWeakly(({ keyValueStore }: Services) =>
  createPersistedStore<{ version: VersionResponse | null }>(keyValueStore, 'catalogVersion', {
    version: null,
  }),
);

async function refreshCatalogVersion(services: Services): Promise<VersionResponse> {
  const version = await requestApi(services, {
    path: '/version',
    responseSchema: versionResponseSchema,
  });
  const store = getCatalogVersionStore(services);
  await store.hydration;
  if (!isEqual(store.getState().version, version)) store.setState({ version });
  return version;
}

/** Null until the server has been reached once. */
export function useCatalogVersion(): VersionResponse | null {
  const services = useServices();
  useQuery({
    queryKey: ['catalogVersion'],
    queryFn: () => refreshCatalogVersion(services),
    refetchInterval: ({ state }) => (state.error ? RETRY_INTERVAL_MS : REFRESH_INTERVAL_MS),
  });
  return useStore(getCatalogVersionStore(services), (state) => state.version);
}
