import { SCREEN_MARGIN, SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { goBack } from '../../lib/navigation/goBack';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

/** The fixed top bar of a hike or route. The title below it is the name field. */
export function SummaryHeader({ overline }: { overline: string }): ReactElement {
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" accessibilityLabel="Back" onPress={goBack} />
      <Text variant="overline" color="accentText" role="heading" style={styles.overline}>
        {overline}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    paddingHorizontal: SCREEN_MARGIN,
  },
  overline: { flex: 1 },
});
