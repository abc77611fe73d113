import { acknowledgementSchema } from '@lodgepole/core/api/share';
import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { MS_PER_SECOND } from '@lodgepole/core/units/time';

import { watchReconnect } from '../network/connectivityStore';
import { showNotice } from '../notifications/notices';
import { getRecordingStore } from '../recording/recordingStore';
import type { Services } from '../services';
import { getFixIntervalMs } from './fixQueue';
import { releaseShare } from './releaseShare';
import { createSendScheduler } from './sendScheduler';
import { isShareEndedError, postToShare } from './shareApi';
import { SHARE_NOTICE_IDS } from './shareNotices';
import {
  type ActiveShare,
  getActiveShare,
  getShareStore,
  type ShareAccess,
  updateShareState,
} from './shareStore';
import { uploadCourse } from './uploadCourse';
import { uploadFixes } from './uploadFixes';
import { uploadSos } from './uploadSos';

const SOS_RETRY_INTERVAL_MS = 3 * MS_PER_SECOND;
const STOP_RETRY_INTERVAL_MS = 15 * MS_PER_SECOND;

/** Requests are tried whatever the phone says of its network, and at once when that returns. */
const getSchedulers = memoizeWeakly((services: Services) => {
  const schedulers = { activeShare: createSendScheduler(), stops: createSendScheduler() };
  watchReconnect(services, () => {
    schedulers.activeShare.reset();
    schedulers.stops.reset();
    void syncShare(services);
  });
  return schedulers;
});

async function closeTimedOutShare(services: Services, shareId: string): Promise<void> {
  const share = getActiveShare(services);
  if (share?.id !== shareId) return;
  updateShareState(services, { share: null, timedOutShare: share });
  await releaseShare(services);
  await showNotice(services, {
    id: SHARE_NOTICE_IDS.timeout,
    title: 'Live share has ended',
    body: 'Your contacts no longer get anything from you. Open Safety to start again.',
  });
}

/** The order of priority: SOS, the newest fixes, the backlog, the course. */
async function uploadShare(
  services: Services,
  share: ActiveShare,
  signal: AbortSignal,
): Promise<void> {
  try {
    if (share.sos && !share.sos.isAcknowledged) await uploadSos(services, share, share.sos, signal);
    await uploadFixes(services, signal);
    await uploadCourse(services, share, signal);
  } catch (error) {
    if (!isShareEndedError(error)) throw error;
    await closeTimedOutShare(services, share.id);
  }
}

/** A change to any of these is sent at once, in place of an upload that may be stalled. */
function getUploadKey(services: Services, share: ActiveShare): string {
  const { pause, course } = getRecordingStore(services).getState();
  return JSON.stringify({
    shareId: share.id,
    sosSequence: share.sos?.sequence,
    hasFix: share.lastQueuedFix !== null,
    expectedReturnAtMs: share.expectedReturnAtMs,
    isPaused: pause !== null,
    courseName: course?.name,
  });
}

async function syncActiveShare(services: Services): Promise<void> {
  const scheduler = getSchedulers(services).activeShare;
  const share = getActiveShare(services);
  if (!share) return scheduler.reset();
  const isSosPending = share.sos?.isAcknowledged === false;
  await scheduler.sendIfDue({
    key: getUploadKey(services, share),
    nowMs: services.clock.getNowMs(),
    intervalMs: isSosPending ? SOS_RETRY_INTERVAL_MS : getFixIntervalMs(share),
    send: (signal) => uploadShare(services, share, signal),
  });
}

async function uploadStop(
  services: Services,
  stop: ShareAccess,
  signal: AbortSignal,
): Promise<void> {
  try {
    await postToShare(services, stop, {
      action: 'end',
      body: {},
      responseSchema: acknowledgementSchema,
      signal,
    });
  } catch (error) {
    if (!isShareEndedError(error)) throw error;
  }
  const { pendingStops } = getShareStore(services).getState();
  updateShareState(services, { pendingStops: pendingStops.filter(({ id }) => id !== stop.id) });
}

async function syncPendingStops(services: Services): Promise<void> {
  const [stop] = getShareStore(services).getState().pendingStops;
  if (!stop) return;
  await getSchedulers(services).stops.sendIfDue({
    key: stop.id,
    nowMs: services.clock.getNowMs(),
    intervalMs: STOP_RETRY_INTERVAL_MS,
    send: (signal) => uploadStop(services, stop, signal),
  });
}

/** Sends whatever is due. It never rejects: what fails stays stored, and is tried again. */
export async function syncShare(services: Services): Promise<void> {
  await Promise.all([syncActiveShare(services), syncPendingStops(services)]);
}
