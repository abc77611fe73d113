import { restartMissedCountdown } from '@lodgepole/core/checkIn/checkIn';
import { createStillness, updateStillness } from '@lodgepole/core/checkIn/stillness';
import type { Fix } from '@lodgepole/core/track/fix';

import { getRecordingStore, updateRecording } from '../recording/recordingStore';
import type { Services } from '../services';
import { getSettingsStore } from '../settings/settingsStore';
import { cancelCheckInSos } from '../share/sos';
import { syncCheckInAlarm } from './checkInAlarm';

/** Starts a full interval from now, or clears the deadline while check-in is off or paused. */
export async function restartCheckIn(services: Services): Promise<void> {
  const { hike, pause } = getRecordingStore(services).getState();
  if (!hike) return;
  const { isCheckInEnabled, checkInIntervalMin } = getSettingsStore(services).getState();
  const checkIn = {
    intervalMin: checkInIntervalMin,
    stillness: createStillness(services.clock.getNowMs()),
  };
  updateRecording(services, { checkIn: isCheckInEnabled && !pause ? checkIn : null });
  await syncCheckInAlarm(services);
}

/**
 * A killed process sees no movement, so its countdown can end while the hiker walks. Running the
 * countdown again keeps the next launch from raising SOS before the hiker can answer.
 */
export function recoverCheckIn(services: Services): void {
  const { checkIn } = getRecordingStore(services).getState();
  if (!checkIn) return;
  updateRecording(services, {
    checkIn: restartMissedCountdown(checkIn, services.clock.getNowMs()),
  });
}

/** "I'm OK", from the prompt or from a notification. */
export async function answerCheckIn(services: Services): Promise<void> {
  await Promise.all([restartCheckIn(services), cancelCheckInSos(services)]);
}

/** Moves the deadline when the hiker has moved, and sounds the alarm once it has passed. */
export async function updateCheckIn(services: Services, fixes: Fix[]): Promise<void> {
  const { checkIn } = getRecordingStore(services).getState();
  if (checkIn && fixes.length > 0) {
    // A fix that is dated in the future must not postpone the deadline.
    const nowMs = services.clock.getNowMs();
    const stillness = fixes
      .map((fix) => ({ ...fix, timeMs: Math.min(fix.timeMs, nowMs) }))
      .reduce(updateStillness, checkIn.stillness);
    updateRecording(services, { checkIn: { ...checkIn, stillness } });
  }
  await syncCheckInAlarm(services);
}

/** Restarts the timer when the hiker changes the settings. */
export async function watchCheckInSettings(services: Services): Promise<void> {
  const settingsStore = getSettingsStore(services);
  // Loading the stored settings is not a change, and must not reset a stored deadline.
  await settingsStore.hydration;
  settingsStore.subscribe((current, previous) => {
    const hasChanged =
      current.isCheckInEnabled !== previous.isCheckInEnabled ||
      current.checkInIntervalMin !== previous.checkInIntervalMin;
    if (hasChanged) void restartCheckIn(services);
  });
}
