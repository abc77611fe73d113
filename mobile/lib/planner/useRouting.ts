import { ApiError } from '@lodgepole/core/api/errors';
import {
  MIN_STOP_COUNT,
  type RouteFailure,
  routeFailureSchema,
  type RouteRequest,
  type RouteResponse,
  routeResponseSchema,
} from '@lodgepole/core/api/routing';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { requestApi } from '../api/apiClient';
import { useIsOnline } from '../network/connectivityStore';
import { type Services, useServices } from '../services';

/** The server's answer to `request`. Exactly one of `route` and `failure` is null. */
export interface RoutingResult {
  request: RouteRequest;
  route: RouteResponse | null;
  failure: RouteFailure | null;
}

export interface Routing {
  status: 'idle' | 'pending' | 'settled' | 'offline' | 'error';
  /** While `status` is `pending`, this is the result of the previous request. */
  result: RoutingResult | null;
  retry: () => void;
}

async function requestRoute(
  services: Services,
  request: RouteRequest,
  signal: AbortSignal,
): Promise<RoutingResult | null> {
  if (request.stops.length < MIN_STOP_COUNT) return null;
  try {
    const route = await requestApi(services, {
      method: 'POST',
      path: '/routes',
      body: request,
      responseSchema: routeResponseSchema,
      signal,
    });
    return { request, route, failure: null };
  } catch (error) {
    if (!(error instanceof ApiError) || error.code !== 'unprocessable') throw error;
    return { request, route: null, failure: routeFailureSchema.parse(error.details) };
  }
}

/** Each request has its own query, so a late response cannot replace a newer one. */
export function useRouting(request: RouteRequest): Routing {
  const services = useServices();
  const isOnline = useIsOnline();
  const { data, isPlaceholderData, isError, refetch } = useQuery({
    queryKey: ['routing', request],
    queryFn: ({ signal }) => requestRoute(services, request, signal),
    placeholderData: keepPreviousData,
  });
  const retry = (): void => void refetch();

  if (data && !isPlaceholderData) return { status: 'settled', result: data, retry };
  if (!isOnline) return { status: 'offline', result: null, retry };
  if (request.stops.length < MIN_STOP_COUNT) return { status: 'idle', result: null, retry };
  if (isError) return { status: 'error', result: null, retry };
  return { status: 'pending', result: data ?? null, retry };
}
