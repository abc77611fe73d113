import { type CheckInPhase, getCheckInPhase } from '@lodgepole/core/checkIn/checkIn';
import { memoizeWeakly } from '@lodgepole/core/memoizeWeakly';
import { createStore, useStore } from 'zustand';

import { getRecordingStore } from '../recording/recordingStore';
import { type Services, useServices } from '../services';
import { syncCheckInNotifications } from './checkInNotifications';

/** The phase is also `waiting` while no check-in runs. */
export const getCheckInPhaseStore = memoizeWeakly((_services: Services) =>
  createStore<{ phase: CheckInPhase }>(() => ({ phase: 'waiting' })),
);

export function useCheckInPhase(): CheckInPhase {
  return useStore(getCheckInPhaseStore(useServices()), ({ phase }) => phase);
}

/** It never rejects: the notification and the prompt do not depend on the sound. */
async function soundAlarm({ audio }: Services): Promise<void> {
  try {
    await audio.startAlarm();
  } catch (error) {
    console.warn('Alarm sound failed', error);
  }
}

/** Returns a function that ends the test. It leaves on a real alarm that began meanwhile. */
export function startTestAlarm(services: Services): () => void {
  void soundAlarm(services);
  return () => {
    if (getCheckInPhaseStore(services).getState().phase === 'waiting') services.audio.stopAlarm();
  };
}

/** Brings the phase, the sound and the OS notifications in line with the stored deadline. */
export async function syncCheckInAlarm(services: Services): Promise<void> {
  const store = getCheckInPhaseStore(services);
  const { checkIn } = getRecordingStore(services).getState();
  const phase = checkIn ? getCheckInPhase(checkIn, services.clock.getNowMs()) : 'waiting';
  if (phase !== store.getState().phase) {
    store.setState({ phase });
    if (phase === 'waiting') services.audio.stopAlarm();
    else await soundAlarm(services);
  }
  await syncCheckInNotifications(services);
}
