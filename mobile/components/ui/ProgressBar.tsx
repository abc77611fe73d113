import { DURATION_MS, RADIUS } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyleHook } from '../../lib/theme/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  isPaused: boolean;
  accessibilityLabel: string;
}

export function ProgressBar({
  progress,
  isPaused,
  accessibilityLabel,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(100 * progress);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, { duration: DURATION_MS.slow }),
  }));
  return (
    <View
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, isPaused && styles.pausedFill, widthStyle]} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: {
    height: 6,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
    backgroundColor: colors.surfacePressed,
  },
  fill: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.accent },
  pausedFill: { backgroundColor: colors.textMuted },
}));
