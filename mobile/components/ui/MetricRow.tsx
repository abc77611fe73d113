import { SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { View } from 'react-native';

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
        {metrics.map(({ label, value, unit }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${value} ${unit ?? ''}`.trim()}
            style={[
              styles.metric,
              isDense && styles.denseMetric,
              hasEqualColumns && { minWidth, flexGrow: 0 },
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
        ))}
      </View>
    </View>
  );
}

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
