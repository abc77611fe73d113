import { MODEL_TIMEOUT_MS } from '@lodgepole/core/api/ai';
import type { z } from 'zod';

import { ConnectionError, requestApi } from '../api/apiClient';
import { getConnectivityStore } from '../network/connectivityStore';
import type { Services } from '../services';

/** Time for a photo's upload on a weak signal, beyond the server's own model timeout. */
const TRANSFER_TIMEOUT_MS = 20_000;

type AiRoute = 'ask' | 'narrate' | 'identify' | 'peaks' | 'plan' | 'recap';

/** Offline, it throws `ConnectionError` without sending a request. */
export async function requestAi<Schema extends z.ZodType>(
  services: Services,
  route: AiRoute,
  body: object,
  responseSchema: Schema,
): Promise<z.output<Schema>> {
  const path = `/ai/${route}`;
  if (!getConnectivityStore(services).getState().isOnline) {
    throw new ConnectionError(`${path} was not requested: the phone is offline`);
  }
  return requestApi(services, {
    method: 'POST',
    path,
    body,
    responseSchema,
    timeoutMs: MODEL_TIMEOUT_MS + TRANSFER_TIMEOUT_MS,
  });
}
