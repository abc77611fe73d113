import { SCREEN_MARGIN, SPACING } from '@lodgepole/core/design/layout';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '../../lib/theme/theme';
import { CompactTextScale } from './textScale';

/** Buttons fixed above the home indicator. Give each a `flexGrow` for its share of the width. */
export function ActionBar({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}>
      <CompactTextScale>{children}</CompactTextScale>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
