import { startedShareSchema, type StartShareRequest } from '@lodgepole/core/api/share';

import { requestApi } from '../api/apiClient';
import { getInstallId } from '../installId/installId';
import { syncLocationUpdates } from '../location/locationUpdates';
import type { Services } from '../services';
import { getSettingsStore } from '../settings/settingsStore';
import { clearFixQueue } from './fixQueue';
import { releaseShare } from './releaseShare';
import { syncReturnReminder } from './shareNotices';
import {
  type ActiveShare,
  getShareStore,
  isSharing,
  saveShareState,
  updateActiveShare,
  updateShareState,
} from './shareStore';
import { syncShare } from './shareSync';

export type ShareOptions = Pick<ActiveShare, 'contactIds' | 'expectedReturnAtMs'>;

/** Rejects without a connection, without the tier, or if the share cannot be stored. */
export async function startShare(services: Services, options: ShareOptions): Promise<void> {
  if (isSharing(services)) return;
  const { expectedReturnAtMs } = options;
  const installId = await getInstallId(services);
  const body: StartShareRequest = {
    sentAt: new Date(services.clock.getNowMs()).toISOString(),
    expectedReturnAt:
      expectedReturnAtMs === null ? null : new Date(expectedReturnAtMs).toISOString(),
    units: getSettingsStore(services).getState().units,
  };
  const { id, link } = await requestApi(services, {
    method: 'POST',
    path: '/share',
    installId,
    body,
    responseSchema: startedShareSchema,
  });
  const share: ActiveShare = {
    ...options,
    id,
    installId,
    link,
    isLinkSent: false,
    acknowledgedReturnAtMs: expectedReturnAtMs,
    lastUploadAtMs: services.clock.getNowMs(),
    statusSequence: 0,
    lastQueuedFix: null,
    sos: null,
  };
  clearFixQueue(services);
  saveShareState(services, { share, timedOutShare: null });
  await Promise.all([syncLocationUpdates(services), syncReturnReminder(services)]);
}

/** Takes effect on the phone at once. The server is told when it can be reached. */
export async function stopShare(services: Services): Promise<void> {
  const { share, pendingStops } = getShareStore(services).getState();
  if (!share) return;
  const { id, installId } = share;
  updateShareState(services, { share: null, pendingStops: [...pendingStops, { id, installId }] });
  await Promise.all([syncShare(services), releaseShare(services)]);
}

export async function setReturnTime(
  services: Services,
  shareId: string,
  expectedReturnAtMs: number | null,
): Promise<void> {
  updateActiveShare(services, shareId, { expectedReturnAtMs });
  await Promise.all([syncShare(services), syncReturnReminder(services)]);
}
