import { ApiError, errorResponseSchema } from '@lodgepole/core/api/errors';
import { INSTALL_ID_HEADER } from '@lodgepole/core/api/installId';
import axios, { type AxiosResponse } from 'axios';
import type { z } from 'zod';

import { getInstallId, type InstallIdServices } from '../installId/installId';
import type { Services } from '../services';

const DEFAULT_TIMEOUT_MS = 15_000;

export type ApiServices = InstallIdServices & Pick<Services, 'apiBaseUrl'>;

interface ApiRequest<Schema extends z.ZodType> {
  method?: 'GET' | 'POST' | 'PUT';
  path: string;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  responseSchema: Schema;
  /** Replaces the current install ID, for something that an earlier one owns. */
  installId?: string;
  timeoutMs?: number;
  signal?: AbortSignal;
}

/** The API did not answer: no network, a timeout, or a reply from a proxy or Wi-Fi login page. */
export class ConnectionError extends Error {
  override readonly name = 'ConnectionError';
}

/** Returns the validated response. Throws `ApiError` for a refusal, else `ConnectionError`. */
export async function requestApi<Schema extends z.ZodType>(
  services: ApiServices,
  request: ApiRequest<Schema>,
): Promise<z.output<Schema>> {
  const { status, data } = await sendRequest(services, request);

  const refusal = errorResponseSchema.safeParse(data).data?.error;
  if (refusal) throw new ApiError(refusal.code, refusal.message, refusal.details);

  const result = request.responseSchema.safeParse(data);
  if (status >= 300 || !result.success) {
    throw new ConnectionError(`${request.path} returned status ${status} with an unexpected body`, {
      cause: result.error,
    });
  }
  return result.data;
}

async function sendRequest(
  services: ApiServices,
  {
    method,
    path,
    query,
    body,
    timeoutMs = DEFAULT_TIMEOUT_MS,
    signal,
    installId,
  }: ApiRequest<z.ZodType>,
): Promise<AxiosResponse<unknown>> {
  const headers = { [INSTALL_ID_HEADER]: installId ?? (await getInstallId(services)) };
  try {
    return await axios.request({
      baseURL: services.apiBaseUrl,
      url: path,
      method,
      params: query,
      data: body,
      headers,
      timeout: timeoutMs,
      signal,
      validateStatus: null,
    });
  } catch (error) {
    throw new ConnectionError(`${path} got no response`, { cause: error });
  }
}
