import { SCREEN_MARGIN, SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { goBack } from '../../lib/navigation/goBack';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

interface StackHeaderProps {
  title: string;
  control?: ReactNode;
}

/** The fixed top bar of a pushed screen. */
export function StackHeader({ title, control }: StackHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" variant="plain" accessibilityLabel="Back" onPress={goBack} />
      <Text variant="sheetTitle" role="heading" style={styles.title}>
        {title}
      </Text>
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.sm,
    paddingLeft: SPACING.xs,
    paddingRight: SCREEN_MARGIN,
  },
  title: { flex: 1 },
});
