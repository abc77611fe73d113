import type { ProfilePoint } from '@lodgepole/core/api/trails';
import { toDistanceQuantity, toElevationQuantity } from '@lodgepole/core/units/length';
import { formatNumber } from '@lodgepole/core/units/quantity';
import { toDurationQuantity } from '@lodgepole/core/units/time';
import type { ReactElement } from 'react';

import type { Hike } from '../../lib/hikes/hike';
import { toPaceQuantity } from '../../lib/hikes/hikeLabels';
import { useUnits } from '../../lib/settings/settingsStore';
import { ElevationProfile } from '../elevation/ElevationProfile';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { MetricRow } from '../ui/MetricRow';

interface HikeFiguresProps {
  hike: Hike;
  profile: ProfilePoint[];
  onScrub: (distanceM: number) => void;
}

export function HikeFigures({ hike, profile, onScrub }: HikeFiguresProps): ReactElement {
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
      <ElevationProfile profile={profile} onScrub={onScrub} />
      <Divider />
      <MetricRow
        hasEqualColumns
        metrics={[
          {
            label: hike.areStepsEstimated ? 'Steps (estimated)' : 'Steps',
            value: formatNumber(hike.steps),
          },
          { label: 'Pace', ...toPaceQuantity(hike, units) },
          { label: 'Descent', ...toElevationQuantity(hike.lossM, units) },
        ]}
      />
    </Card>
  );
}
