import { requestPermission } from '../permissions/usePermission';
import type { Services } from '../services';
import { restartCheckIn } from './checkInTimer';

export async function requestAlarmPermission(services: Services): Promise<void> {
  await requestPermission(services.notifications.permission);
  // iOS can drop a notification that was scheduled before the permission was granted.
  await restartCheckIn(services);
}
