import { RADIUS, SPACING } from '@lodgepole/core/design/layout';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../lib/theme/theme';
import { Text } from '../ui/Text';

export function Legend({
  accessibilityLabel,
  children,
}: PropsWithChildren<{ accessibilityLabel: string }>): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label={accessibilityLabel} style={styles.legend}>
      {children}
    </View>
  );
}

export function LegendGrid({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return <View style={styles.grid}>{children}</View>;
}

export function LegendItem({
  label,
  symbol,
}: {
  label: string;
  symbol: ReactElement;
}): ReactElement {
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
