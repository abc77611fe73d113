import { resolveSteps, type StepTotal } from '@lodgepole/core/track/steps';
import { isNotNil, sum } from 'es-toolkit';

import type { Services } from '../services';
import { getRecordingStore, type RecordingState, updateRecording } from './recordingStore';

/** Counts live steps outside pauses. Returns the unsubscriber. */
export function watchHikeSteps(services: Services): () => void {
  return services.pedometer.watchSteps((stepCount) => {
    const { hike, pause, watchedStepCount } = getRecordingStore(services).getState();
    if (hike && !pause)
      updateRecording(services, { watchedStepCount: (watchedStepCount ?? 0) + stepCount });
  });
}

/** Reads the unpaused intervals from the phone's step history, where it has one. It never rejects. */
export async function refreshHistorySteps(services: Services): Promise<void> {
  const { clock, pedometer } = services;
  const store = getRecordingStore(services);
  const { hike } = store.getState();
  try {
    if (!hike || (await pedometer.permission.getState()) !== 'granted') return;
    const stepCounts = await Promise.all(
      hike.intervals.map(({ startMs, endMs }) =>
        pedometer.getStepCount(startMs, endMs ?? clock.getNowMs()),
      ),
    );
    if (stepCounts.every(isNotNil) && store.getState().hike?.id === hike.id) {
      updateRecording(services, { historyStepCount: sum(stepCounts) });
    }
  } catch (error) {
    console.warn('Step history is unavailable', error);
  }
}

/** The live count misses steps in the background, and the history lags, so the larger one applies. */
export function getStepTotal(
  { watchedStepCount, historyStepCount }: RecordingState,
  distanceM: number,
): StepTotal {
  const stepCounts = [watchedStepCount, historyStepCount].filter(isNotNil);
  return resolveSteps(stepCounts.length > 0 ? Math.max(...stepCounts) : null, distanceM);
}
