import { RADIUS, SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '../../lib/services';
import { createStyleHook } from '../../lib/theme/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  caption?: string;
  valueText: string;
  size?: 'regular' | 'compact';
  decrementLabel: string;
  incrementLabel: string;
  canDecrement: boolean;
  canIncrement?: boolean;
  onStep: (direction: -1 | 1) => void;
}

export function Stepper({
  caption,
  valueText,
  size = 'regular',
  decrementLabel,
  incrementLabel,
  canDecrement,
  canIncrement = true,
  onStep,
}: StepperProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();

  function handleStep(direction: -1 | 1): void {
    haptics.playEffect('selection');
    onStep(direction);
  }

  return (
    <View style={[styles.stepper, styles[size]]}>
      <IconButton
        icon="remove"
        accessibilityLabel={decrementLabel}
        isDisabled={!canDecrement}
        onPress={() => handleStep(-1)}
      />
      <View accessible aria-live="polite" style={styles.value}>
        {caption !== undefined && (
          <Text variant="footnote" color="textMuted" align="center">
            {caption}
          </Text>
        )}
        <Text variant={size === 'compact' ? 'cardTitle' : 'pageTitle'} align="center" isTabular>
          {valueText}
        </Text>
      </View>
      <IconButton
        icon="add"
        accessibilityLabel={incrementLabel}
        isDisabled={!canIncrement}
        onPress={() => handleStep(1)}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
  },
  regular: { padding: SPACING.md },
  compact: { padding: SPACING.xs },
  value: { flex: 1 },
}));
