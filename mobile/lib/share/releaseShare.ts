import { syncLocationUpdates } from '../location/locationUpdates';
import type { Services } from '../services';
import { clearFixQueue } from './fixQueue';
import { syncReturnReminder, syncSosNotice } from './shareNotices';

/** Frees what an ended share held on the phone, and discards its unsent fixes. It never rejects. */
export async function releaseShare(services: Services): Promise<void> {
  try {
    clearFixQueue(services);
  } catch (error) {
    console.warn('Deletion of share_fixes failed', error);
  }
  await Promise.all([
    syncLocationUpdates(services),
    syncReturnReminder(services),
    syncSosNotice(services),
  ]);
}
