import { DURATION_MS, RADIUS, SPACING } from '@lodgepole/core/design/layout';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useServices } from '../../lib/services';
import { createStyleHook } from '../../lib/theme/theme';
import { Text } from '../ui/Text';

const HOLD_DURATION_MS = 2000;

/** The progress is information, so it also runs with reduced motion. */
const HOLD_TIMING = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

interface SosButtonProps {
  onHoldComplete: () => void;
  /** A screen reader or a switch cannot hold. */
  onAccessibilityActivate: () => void;
}

export function SosButton({
  onHoldComplete,
  onAccessibilityActivate,
}: SosButtonProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  const [isHeld, setIsHeld] = useState(false);
  const progress = useSharedValue(0);
  const progressStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  const completeHold = useEffectEvent(onHoldComplete);

  // onLongPress would not do: it gives up silently when a shaking finger moves 10 points.
  useEffect(() => {
    if (!isHeld) return undefined;
    haptics.playEffect('impact');
    progress.set(withTiming(1, HOLD_TIMING));
    const timer = setTimeout(() => completeHold(), HOLD_DURATION_MS);
    return () => {
      clearTimeout(timer);
      progress.set(withTiming(0, { duration: DURATION_MS.fast }));
    };
  }, [haptics, isHeld, progress]);

  return (
    <Pressable
      role="button"
      aria-label="SOS. Hold for 2 seconds"
      accessibilityHint="Or activate it, then confirm"
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onAccessibilityActivate}
      onAccessibilityTap={onAccessibilityActivate}
      cancelable={false}
      pressRetentionOffset={SPACING.xxxl}
      onPressIn={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={styles.button}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.progress, progressStyle]} />
      <Text variant="pageTitle" color="onAccent">
        SOS
      </Text>
      <Text weight="semibold" color="onAccent" style={styles.instruction}>
        {isHeld ? 'Keep holding…' : 'Hold for 2 seconds'}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.alarm,
    overflow: 'hidden',
    userSelect: 'none',
  },
  progress: {
    transformOrigin: 'left',
    backgroundColor: colors.onAccent,
    opacity: 0.25,
  },
  // Wide enough for either instruction, so that nothing shifts under the finger.
  instruction: { flexShrink: 1, minWidth: 150 },
}));
