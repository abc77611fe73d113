import { MS_PER_SECOND } from '@lodgepole/core/units/time';

import { useNowMs } from '../clock/useNowMs';
import { useIsOnline } from '../network/connectivityStore';
import type { ActiveShare } from './shareStore';

/** One upload interval and one request timeout, with a margin. */
const MAX_HEALTHY_AGE_MS = 90 * MS_PER_SECOND;

interface ShareHealth {
  nowMs: number;
  /** False too when the phone claims a network but uploads do not get through. */
  hasSignal: boolean;
  hasRecentFix: boolean;
}

export function useShareHealth(share: ActiveShare): ShareHealth {
  const nowMs = useNowMs(MS_PER_SECOND);
  const isOnline = useIsOnline();
  return {
    nowMs,
    hasSignal: isOnline && nowMs - share.lastUploadAtMs < MAX_HEALTHY_AGE_MS,
    hasRecentFix: nowMs - (share.lastQueuedFix?.timeMs ?? 0) < MAX_HEALTHY_AGE_MS,
  };
}
