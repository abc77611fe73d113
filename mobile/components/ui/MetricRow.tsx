import { SPACING } from '@lodgepole/core/design/layout';
import { memo, type ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';

import { createStyleHook } from '../../lib/theme/theme';
import { Text } from './Text';

export interface Metric {
  label: string;
  value: string;
  unit?: string;
}

interface MetricRowProps {
  metrics: Metric[];
  /** Aligns the columns of rows that are stacked. */
  hasEqualColumns?: boolean;
  /** Smaller figures and gaps, so that four fit in a card on a small phone. */
  isDense?: boolean;
}

/** Figures side by side. They wrap onto a second line at large text sizes. */
export function MetricRow({
  metrics,
  hasEqualColumns = false,
  isDense = false,
}: MetricRowProps): ReactElement {
  const styles = useStyles();
  const minWidth = `${Math.floor(100 / metrics.length)}%` as const;
  return (
    <View style={styles.clip}>
      <View style={[styles.row, isDense && styles.denseRow]}>
        {metrics.map((metric) => (
          <MetricCell
            key={metric.label}
            {...metric}
            isDense={isDense}
            minWidth={hasEqualColumns ? minWidth : undefined}
          />
        ))}
      </View>
    </View>
  );
}

interface MetricCellProps extends Metric {
  isDense: boolean;
  minWidth?: DimensionValue;
}

/** Memoized, because the Recorder's row renders several times a second to change one figure. */
const MetricCell = memo(function MetricCell({
  label,
  value,
  unit,
  isDense,
  minWidth,
}: MetricCellProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value} ${unit ?? ''}`.trim()}
      style={[
        styles.metric,
        isDense && styles.denseMetric,
        minWidth !== undefined && { minWidth, flexGrow: 0 },
      ]}
    >
      <View style={styles.figure}>
        <Text variant={isDense ? 'cardTitle' : 'metric'} isTabular>
          {value}
        </Text>
        {unit !== undefined && (
          <Text variant="metricUnit" color="textSecondary">
            {unit}
          </Text>
        )}
      </View>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </View>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  // The negative margin moves the divider of each line's first metric out of the clipped area.
  clip: { overflow: 'hidden' },
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md, marginLeft: -SPACING.md - 1 },
  metric: {
    flexGrow: 1,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
  denseRow: { marginLeft: -SPACING.sm - 1 },
  denseMetric: { paddingLeft: SPACING.sm },
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
}));
