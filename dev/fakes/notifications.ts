import { MS_PER_SECOND } from '@lodgepole/core/units/time';
import type { Clock } from '@lodgepole/mobile/lib/platform/clock';
import type {
  LocalNotification,
  NotificationResponse,
  NotificationService,
} from '@lodgepole/mobile/lib/platform/notifications';
import { partition } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';

import { createFakePermission, type FakePermission } from './permission';

interface NotificationState {
  pending: LocalNotification[];
  /** What the phone's notification center shows, oldest first. */
  delivered: LocalNotification[];
}

export interface FakeNotifications extends NotificationService {
  permission: FakePermission;
  store: StoreApi<NotificationState>;
  /** Taps a notification or its action. With no listener yet, the tap launches the app. */
  tapNotification(id: string, action?: NotificationResponse['action']): void;
  /** Swipes a notification away. */
  dismissNotification(id: string): void;
}

export function createFakeNotifications(clock: Clock): FakeNotifications {
  const store = createStore<NotificationState>(() => ({ pending: [], delivered: [] }));
  const permission = createFakePermission();
  const listeners = new Set<(response: NotificationResponse) => void>();
  let launchResponse: NotificationResponse | null = null;

  function removeNotification(id: string): void {
    store.setState(({ pending, delivered }) => ({
      pending: pending.filter((notification) => notification.id !== id),
      delivered: delivered.filter((notification) => notification.id !== id),
    }));
  }

  function deliverDueNotifications(): void {
    const { pending, delivered } = store.getState();
    const [due, remaining] = partition(
      pending,
      ({ deliverAtMs = 0 }) => deliverAtMs <= clock.getNowMs(),
    );
    if (due.length === 0) return;
    const isGranted = permission.store.getState().state === 'granted';
    store.setState({
      pending: remaining,
      delivered: isGranted ? [...delivered, ...due] : delivered,
    });
  }

  clock.startInterval(deliverDueNotifications, MS_PER_SECOND);

  return {
    store,
    permission,
    dismissNotification: removeNotification,
    cancelNotification: async (id) => removeNotification(id),

    async scheduleNotification(notification) {
      removeNotification(notification.id);
      store.setState(({ pending }) => ({ pending: [...pending, notification] }));
      deliverDueNotifications();
    },

    watchResponses(listener) {
      if (launchResponse) listener(launchResponse);
      launchResponse = null;
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    tapNotification(id, action = 'open') {
      removeNotification(id);
      if (listeners.size === 0) launchResponse = { id, action };
      listeners.forEach((listener) => listener({ id, action }));
    },
  };
}
