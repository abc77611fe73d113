import { landAccessSchema } from '@lodgepole/core/api/land';
import { RADIUS, SPACING } from '@lodgepole/core/design/layout';
import {
  ACCESS_COLORS,
  LAND_PALETTES,
  type LandStyle,
  NO_DATA_PATTERN,
  PATTERN_BY_ACCESS,
} from '@lodgepole/core/land/appearance';
import { OWNER_CLASSES } from '@lodgepole/core/land/ownerClasses';
import { ACCESS_LABELS, WORDING_BY_STATUS } from '@lodgepole/core/land/wording';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createStyleHook, useTheme } from '../../lib/theme/theme';
import { Divider } from '../ui/Divider';
import { Text } from '../ui/Text';
import { Swatch, SWATCH_SIZE, type SwatchProps } from './Swatch';

type Entry = SwatchProps & { label: string };

const OWNER_ENTRIES: Entry[] = Object.entries(OWNER_CLASSES).map(
  ([ownerClass, { label, color }]) => ({
    label,
    color,
    pattern: ownerClass === 'private' ? PATTERN_BY_ACCESS.private : null,
  }),
);

const PATTERN_ENTRIES: Entry[] = [
  { label: ACCESS_LABELS.restricted, pattern: PATTERN_BY_ACCESS.restricted },
  { label: 'Closed or private', pattern: PATTERN_BY_ACCESS.closed },
  { label: ACCESS_LABELS.unknown, pattern: PATTERN_BY_ACCESS.unknown },
];

const ACCESS_ENTRIES: Entry[] = landAccessSchema.options.map((access) => ({
  label: access === 'public' ? 'Open to the public' : ACCESS_LABELS[access],
  color: ACCESS_COLORS[access],
  pattern: PATTERN_BY_ACCESS[access],
}));

const STATUS_ENTRIES: Entry[] = [
  { label: 'No land data', pattern: NO_DATA_PATTERN },
  { label: WORDING_BY_STATUS.no_record.headline },
];

function LegendItem({ label, symbol }: { label: string; symbol: ReactElement }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.item}>
      {symbol}
      <Text variant="footnote" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

function renderEntry({ label, ...swatch }: Entry): ReactElement {
  return <LegendItem key={label} label={label} symbol={<Swatch {...swatch} />} />;
}

function DesignationLine(): ReactElement {
  const { scheme } = useTheme();
  return (
    <Svg width={SWATCH_SIZE} height={2}>
      <Path d="M0 1h6m2 0h2m2 0h6" stroke={LAND_PALETTES[scheme].designation} strokeWidth={2} />
    </Svg>
  );
}

export function LandLegend({ colorBy }: Pick<LandStyle, 'colorBy'>): ReactElement {
  const styles = useStyles();
  const isByOwner = colorBy === 'owner';
  return (
    <View role="group" aria-label="Legend" style={styles.legend}>
      <View style={styles.grid}>
        {(isByOwner ? OWNER_ENTRIES : ACCESS_ENTRIES).map(renderEntry)}
      </View>
      <Divider />
      <View style={styles.grid}>
        {isByOwner && PATTERN_ENTRIES.map(renderEntry)}
        {STATUS_ENTRIES.map(renderEntry)}
        <LegendItem label="Wilderness or other designation" symbol={<DesignationLine />} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  legend: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 6 },
  item: {
    minWidth: '50%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1 },
}));
