import * as Notifications from 'expo-notifications';

import type { NotificationService } from '../lib/platform/notifications';
import { ALARM_VIBRATION_PATTERN_MS } from './audio';
import { createPermission } from './permission';

/** The expo-notifications plugin in app.config.ts bundles this file. */
const ALARM_SOUND_FILE_NAME = 'check_in_alarm.wav';
const CONFIRM_ACTION_ID = 'confirm';

// Without a handler, a notification that an earlier process scheduled is dropped in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async ({ request }) => ({
    // The app shows its own prompt for an alarm.
    shouldShowBanner: request.content.categoryIdentifier !== 'alarm',
    shouldShowList: true,
    // The app's own alarm sound follows the media volume, which can be zero.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

let isConfigured = false;

/** Android channels and the action category take their IDs from `LocalNotification.kind`. */
async function configureNotifications(): Promise<void> {
  if (isConfigured) return;
  await Notifications.setNotificationChannelAsync('notice', {
    name: 'Trail notices',
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.setNotificationChannelAsync('alarm', {
    name: 'Safety check-in',
    importance: Notifications.AndroidImportance.MAX,
    sound: ALARM_SOUND_FILE_NAME,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    bypassDnd: true,
    enableVibrate: true,
    vibrationPattern: ALARM_VIBRATION_PATTERN_MS,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
  });
  // A killed app receives an action only if the action opens it.
  await Notifications.setNotificationCategoryAsync('alarm', [
    {
      identifier: CONFIRM_ACTION_ID,
      buttonTitle: "I'm OK",
      options: { opensAppToForeground: true },
    },
  ]);
  isConfigured = true;
}

export const nativeNotifications: NotificationService = {
  permission: createPermission(Notifications.getPermissionsAsync, async () => {
    // Android shows the permission dialog only once a channel exists.
    await configureNotifications();
    return Notifications.requestPermissionsAsync();
  }),

  async scheduleNotification({ id, title, body, kind, deliverAtMs }) {
    await configureNotifications();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        interruptionLevel: 'timeSensitive',
        ...(kind === 'alarm'
          ? { sound: ALARM_SOUND_FILE_NAME, categoryIdentifier: kind }
          : { sound: true }),
      },
      trigger:
        deliverAtMs === undefined
          ? { channelId: kind }
          : {
              channelId: kind,
              type: Notifications.SchedulableTriggerInputTypes.DATE,
              date: deliverAtMs,
            },
    });
  },

  async cancelNotification(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },

  watchResponses(listener) {
    function handleResponse(response: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      listener({
        id: response.notification.request.identifier,
        action: response.actionIdentifier === CONFIRM_ACTION_ID ? 'confirm' : 'open',
      });
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
