import { SCREEN_MARGIN, SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { goBack } from '../../lib/navigation/goBack';
import { createStyleHook } from '../../lib/theme/theme';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

interface StackHeaderProps {
  title: string;
  control?: ReactNode;
}

/** The fixed top bar of a pushed screen. */
export function StackHeader({ title, control }: StackHeaderProps): ReactElement {
  const styles = useStyles();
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

const useStyles = createStyleHook(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.xs,
    paddingRight: SCREEN_MARGIN,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  title: { flex: 1 },
}));
