import { FLOATING_SHADOW, MIN_TOUCH_TARGET, RADIUS } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../lib/theme/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  plain: 'text',
  muted: 'textSecondary',
  map: 'onAccent',
  mapActive: 'mapControl',
} as const;

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** `map` and `mapActive` float over the map. */
  variant?: keyof typeof ICON_COLORS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'muted',
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      aria-label={accessibilityLabel}
      style={[styles.button, styles[variant]]}
    >
      <View style={isDisabled && styles.disabledIcon}>
        <Icon name={icon} size={22} color={ICON_COLORS[variant]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
    // Only the icon fades when disabled, or the map would show through the button.
    opacity: 1,
  },
  disabledIcon: { opacity: 0.35 },
  plain: {},
  muted: { backgroundColor: colors.surfaceMuted },
  map: {
    backgroundColor: colors.mapControl,
    borderWidth: 1,
    borderColor: colors.mapControlBorder,
    boxShadow: FLOATING_SHADOW,
  },
  // Inverted rather than rust, which marks a screen's main action.
  mapActive: {
    backgroundColor: colors.onAccent,
    borderWidth: 2,
    borderColor: colors.mapControl,
    boxShadow: FLOATING_SHADOW,
  },
}));
