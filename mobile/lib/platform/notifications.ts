import type { Permission } from './permission';

export interface LocalNotification {
  /** A notification replaces any other with the same `id`. */
  id: string;
  title: string;
  body: string;
  /** An `alarm` plays the alarm sound and has an "I'm OK" action. */
  kind: 'alarm' | 'notice';
  /** When the OS delivers it, even if the app is not running. Omitted, it is delivered now. */
  deliverAtMs?: number;
}

export interface NotificationResponse {
  id: string;
  /** `open` is a tap on the notification, and `confirm` a tap on its action. */
  action: 'open' | 'confirm';
}

export interface NotificationService {
  permission: Permission;
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Removes a notification, whether it is pending or delivered. */
  cancelNotification(id: string): Promise<void>;
  /** Includes the response that launched the app. Returns the unsubscriber. */
  watchResponses(listener: (response: NotificationResponse) => void): () => void;
}
