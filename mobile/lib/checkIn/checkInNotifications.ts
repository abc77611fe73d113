import { type CheckIn, getCheckInDeadlines } from '@lodgepole/core/checkIn/checkIn';
import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { isEqual, Mutex } from 'es-toolkit';

import type { LocalNotification } from '../platform/notifications';
import { getRecordingStore } from '../recording/recordingStore';
import type { Services } from '../services';

const PROMPT_ID = 'check-in-prompt';
const UNANSWERED_ID = 'check-in-unanswered';

interface Schedule {
  mutex: Mutex;
  /** What the OS holds, or null where that is unknown, as after a restart. */
  notifications: LocalNotification[] | null;
}

const getSchedule = memoizeWeakly((_services: Services): Schedule => ({
  mutex: new Mutex(),
  notifications: null,
}));

function buildNotifications(checkIn: CheckIn): Required<LocalNotification>[] {
  const { promptAtMs, unansweredAtMs } = getCheckInDeadlines(checkIn);
  return [
    {
      id: PROMPT_ID,
      kind: 'alarm',
      title: 'Are you OK?',
      body: `You haven’t moved for ${checkIn.intervalMin} minutes.`,
      deliverAtMs: promptAtMs,
    },
    {
      id: UNANSWERED_ID,
      kind: 'alarm',
      title: 'You missed a check-in',
      body: 'If you need help, call your local emergency number.',
      deliverAtMs: unansweredAtMs,
    },
  ];
}

async function replaceNotifications(
  services: Services,
  expected: Required<LocalNotification>[],
): Promise<void> {
  for (const id of [PROMPT_ID, UNANSWERED_ID]) {
    const notification = expected.find((candidate) => candidate.id === id);
    const isDelivered = notification && notification.deliverAtMs <= services.clock.getNowMs();
    if (isDelivered) continue;
    await services.notifications.cancelNotification(id);
    if (notification) await services.notifications.scheduleNotification(notification);
  }
}

/** Hands the stored deadline to the OS, which fires it even if the app is killed. It never rejects. */
export async function syncCheckInNotifications(services: Services): Promise<void> {
  const schedule = getSchedule(services);
  await schedule.mutex.acquire();
  try {
    const { checkIn } = getRecordingStore(services).getState();
    const expected = checkIn ? buildNotifications(checkIn) : [];
    if (isEqual(expected, schedule.notifications)) return;
    await replaceNotifications(services, expected);
    schedule.notifications = expected;
  } catch (error) {
    console.warn('Scheduling of the check-in notifications failed', error);
    schedule.notifications = null;
  } finally {
    schedule.mutex.release();
  }
}
