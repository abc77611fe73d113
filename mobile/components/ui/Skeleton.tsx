import { RADIUS } from '@lodgepole/core/design/layout';
import { type ReactElement, useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '../../lib/theme/theme';

const PULSE_DURATION_MS = 800;
const INFINITE_REPEAT_COUNT = -1;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

export function Skeleton({
  height,
  width = '100%',
  borderRadius = RADIUS.small,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), INFINITE_REPEAT_COUNT, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      aria-hidden
      style={[{ height, width, borderRadius, backgroundColor: colors.surfacePressed }, pulseStyle]}
    />
  );
}
