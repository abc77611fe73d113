import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { createStore } from 'zustand';

import { answerCheckIn } from '../checkIn/checkInTimer';
import { isHikeInProgress } from '../recording/recordingStore';
import type { Services } from '../services';
import { SHARE_NOTICE_IDS } from '../share/shareNotices';
import { getActiveShare } from '../share/shareStore';

/** Holds the screen of a tapped notification, since a tap can launch the app before it has any. */
export const getNotificationPathStore = memoizeWeakly((_services: Services) =>
  createStore<{ pendingPath: string | null }>(() => ({ pendingPath: null })),
);

/** A notification is about either a share or the hike in progress. */
function findNotificationPath(services: Services, notificationId: string): string | null {
  if (Object.values(SHARE_NOTICE_IDS).includes(notificationId)) {
    return getActiveShare(services) ? '/share' : '/safety';
  }
  return isHikeInProgress(services) ? '/recorder' : null;
}

export function watchNotificationResponses(services: Services): void {
  services.notifications.watchResponses(({ id, action }) => {
    if (action === 'confirm') {
      void answerCheckIn(services);
    } else {
      const pendingPath = findNotificationPath(services, id);
      getNotificationPathStore(services).setState({ pendingPath });
    }
  });
}
