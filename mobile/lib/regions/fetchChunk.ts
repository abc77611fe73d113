import { INSTALL_ID_HEADER } from '@lodgepole/core/api/installId';
import type { PackFile } from '@lodgepole/core/api/regions';
import { MS_PER_SECOND } from '@lodgepole/core/units/time';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { ConnectionError } from '../api/apiClient';
import { startTimeout } from '../clock/timeout';
import { getInstallId } from '../installId/installId';
import type { Clock } from '../platform/clock';
import type { Services } from '../services';

/** The most that an interruption loses, and that a download holds in memory. */
export const CHUNK_SIZE_BYTES = 1024 * 1024;

/** Counts from the last received byte, so that a slow connection still completes its chunk. */
const STALL_TIMEOUT_MS = 20 * MS_PER_SECOND;

interface ChunkRequest {
  packId: string;
  file: PackFile;
  offset: number;
  signal: AbortSignal;
}

/** Aborts on a stall, and on a body over `CHUNK_SIZE_BYTES`, as sent when `Range` is ignored. */
async function sendChunkRequest(
  clock: Clock,
  config: AxiosRequestConfig,
  signal: AbortSignal,
): Promise<AxiosResponse<ArrayBuffer>> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let cancelTimeout = startTimeout(clock, STALL_TIMEOUT_MS, abortRequest);
  signal.addEventListener('abort', abortRequest);
  if (signal.aborted) abortRequest();
  try {
    return await axios.request({
      ...config,
      responseType: 'arraybuffer',
      validateStatus: null,
      signal: controller.signal,
      onDownloadProgress({ loaded }) {
        cancelTimeout();
        cancelTimeout = startTimeout(clock, STALL_TIMEOUT_MS, abortRequest);
        if (loaded > CHUNK_SIZE_BYTES) abortRequest();
      },
    });
  } catch (error) {
    throw new ConnectionError(`${config.url} got no complete response`, { cause: error });
  } finally {
    cancelTimeout();
    signal.removeEventListener('abort', abortRequest);
  }
}

/** Returns the bytes of `file` from `offset`. Throws `ConnectionError` on any other response. */
export async function fetchChunk(
  services: Services,
  { packId, file, offset, signal }: ChunkRequest,
): Promise<Uint8Array> {
  const byteCount = Math.min(CHUNK_SIZE_BYTES, file.sizeBytes - offset);
  const range = `${offset}-${offset + byteCount - 1}`;
  const config = {
    baseURL: services.apiBaseUrl,
    url: `/regions/${packId}/pack`,
    params: { file: file.name },
    headers: {
      [INSTALL_ID_HEADER]: await getInstallId(services),
      Range: `bytes=${range}`,
      'If-Range': `"${file.md5}"`,
    },
  };
  const { status, headers, data } = await sendChunkRequest(services.clock, config, signal);
  const isRequestedRange =
    status === 206 &&
    headers['content-range'] === `bytes ${range}/${file.sizeBytes}` &&
    data.byteLength === byteCount;
  if (!isRequestedRange) {
    throw new ConnectionError(`${config.url} returned status ${status} without bytes ${range}`);
  }
  return new Uint8Array(data);
}
