import { alertsResponseSchema } from '@lodgepole/core/api/alerts';
import type { Bbox } from '@lodgepole/core/geo/coordinates';

import { requestApi } from '../api/apiClient';
import type { Services } from '../services';
import type { AlertSnapshot } from './snapshot';

export async function fetchSnapshot(
  services: Services,
  path: string,
  bbox?: Bbox,
  signal?: AbortSignal,
): Promise<AlertSnapshot> {
  const response = await requestApi(services, {
    path,
    query: { bbox: bbox?.join(',') },
    responseSchema: alertsResponseSchema,
    signal,
  });
  return { ...response, receivedAtMs: services.clock.getNowMs() };
}
