import {
  FLOATING_SHADOW,
  MIN_TOUCH_TARGET,
  RADIUS,
  SCREEN_MARGIN,
  SPACING,
} from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '../../lib/navigation/goBack';
import { createStyleHook } from '../../lib/theme/theme';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

/** From the status bar to the bottom of the buttons. */
export const PICKER_BAR_HEIGHT = SPACING.sm + MIN_TOUCH_TARGET;

/** Each press doubles or halves the area. */
const ZOOM_STEP = 0.5;

/** The zoom buttons size the area for a hiker who cannot drag or pinch. */
export function AreaPickerBar({ onZoom }: { onZoom: (zoomChange: number) => void }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { top: insets.top + SPACING.sm }]}>
      <IconButton icon="close" variant="map" accessibilityLabel="Close" onPress={goBack} />
      <View style={styles.title}>
        <Text variant="sectionTitle" color="onAccent" role="heading" numberOfLines={1}>
          Choose an area
        </Text>
      </View>
      <IconButton
        icon="remove"
        variant="map"
        accessibilityLabel="Zoom out"
        onPress={() => onZoom(-ZOOM_STEP)}
      />
      <IconButton
        icon="add"
        variant="map"
        accessibilityLabel="Zoom in"
        onPress={() => onZoom(ZOOM_STEP)}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    gap: SPACING.sm,
  },
  title: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.mapControlBorder,
    backgroundColor: colors.mapControl,
    boxShadow: FLOATING_SHADOW,
  },
}));
