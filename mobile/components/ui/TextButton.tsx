import { MIN_TOUCH_TARGET } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './Text';
import { type Tone, TONE_COLORS } from './tone';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
}

interface TextButtonProps extends Action {
  tone?: Tone;
  isDisabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  tone = 'accent',
  isDisabled,
}: TextButtonProps): ReactElement {
  return (
    <Touchable onPress={onPress} disabled={isDisabled} style={styles.button}>
      <Text variant="bodySmall" weight="semibold" color={TONE_COLORS[tone].foreground}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
