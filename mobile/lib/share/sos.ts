import type { SosCause } from '@lodgepole/core/api/share';
import { getCheckInDeadlines } from '@lodgepole/core/checkIn/checkIn';

import { getRecordingStore } from '../recording/recordingStore';
import type { Services } from '../services';
import { syncSosNotice } from './shareNotices';
import { getActiveShare, updateActiveShare } from './shareStore';
import { syncShare } from './shareSync';

/** Stores the change before it first yields, so that a kill cannot lose it. It never rejects. */
async function changeSos(services: Services, isActive: boolean, cause: SosCause): Promise<void> {
  const share = getActiveShare(services);
  if (!share) return;
  const sequence = (share.sos?.sequence ?? 0) + 1;
  const changedAtMs = services.clock.getNowMs();
  updateActiveShare(services, share.id, {
    sos: { isActive, cause, sequence, changedAtMs, isAcknowledged: false },
  });
  await Promise.all([syncShare(services), syncSosNotice(services)]);
}

/** Over the SOS of a missed check-in, this makes it the hiker's own. */
export function raiseSos(services: Services): Promise<void> {
  return changeSos(services, true, 'button');
}

export async function cancelSos(services: Services): Promise<void> {
  if (getActiveShare(services)?.sos?.isActive) await changeSos(services, false, 'button');
}

/** Raises SOS once for each check-in whose countdown ends unanswered during a share. */
export async function raiseCheckInSos(services: Services): Promise<void> {
  const share = getActiveShare(services);
  const { checkIn } = getRecordingStore(services).getState();
  if (!share || !checkIn) return;
  const { unansweredAtMs } = getCheckInDeadlines(checkIn);
  const isMissed = services.clock.getNowMs() >= unansweredAtMs;
  const isHandled =
    share.sos !== null && (share.sos.isActive || share.sos.changedAtMs >= unansweredAtMs);
  if (isMissed && !isHandled) await changeSos(services, true, 'check_in');
}

/** "I'm OK" takes back the SOS of a missed check-in, but never one that the hiker raised. */
export async function cancelCheckInSos(services: Services): Promise<void> {
  if (getActiveShare(services)?.sos?.cause === 'check_in') await cancelSos(services);
}
