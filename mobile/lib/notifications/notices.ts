import type { LocalNotification } from '../platform/notifications';
import type { Services } from '../services';

/** Tells a hiker whose phone may be in a pocket. It never rejects. */
export async function showNotice(
  { haptics, notifications }: Services,
  notice: Pick<LocalNotification, 'id' | 'title' | 'body'>,
): Promise<void> {
  haptics.playEffect('warning');
  try {
    await notifications.scheduleNotification({ ...notice, kind: 'notice' });
  } catch (error) {
    console.warn(`Notification ${notice.id} failed`, error);
  }
}

/** Removes a notice that no longer applies. It never rejects. */
export async function dismissNotice({ notifications }: Services, id: string): Promise<void> {
  try {
    await notifications.cancelNotification(id);
  } catch (error) {
    console.warn(`Removal of notification ${id} failed`, error);
  }
}
