import { sosAcknowledgementSchema, type SosRequest } from '@lodgepole/core/api/share';
import { MS_PER_SECOND } from '@lodgepole/core/units/time';

import type { Services } from '../services';
import { postToShare } from './shareApi';
import { syncSosNotice } from './shareNotices';
import { getActiveShare, type ShareAccess, type Sos, updateActiveShare } from './shareStore';

export async function uploadSos(
  services: Services,
  share: ShareAccess,
  sos: Sos,
  signal: AbortSignal,
): Promise<void> {
  const { isActive, sequence, cause, changedAtMs } = sos;
  const delayS = Math.max(0, Math.round((services.clock.getNowMs() - changedAtMs) / MS_PER_SECOND));
  const stored = await postToShare(services, share, {
    action: 'sos',
    body: { isActive, sequence, cause, delayS } satisfies SosRequest,
    responseSchema: sosAcknowledgementSchema,
    signal,
  });
  const isSuperseded = getActiveShare(services)?.sos !== sos;
  if (isSuperseded) return;

  // The server is ahead if a full disk kept this phone from storing its last sequence.
  const isAcknowledged = stored.isActive === isActive;
  updateActiveShare(services, share.id, {
    sos: {
      ...sos,
      isAcknowledged,
      sequence: isAcknowledged ? stored.sequence : stored.sequence + 1,
    },
  });
  await syncSosNotice(services);
}
