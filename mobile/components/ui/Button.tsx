import type { Colors } from '@lodgepole/core/design/colors';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useTheme } from '../../lib/theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTextScale } from './textScale';
import { Touchable } from './Touchable';

/** With larger text, the label needs the icon's width. */
const MAX_ICON_TEXT_SCALE = 1.1;

const VARIANT_COLORS = {
  primary: { fill: 'accent', border: 'accent', label: 'onAccent' },
  secondary: { fill: 'surface', border: 'borderStrong', label: 'text' },
  tinted: { fill: 'accentTint', border: 'accentTint', label: 'accentText' },
  inverse: { fill: 'text', border: 'text', label: 'surface' },
  destructive: { fill: 'surface', border: 'borderStrong', label: 'errorText' },
} as const satisfies Record<string, Record<'fill' | 'border' | 'label', keyof Colors>>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one `primary` button. */
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'regular' | 'compact';
  icon?: IconName;
  isDisabled?: boolean;
  isPending?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled = false,
  isPending = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const palette = VARIANT_COLORS[variant];
  const hasRoomForIcon = useTextScale() <= MAX_ICON_TEXT_SCALE;
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isPending}
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[palette.fill], borderColor: colors[palette.border] },
        isPending && styles.pending,
        style,
      ]}
    >
      {isPending && <ActivityIndicator color={colors[palette.label]} aria-hidden />}
      {icon && hasRoomForIcon && !isPending && <Icon name={icon} color={palette.label} />}
      <Text
        variant={size === 'compact' ? 'bodySmall' : 'body'}
        weight="semibold"
        color={palette.label}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
  },
  regular: { minHeight: 52, borderRadius: RADIUS.button },
  compact: { minHeight: MIN_TOUCH_TARGET, borderRadius: RADIUS.pill },
  // A pending button is disabled, but its label reports progress and must stay readable.
  pending: { opacity: 1 },
  label: { flexShrink: 1 },
});
