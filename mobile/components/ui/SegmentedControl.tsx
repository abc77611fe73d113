import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '../../lib/services';
import { createStyleHook } from '../../lib/theme/theme';
import { Text } from './Text';
import { useIsTextLarge } from './textScale';
import { Touchable } from './Touchable';

const TRACK_PADDING = 2;

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  // Side by side, large labels would break inside their words.
  const isStacked = useIsTextLarge();

  function selectValue(nextValue: Value): void {
    haptics.playEffect('selection');
    onChange(nextValue);
  }

  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, !isStacked && styles.row]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={[
              styles.segment,
              !isStacked && styles.rowSegment,
              isSelected && styles.selectedSegment,
            ]}
          >
            <Text
              variant="bodySmall"
              weight="semibold"
              align="center"
              color={isSelected ? 'text' : 'textSecondary'}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, scheme }) => ({
  row: { flexDirection: 'row' },
  rowSegment: { flex: 1 },
  track: {
    padding: TRACK_PADDING,
    borderRadius: RADIUS.control + TRACK_PADDING,
    backgroundColor: scheme === 'dark' ? colors.surfaceMuted : colors.surfacePressed,
  },
  segment: {
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  // Lighter than the track in both schemes.
  selectedSegment: {
    borderColor: colors.borderStrong,
    backgroundColor: scheme === 'dark' ? colors.borderStrong : colors.surface,
  },
}));
