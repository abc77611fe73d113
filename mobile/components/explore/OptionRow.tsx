import { RADIUS, SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '../../lib/services';
import { createStyleHook } from '../../lib/theme/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const STATE_ICONS = {
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
  radio: { selected: 'radio-button-on', unselected: 'radio-button-off' },
} as const;

interface OptionRowProps {
  label: string;
  symbol?: ReactNode;
  role: keyof typeof STATE_ICONS;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({
  label,
  symbol,
  role,
  isSelected,
  onPress,
}: OptionRowProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();

  function handlePress(): void {
    haptics.playEffect('selection');
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      {symbol !== undefined && <View style={styles.symbol}>{symbol}</View>}
      <Text weight="medium" style={styles.label}>
        {label}
      </Text>
      <Icon
        name={STATE_ICONS[role][isSelected ? 'selected' : 'unselected']}
        size={22}
        color={isSelected ? 'accentText' : 'textMuted'}
      />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selectedRow: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  symbol: { width: 24, alignItems: 'center' },
  label: { flex: 1 },
}));
