import { RADIUS, SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyleHook } from '../../lib/theme/theme';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    padding: SPACING.lg,
    gap: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
