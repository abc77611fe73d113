import { RADIUS, SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../lib/theme/theme';
import { Text } from './Text';
import { type Tone, TONE_COLORS } from './tone';

/** The number of an item in an ordered list. */
export function NumberBadge({ value, tone }: { value: number; tone: Tone }): ReactElement {
  const { colors } = useTheme();
  const { fill, foreground } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      <Text variant="footnote" weight="bold" color={foreground} isTabular>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
