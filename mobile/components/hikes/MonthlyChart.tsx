import { SPACING } from '@lodgepole/core/design/layout';
import { formatDistance, toDistanceQuantity } from '@lodgepole/core/units/length';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MonthTotals } from '../../lib/hikes/hikeRepository';
import { useUnits } from '../../lib/settings/settingsStore';
import { createStyleHook } from '../../lib/theme/theme';
import { Text } from '../ui/Text';

const EMPTY_BAR_HEIGHT = 3;
const MAX_BAR_RISE = 56;

/** Twelve columns share the width of the smallest phone, so their labels cannot grow. */
const MAX_LABEL_SCALE = 1;

/** Below 10 km, a label with a fraction still fits its column in either unit. */
const MAX_FRACTIONAL_DISTANCE_M = 9950;

interface MonthlyChartProps {
  months: MonthTotals[];
  nowMs: number;
}

/** Distance by month, with the current month highlighted. */
export function MonthlyChart({ months, nowMs }: MonthlyChartProps): ReactElement {
  const styles = useStyles();
  const units = useUnits();
  const maxDistanceM = Math.max(1, ...months.map((month) => month.distanceM));
  const fractionDigitCount = maxDistanceM < MAX_FRACTIONAL_DISTANCE_M ? 1 : 0;
  const descriptions = months
    .filter(({ hikeCount }) => hikeCount > 0)
    .map(
      ({ startMs, distanceM }) => `${format(startMs, 'MMMM')} ${formatDistance(distanceM, units)}`,
    );

  return (
    <View
      accessible
      role="img"
      aria-label={['Distance by month', ...descriptions].join(', ')}
      style={styles.chart}
    >
      {months.map(({ startMs, hikeCount, distanceM }) => {
        const isCurrent = isSameMonth(startMs, nowMs);
        const labelProps = {
          variant: 'caption',
          weight: isCurrent ? 'bold' : 'medium',
          color: isCurrent ? 'accentText' : 'textMuted',
          align: 'center',
          maxFontSizeMultiplier: MAX_LABEL_SCALE,
        } as const;
        return (
          <View key={startMs} style={styles.column}>
            {hikeCount > 0 && (
              <Text {...labelProps}>
                {toDistanceQuantity(distanceM, units, fractionDigitCount).value}
              </Text>
            )}
            <View
              style={[
                styles.bar,
                { height: EMPTY_BAR_HEIGHT + (MAX_BAR_RISE * distanceM) / maxDistanceM },
                hikeCount > 0 && (isCurrent ? styles.currentBar : styles.filledBar),
              ]}
            />
            <Text {...labelProps}>{format(startMs, 'MMMMM')}</Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, gap: 2 },
  bar: { marginHorizontal: 3, borderRadius: SPACING.xs, backgroundColor: colors.border },
  filledBar: { backgroundColor: colors.accentText, opacity: 0.5 },
  currentBar: { backgroundColor: colors.accentText },
}));
