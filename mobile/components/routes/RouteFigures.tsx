import type { PlannedRoute } from '@lodgepole/core/routes/plannedRoute';
import { getTypicalDurationS } from '@lodgepole/core/trails/typicalDuration';
import { toDistanceQuantity, toElevationQuantity } from '@lodgepole/core/units/length';
import { toDurationQuantity } from '@lodgepole/core/units/time';
import type { ReactElement } from 'react';

import { useUnits } from '../../lib/settings/settingsStore';
import { MetricRow } from '../ui/MetricRow';

export function RouteFigures({
  distanceM,
  gainM,
}: Pick<PlannedRoute, 'distanceM' | 'gainM'>): ReactElement {
  const units = useUnits();
  const durationS = getTypicalDurationS({ lengthM: distanceM, gainM });
  return (
    <MetricRow
      metrics={[
        { label: 'Distance', ...toDistanceQuantity(distanceM, units) },
        { label: 'Gain', ...(gainM === null ? { value: '–' } : toElevationQuantity(gainM, units)) },
        { label: 'Typical time', ...toDurationQuantity(durationS) },
      ]}
    />
  );
}
