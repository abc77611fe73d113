import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../lib/theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
  /** Use `checkbox` or `radio` where a press changes `isSelected`. */
  role?: 'button' | 'checkbox' | 'radio';
  isDisabled?: boolean;
  numberOfLines?: number;
  accessibilityLabel?: string;
  onPress?: () => void;
}

export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected = false,
  role = 'button',
  isDisabled,
  numberOfLines,
  accessibilityLabel = label,
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'accentText' : 'text';
  const pill = (
    <View style={[styles.pill, isSelected && styles.selectedPill]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text
        variant="footnote"
        weight="semibold"
        color={color}
        numberOfLines={numberOfLines}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
    </View>
  );
  if (!onPress) return pill;
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.touchTarget}
    >
      {pill}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  touchTarget: {
    minHeight: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  pill: {
    minHeight: 34,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedPill: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  label: { flexShrink: 1 },
}));
