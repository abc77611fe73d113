import { ApiError } from '@lodgepole/core/api/errors';
import {
  acknowledgementSchema,
  batterySchema,
  type FixUpload,
  type ShareFix,
} from '@lodgepole/core/api/share';
import { chunk, unionBy } from 'es-toolkit';

import type { BatteryStatus } from '../platform/battery';
import { getRecordingStore } from '../recording/recordingStore';
import type { Services } from '../services';
import { dequeueFixes, listNewestFixes, type QueuedFix, queueNewestFix } from './fixQueue';
import { postToShare } from './shareApi';
import { getActiveShare, updateActiveShare } from './shareStore';

/** About one packet, so that the current position gets through on a weak signal. */
const FIRST_BATCH_SIZE = 8;
const BACKLOG_BATCH_SIZE = 100;

function toShareFix({ timeMs, lat, lon, accuracyM }: QueuedFix): ShareFix {
  return { t: new Date(timeMs).toISOString(), lat, lon, accuracyM };
}

/** It never rejects: a battery that cannot be read must not hold back the position. */
async function readBattery({ battery }: Services): Promise<BatteryStatus | null> {
  const status = await battery.getStatus().catch(() => null);
  return batterySchema.safeParse(status).data ?? null;
}

async function postFixes(
  services: Services,
  fixes: QueuedFix[],
  signal: AbortSignal,
): Promise<void> {
  const battery = await readBattery(services);
  const share = getActiveShare(services);
  if (!share) return;
  const { expectedReturnAtMs } = share;
  const sequence = share.statusSequence + 1;
  updateActiveShare(services, share.id, { statusSequence: sequence });
  const body: FixUpload = {
    fixes: fixes.map(toShareFix),
    status: {
      sequence,
      sentAt: new Date(services.clock.getNowMs()).toISOString(),
      expectedReturnAt:
        expectedReturnAtMs === null ? null : new Date(expectedReturnAtMs).toISOString(),
      isPaused: getRecordingStore(services).getState().pause !== null,
      battery,
    },
  };
  await postToShare(services, share, {
    action: 'fix',
    body,
    responseSchema: acknowledgementSchema,
    signal,
  });
  updateActiveShare(services, share.id, {
    lastUploadAtMs: services.clock.getNowMs(),
    acknowledgedReturnAtMs: expectedReturnAtMs,
  });
}

/** Halves a refused batch until the invalid fix is alone, and drops only that one. */
async function sendBatch(
  services: Services,
  fixes: QueuedFix[],
  signal: AbortSignal,
): Promise<void> {
  try {
    await postFixes(services, fixes, signal);
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'invalid_request')) throw error;
    if (fixes.length > 1) {
      for (const half of chunk(fixes, Math.ceil(fixes.length / 2)))
        await sendBatch(services, half, signal);
      return;
    }
    // Throws, and so keeps the fix, if the server refuses the request without it too.
    await postFixes(services, [], signal);
  }
  dequeueFixes(services, fixes);
}

/** Sends the status and the whole queue, newest first. With no fix, it sends the status alone. */
export async function uploadFixes(services: Services, signal: AbortSignal): Promise<void> {
  // On a full disk the newest fix is not in the queue.
  const newestFix = queueNewestFix(services);
  let batch = unionBy<QueuedFix, number>(
    newestFix ? [newestFix] : [],
    listNewestFixes(services, FIRST_BATCH_SIZE),
    ({ timeMs }) => timeMs,
  );
  do {
    await sendBatch(services, batch, signal);
    batch = listNewestFixes(services, BACKLOG_BATCH_SIZE);
  } while (batch.length > 0);
}
