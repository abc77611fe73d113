import { SPACING } from '@lodgepole/core/design/layout';
import { getScaleBar } from '@lodgepole/core/map/scaleBar';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useUnits } from '../../lib/settings/settingsStore';
import { createStyleHook } from '../../lib/theme/theme';
import { Text } from '../ui/Text';

export function ScaleBar({ metersPerPoint }: { metersPerPoint: number }): ReactElement {
  const styles = useStyles();
  const { label, width } = getScaleBar(metersPerPoint, useUnits());
  return (
    <View style={styles.row}>
      <View style={[styles.bar, { width }]} />
      <Text variant="caption" weight="semibold" maxFontSizeMultiplier={1.3} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.textSecondary },
  label: { fontSize: 11, lineHeight: 14 },
}));
