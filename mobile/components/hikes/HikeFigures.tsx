import { toDistanceQuantity, toElevationQuantity } from '@lodgepole/core/units/length';
import { formatNumber } from '@lodgepole/core/units/quantity';
import { toDurationQuantity } from '@lodgepole/core/units/time';
import type { PropsWithChildren, ReactElement } from 'react';

import type { Hike } from '../../lib/hikes/hike';
import { getStepsLabel, toPaceQuantity } from '../../lib/hikes/hikeLabels';
import { useUnits } from '../../lib/settings/settingsStore';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { MetricRow } from '../ui/MetricRow';

/** `children` go between the two rows of figures. */
export function HikeFigures({ hike, children }: PropsWithChildren<{ hike: Hike }>): ReactElement {
  const units = useUnits();
  return (
    <Card>
      <MetricRow
        hasEqualColumns
        metrics={[
          { label: 'Distance', ...toDistanceQuantity(hike.distanceM, units, 2) },
          { label: 'Time', ...toDurationQuantity(hike.durationS) },
          { label: 'Gain', ...toElevationQuantity(hike.gainM, units) },
        ]}
      />
      {children}
      <Divider />
      <MetricRow
        hasEqualColumns
        metrics={[
          { label: getStepsLabel(hike.areStepsEstimated), value: formatNumber(hike.steps) },
          { label: 'Pace', ...toPaceQuantity(hike, units) },
          { label: 'Descent', ...toElevationQuantity(hike.lossM, units) },
        ]}
      />
    </Card>
  );
}
