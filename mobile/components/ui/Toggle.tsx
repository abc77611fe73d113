import { DURATION_MS, MIN_TOUCH_TARGET, RADIUS } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useServices } from '../../lib/services';
import { createStyleHook } from '../../lib/theme/theme';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 2;
const THUMB_SIZE = 26;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface ToggleProps {
  accessibilityLabel: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function Toggle({
  accessibilityLabel,
  isOn,
  onChange,
  isDisabled,
}: ToggleProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: DURATION_MS.fast }) },
    ],
  }));

  function handlePress(): void {
    haptics.playEffect('selection');
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={handlePress}
      style={styles.touchTarget}
    >
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  touchTarget: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.borderStrong,
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onAccent,
  },
}));
