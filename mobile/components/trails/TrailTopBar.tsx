import { SCREEN_MARGIN, SPACING } from '@lodgepole/core/design/layout';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '../../lib/navigation/goBack';
import { IconButton } from '../ui/IconButton';

/** Floats over a trail's map: Back at the left, and `children` at the right. */
export function TrailTopBar({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { top: insets.top + SPACING.sm }]}>
      <IconButton icon="chevron-back" variant="map" accessibilityLabel="Back" onPress={goBack} />
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  actions: { flexDirection: 'row', gap: SPACING.sm },
});
