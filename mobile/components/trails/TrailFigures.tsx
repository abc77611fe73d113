import type { Trail } from '@lodgepole/core/api/trails';
import { SPACING } from '@lodgepole/core/design/layout';
import { toDistanceQuantity, toElevationQuantity } from '@lodgepole/core/units/length';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUnits } from '../../lib/settings/settingsStore';
import { formatVia, toTypicalDurationQuantity } from '../../lib/trails/trailLabels';
import { MetricRow } from '../ui/MetricRow';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

const LENGTH_LABELS = { loop: 'Length', out_and_back: 'Round trip', point_to_point: 'One way' };

/** Length, gain and time, and what they cover. */
export function TrailFigures({ trail }: { trail: Trail }): ReactElement {
  const units = useUnits();
  const { lengthM, gainM, routeType, trailhead, viaNames } = trail;
  const gain = gainM === null ? { value: 'Unknown' } : toElevationQuantity(gainM, units);
  const duration = toTypicalDurationQuantity(trail);
  return (
    <View style={styles.figures}>
      <MetricRow
        metrics={[
          { label: LENGTH_LABELS[routeType], ...toDistanceQuantity(lengthM, units) },
          { label: 'Elevation gain', ...gain },
          { label: gainM === null ? 'Time if level' : 'Typical time', ...duration },
        ]}
      />
      {viaNames.length > 0 && (
        <Text variant="footnote" color="textSecondary">
          {formatVia(viaNames)}. Figures start at the trailhead.
        </Text>
      )}
      {!trailhead && (
        <Notice
          tone="warning"
          title="Figures cover this trail alone"
          message="We have no trailhead for it. The walk in could make your hike much longer."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ figures: { gap: SPACING.md } });
