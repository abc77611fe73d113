import { getCurrentElevationM, getTrackTotals } from '@lodgepole/core/track/trackFilter';
import { toElevationQuantity } from '@lodgepole/core/units/length';
import { formatNumber } from '@lodgepole/core/units/quantity';
import { formatStopwatch } from '@lodgepole/core/units/time';
import type { ReactElement } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/react/shallow';

import { getStepsLabel } from '../../lib/hikes/hikeLabels';
import { useLiveTrack } from '../../lib/recording/liveTrack';
import { useRecording } from '../../lib/recording/recordingStore';
import { getStepTotal } from '../../lib/recording/steps';
import { useElapsedTimeS } from '../../lib/recording/useElapsedTimeS';
import { useUnits } from '../../lib/settings/settingsStore';
import { MetricRow } from '../ui/MetricRow';

/** The narrowest screen on which a long hike's four figures fit in one row at full size. */
const MIN_FULL_SIZE_WIDTH = 410;

export function LiveMetrics(): ReactElement {
  const { width } = useSafeAreaFrame();
  const units = useUnits();
  const elapsedTimeS = useElapsedTimeS();
  const filter = useLiveTrack((track) => track.filter);
  const { distanceM, gainM } = getTrackTotals(filter);
  const elevationM = getCurrentElevationM(filter);
  const { steps, areStepsEstimated } = useRecording(
    useShallow((state) => getStepTotal(state, distanceM)),
  );
  return (
    <MetricRow
      isDense={width < MIN_FULL_SIZE_WIDTH}
      metrics={[
        { label: 'Time', value: formatStopwatch(elapsedTimeS) },
        { label: 'Gain', ...toElevationQuantity(gainM, units) },
        {
          label: 'Elevation',
          ...(elevationM === null ? { value: '–' } : toElevationQuantity(elevationM, units)),
        },
        { label: getStepsLabel(areStepsEstimated), value: formatNumber(steps) },
      ]}
    />
  );
}
