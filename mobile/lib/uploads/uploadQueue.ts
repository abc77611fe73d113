import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@lodgepole/core/units/time';
import { Mutex, noop, random } from 'es-toolkit';

import { getQueryClient } from '../api/queryClient';
import { startTimeout } from '../clock/timeout';
import { watchReconnect } from '../network/connectivityStore';
import type { Services } from '../services';
import { sendUpload } from './sendUpload';
import type { Upload } from './upload';
import { getUploadStore, updateUploads } from './uploadStore';

const FIRST_RETRY_DELAY_MS = 5 * MS_PER_SECOND;
const MAX_RETRY_DELAY_MS = 10 * MS_PER_MINUTE;
/** Spreads out the retries of phones that lost the server at the same moment. */
const MIN_JITTER_FACTOR = 0.75;

const getQueueState = memoizeWeakly((_services: Services) => ({
  mutex: new Mutex(),
  retryCount: 0,
  cancelRetry: noop,
}));

function getRetryDelayMs(retryCount: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
  return delayMs * random(MIN_JITTER_FACTOR, 1);
}

function listQueuedUploads(services: Services): Upload[] {
  const { uploads } = getUploadStore(services).getState();
  return uploads.filter(({ syncState }) => syncState === 'queued');
}

async function attemptUpload(services: Services, upload: Upload): Promise<void> {
  const status = await sendUpload(services, upload);
  if (status.syncState === 'queued') return;
  await updateUploads(services, (uploads) =>
    uploads.map((stored) => (stored.id === upload.id ? { ...stored, ...status } : stored)),
  );
  void getQueryClient(services).invalidateQueries({ queryKey: ['trails'] });
}

/**
 * Attempts every queued upload once, oldest first, and schedules a retry if any remains. Calls run
 * one at a time, so an earlier rating cannot overtake the one that replaced it.
 */
export async function flushUploads(services: Services): Promise<void> {
  const queue = getQueueState(services);
  await queue.mutex.acquire();
  try {
    queue.cancelRetry();
    for (const upload of listQueuedUploads(services)) await attemptUpload(services, upload);
    if (listQueuedUploads(services).length > 0) scheduleRetry(services);
    else queue.retryCount = 0;
  } finally {
    queue.mutex.release();
  }
}

function scheduleRetry(services: Services): void {
  const queue = getQueueState(services);
  const delayMs = getRetryDelayMs(queue.retryCount);
  queue.cancelRetry = startTimeout(services.clock, delayMs, () => void flushUploads(services));
  queue.retryCount += 1;
}

/** Flushes now, on each reconnect and on each return to the foreground. Call it after hydration. */
export function startUploadQueue(services: Services): void {
  function resumeQueue(): void {
    getQueueState(services).retryCount = 0;
    void flushUploads(services);
  }

  watchReconnect(services, resumeQueue);
  services.system.watchForeground(resumeQueue);
  resumeQueue();
}
