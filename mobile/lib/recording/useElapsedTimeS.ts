import { getRecordedDurationS } from '@lodgepole/core/track/intervals';
import { MS_PER_SECOND } from '@lodgepole/core/units/time';

import { useNowMs } from '../clock/useNowMs';
import { useRecording } from './recordingStore';

/** The duration of the hike in progress, without its pauses. */
export function useElapsedTimeS(): number {
  const nowMs = useNowMs(MS_PER_SECOND);
  return useRecording(({ hike }) => getRecordedDurationS(hike?.intervals ?? [], nowMs));
}
