import { MIN_TOUCH_TARGET } from '@lodgepole/core/design/layout';
import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../lib/theme/theme';

interface SliderProps {
  accessibilityLabel: string;
  value: number;
  min: number;
  max: number;
  step: number;
  /** Called while the thumb moves. */
  onChange: (value: number) => void;
}

export function Slider({
  accessibilityLabel,
  value,
  min,
  max,
  step,
  onChange,
}: SliderProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeSlider
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      onValueChange={onChange}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.borderStrong}
      thumbTintColor={colors.accent}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  slider: { flexGrow: 1, flexShrink: 1, height: MIN_TOUCH_TARGET },
});
