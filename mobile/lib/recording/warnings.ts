import { getLastUsablePoint, isTravelingFast } from '@lodgepole/core/track/trackFilter';
import { MS_PER_MINUTE } from '@lodgepole/core/units/time';

import type { Services } from '../services';
import { getLiveTrackStore } from './liveTrack';
import { getPhoneStatusStore, isLocationBlocked } from './phoneStatus';
import { getRecordingStore, updateRecording } from './recordingStore';
import { getStorageFailureStore } from './storageFailure';
import { isDismissible, WARNING_KINDS, type WarningKind } from './warningText';

const MAX_FIX_AGE_MS = MS_PER_MINUTE;

/** The warnings that apply to the hike in progress, most urgent first. */
export function listWarnings(services: Services): WarningKind[] {
  const { hike, pause, checkIn, following, dismissedWarnings } =
    getRecordingStore(services).getState();
  if (!hike) return [];
  const { problems } = getPhoneStatusStore(services).getState();
  const { filter } = getLiveTrackStore(services).getState();
  const isStorageFull = getStorageFailureStore(services).getState().hasFailed;
  const awaitingFixSinceMs = Math.max(
    getLastUsablePoint(filter)?.timeMs ?? 0,
    hike.intervals.at(-1)?.startMs ?? 0,
  );
  const isFixOverdue = services.clock.getNowMs() - awaitingFixSinceMs >= MAX_FIX_AGE_MS;

  const isActiveByKind: Record<WarningKind, boolean> = {
    ...problems,
    storageFull: isStorageFull,
    notificationsDenied: problems.notificationsDenied && checkIn !== null,
    walkedOn: pause?.hasWalkedOn ?? false,
    offRoute: !pause && following.isOffRoute,
    // On a full disk, fixes arrive but do not reach the filter.
    noFix: !pause && isFixOverdue && !isStorageFull && !isLocationBlocked(problems),
    fastTravel: !pause && !isFixOverdue && isTravelingFast(filter),
  };
  return WARNING_KINDS.filter((kind) => isActiveByKind[kind] && !dismissedWarnings.includes(kind));
}

/** Hides the current dismissible warnings for the rest of the hike. */
export function dismissWarnings(services: Services): void {
  const { dismissedWarnings } = getRecordingStore(services).getState();
  updateRecording(services, {
    dismissedWarnings: [...dismissedWarnings, ...listWarnings(services).filter(isDismissible)],
  });
}
