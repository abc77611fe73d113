import type { Course } from '@lodgepole/core/following/course';
import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { router } from 'expo-router';

import { requestAlarmPermission } from '../checkIn/requestAlarmPermission';
import { requestPermission } from '../permissions/usePermission';
import { type Services, useServices } from '../services';
import { showToast } from '../toast/toastStore';
import { refreshPhoneStatus } from './phoneStatus';
import { isHikeInProgress } from './recordingStore';
import { startHike } from './startHike';

const getLastStartRequest = memoizeWeakly(
  (_services: Services): { pendingCourse?: Course } => ({}),
);

/** The course of the last start, if that start failed for lack of the location permission. */
export function getPendingCourse(services: Services): Course | undefined {
  return getLastStartRequest(services).pendingCourse;
}

/** Asked once the hike is recording, so that an unanswered dialog loses nothing. */
async function requestOptionalPermissions(services: Services): Promise<void> {
  await requestAlarmPermission(services);
  await requestPermission(services.pedometer.permission);
  await requestPermission(services.location.backgroundPermission);
  await refreshPhoneStatus(services);
}

async function openRecorder(services: Services, course: Course | undefined): Promise<void> {
  const isNewHike = !isHikeInProgress(services);
  const hasLocation =
    (await requestPermission(services.location.foregroundPermission)) === 'granted';
  getLastStartRequest(services).pendingCourse = hasLocation ? undefined : course;
  if (hasLocation) await startHike(services, course);
  // Without location, the Recorder explains how to allow it.
  router.navigate('/recorder');
  if (!hasLocation || !isNewHike) return;
  services.haptics.playEffect('impact');
  requestOptionalPermissions(services).catch((error: unknown) =>
    console.warn('Permission request failed', error),
  );
}

/** Returns a function that starts a hike, unless one is in progress, and opens the Recorder. */
export function useStartHike(): (course?: Course) => void {
  const services = useServices();
  return (course) => {
    openRecorder(services, course).catch((error: unknown) => {
      console.warn('Start of the hike failed', error);
      showToast(services, 'Couldn’t start recording. Your phone’s storage may be full.', 'error');
    });
  };
}
