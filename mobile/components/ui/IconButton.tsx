import { FLOATING_SHADOW, MIN_TOUCH_TARGET, RADIUS } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';

import { createStyleHook } from '../../lib/theme/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  plain: 'text',
  muted: 'textSecondary',
  map: 'onAccent',
  mapActive: 'onAccent',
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
      <Icon name={icon} size={22} color={ICON_COLORS[variant]} />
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
  },
  plain: {},
  muted: { backgroundColor: colors.surfaceMuted },
  map: {
    backgroundColor: colors.mapControl,
    borderWidth: 1,
    borderColor: colors.mapControlBorder,
    boxShadow: FLOATING_SHADOW,
  },
  mapActive: { backgroundColor: colors.accent, boxShadow: FLOATING_SHADOW },
}));
