import { SOS_DISCLAIMER } from '@lodgepole/core/share/sosWording';
import { MS_PER_MINUTE } from '@lodgepole/core/units/time';

import { dismissNotice, showNotice } from '../notifications/notices';
import type { Services } from '../services';
import { getActiveShare } from './shareStore';

export const SHARE_NOTICE_IDS = {
  sos: 'sos',
  returnReminder: 'return-reminder',
  timeout: 'share-timed-out',
};

const RETURN_REMINDER_LEAD_MIN = 15;

/** Tells a hiker whose phone is in a pocket whether SOS has gone out. It never rejects. */
export function syncSosNotice(services: Services): Promise<void> {
  const sos = getActiveShare(services)?.sos;
  if (!sos?.isActive) return dismissNotice(services, SHARE_NOTICE_IDS.sos);
  return showNotice(services, {
    id: SHARE_NOTICE_IDS.sos,
    title: sos.isAcknowledged ? 'SOS sent to your share link' : 'SOS: Not sent yet',
    body: SOS_DISCLAIMER,
  });
}

/** Gives a hiker who is only running late the time to prevent a false alarm. It never rejects. */
export async function syncReturnReminder(services: Services): Promise<void> {
  await dismissNotice(services, SHARE_NOTICE_IDS.returnReminder);
  const expectedReturnAtMs = getActiveShare(services)?.expectedReturnAtMs;
  if (!expectedReturnAtMs) return;
  const deliverAtMs = expectedReturnAtMs - RETURN_REMINDER_LEAD_MIN * MS_PER_MINUTE;
  if (deliverAtMs <= services.clock.getNowMs()) return;
  try {
    await services.notifications.scheduleNotification({
      id: SHARE_NOTICE_IDS.returnReminder,
      kind: 'notice',
      title: `You’re due back in ${RETURN_REMINDER_LEAD_MIN} minutes`,
      body: 'Stop sharing or change your return time, or your contacts will see Overdue.',
      deliverAtMs,
    });
  } catch (error) {
    console.warn(`Notification ${SHARE_NOTICE_IDS.returnReminder} failed`, error);
  }
}
