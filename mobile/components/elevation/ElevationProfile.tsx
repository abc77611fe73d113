import type { ProfilePoint } from '@lodgepole/core/api/trails';
import { SPACING } from '@lodgepole/core/design/layout';
import { formatDistance, formatElevation, type UnitSystem } from '@lodgepole/core/units/length';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildProfileChart, type ProfileChart } from '../../lib/elevation/profileChart';
import { type ProfileSample, sampleProfile } from '../../lib/elevation/profileSample';
import { useUnits } from '../../lib/settings/settingsStore';
import { Text } from '../ui/Text';
import { CompactTextScale } from '../ui/textScale';
import { GRID_LABEL_WIDTH, ProfilePlot } from './ProfilePlot';
import { Scrubber } from './Scrubber';

const PLOT_HEIGHTS = { full: 108, short: 52, compact: 52 };

interface ElevationProfileProps {
  /** Ordered by `distanceM`. Nothing is drawn for fewer than two points. */
  profile: ProfilePoint[];
  /** `short` has no distance axis. `compact` is the curve alone, with no labels and no scrubbing. */
  variant?: keyof typeof PLOT_HEIGHTS;
  /** Marks the hiker's position. */
  markerDistanceM?: number;
  /** The scrubbed position stays marked after the finger lifts. */
  onScrub?: (distanceM: number) => void;
}

export function ElevationProfile({
  profile,
  variant = 'full',
  markerDistanceM,
  onScrub,
}: ElevationProfileProps): ReactElement | null {
  const units = useUnits();
  const [width, setWidth] = useState(0);
  const [scrubFraction, setScrubFraction] = useState<number | null>(null);
  const chart = useMemo(() => buildProfileChart(profile), [profile]);
  if (!chart) return null;

  const { lengthM } = chart;
  const cursor = scrubFraction === null ? null : sampleProfile(profile, scrubFraction * lengthM);
  const height = PLOT_HEIGHTS[variant];
  const plot = (
    <View style={{ height }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <View style={styles.plot}>
        <ProfilePlot
          chart={chart}
          width={width}
          height={height}
          hasGrid={variant === 'full'}
          marker={markerDistanceM === undefined ? null : sampleProfile(profile, markerDistanceM)}
          cursor={cursor}
        />
      </View>
    </View>
  );
  if (variant === 'compact') return plot;

  function handleScrub(fraction: number): void {
    setScrubFraction(fraction);
    onScrub?.(fraction * lengthM);
  }

  const readout = cursor ? formatSample(cursor, units) : formatRange(chart, units);
  return (
    <CompactTextScale>
      <View style={styles.container}>
        <View aria-hidden style={styles.row}>
          <Text
            variant="footnote"
            weight="semibold"
            color={cursor ? 'text' : 'textSecondary'}
            isTabular
          >
            {readout}
          </Text>
          {!cursor && (
            <Text variant="caption" color="textMuted">
              Drag to explore
            </Text>
          )}
        </View>
        <View style={[styles.container, variant === 'full' && styles.labelMargin]}>
          <Scrubber
            accessibilityLabel="Elevation profile"
            valueText={readout}
            width={width}
            fraction={scrubFraction ?? 0}
            onChange={handleScrub}
          >
            {plot}
          </Scrubber>
          {variant === 'full' && (
            <View aria-hidden style={styles.row}>
              {[0, lengthM / 2, lengthM].map((distanceM) => (
                <Text key={distanceM} variant="caption" color="textMuted">
                  {distanceM === 0 ? 'Start' : formatDistance(distanceM, units)}
                </Text>
              ))}
            </View>
          )}
        </View>
      </View>
    </CompactTextScale>
  );
}

function formatRange({ minElevationM, maxElevationM }: ProfileChart, units: UnitSystem): string {
  return `Low ${formatElevation(minElevationM, units)} · High ${formatElevation(maxElevationM, units)}`;
}

function formatGrade(gradePercent: number): string {
  const magnitude = Math.round(Math.abs(gradePercent));
  if (magnitude === 0) return 'Level';
  return `${magnitude}% ${gradePercent > 0 ? 'uphill' : 'downhill'}`;
}

function formatSample(sample: ProfileSample, units: UnitSystem): string {
  return [
    `At ${formatDistance(sample.distanceM, units)}`,
    formatElevation(sample.elevationM, units),
    formatGrade(sample.gradePercent),
  ].join(' · ');
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  labelMargin: { paddingLeft: GRID_LABEL_WIDTH },
  // Out of the flow, so that the measured width of the SVG cannot hold its container open.
  plot: { position: 'absolute', right: 0, pointerEvents: 'none' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
