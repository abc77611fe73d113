import { MS_PER_SECOND } from '@lodgepole/core/units/time';

import { recoverCheckIn, watchCheckInSettings } from '../checkIn/checkInTimer';
import { runFixConsumers } from '../location/fixConsumers';
import { syncLocationUpdates } from '../location/locationUpdates';
import { watchNotificationResponses } from '../notifications/notificationResponses';
import type { Services } from '../services';
import { getPhoneStatusStore, refreshPhoneStatus } from './phoneStatus';
import { getRecordingStore, isHikeInProgress } from './recordingStore';
import { recoverHike } from './recovery';
import { watchHikeSteps } from './steps';

const startedServices = new WeakSet<Services>();

/** Watches the pedometer only during a hike, and only with permission: on iOS, watching prompts. */
function manageStepWatcher(services: Services): void {
  let stopWatching: (() => void) | null = null;

  function syncStepWatcher(): void {
    if (isHikeInProgress(services) && getPhoneStatusStore(services).getState().canCountSteps) {
      stopWatching ??= watchHikeSteps(services);
    } else {
      stopWatching?.();
      stopWatching = null;
    }
  }

  getRecordingStore(services).subscribe(syncStepWatcher);
  getPhoneStatusStore(services).subscribe(syncStepWatcher);
}

/**
 * Restores the hike in progress and connects it to the phone's events, once per process. Both the
 * app's start and the location task call it; the task passes the time of its earliest fix.
 */
export function startRecordingEngine(
  services: Services,
  startMs = services.clock.getNowMs(),
): void {
  if (startedServices.has(services)) return;
  startedServices.add(services);

  recoverHike(services, startMs);
  recoverCheckIn(services);
  // An answer from a notification restarts the timer, which needs the stored settings.
  void watchCheckInSettings(services).then(() => watchNotificationResponses(services));
  manageStepWatcher(services);
  services.system.watchForeground(() => {
    // Android refuses to start updates from the background, so an earlier start can have failed.
    void syncLocationUpdates(services);
    refreshPhoneStatus(services).catch((error: unknown) =>
      console.warn('Phone status is unavailable', error),
    );
  });
  // Deadlines pass without fixes too. Where timers are suspended, the OS notifications stand in.
  services.clock.startInterval(() => void runFixConsumers(services, []), MS_PER_SECOND);
  void runFixConsumers(services, []);
}
