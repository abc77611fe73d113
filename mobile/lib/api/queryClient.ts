import { ApiError } from '@lodgepole/core/api/errors';
import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { MS_PER_MINUTE } from '@lodgepole/core/units/time';
import { QueryClient } from '@tanstack/react-query';

import { getConnectivityStore, watchReconnect } from '../network/connectivityStore';
import type { Services } from '../services';

const MAX_RETRY_COUNT = 1;

export const getQueryClient = memoizeWeakly((services: Services): QueryClient => {
  const connectivityStore = getConnectivityStore(services);

  function shouldRetry(retryCount: number, error: Error): boolean {
    const { isOnline } = connectivityStore.getState();
    return isOnline && !(error instanceof ApiError) && retryCount < MAX_RETRY_COUNT;
  }

  // With networkMode 'always', a query runs offline too: it answers from saved data, or it fails
  // at once and the screen shows its offline state.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: MS_PER_MINUTE, retry: shouldRetry },
      mutations: { networkMode: 'always' },
    },
  });
  watchReconnect(services, () => void queryClient.invalidateQueries());
  return queryClient;
});
