import { RADIUS, SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../lib/theme/theme';

export function SheetHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.borderStrong,
  },
}));
