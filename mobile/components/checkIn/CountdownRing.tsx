import { formatStopwatch, MS_PER_SECOND } from '@lodgepole/core/units/time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../lib/theme/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const STROKE_WIDTH = 12;
const CONTENT_SIZE_RATIO = 0.36;

interface CountdownRingProps {
  size: number;
  remainingMs: number;
  durationMs: number;
}

/** Shows a loudspeaker once no time remains. */
export function CountdownRing({ size, remainingMs, durationMs }: CountdownRingProps): ReactElement {
  const { colors } = useTheme();
  const remainingS = Math.ceil(remainingMs / MS_PER_SECOND);
  const contentSize = size * CONTENT_SIZE_RATIO;
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    stroke: colors.onAccent,
    strokeWidth: STROKE_WIDTH,
  };
  return (
    <View
      accessible
      role="timer"
      aria-label={`${remainingS} seconds left`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.circles}>
        <Svg width={size} height={size}>
          <Circle {...circle} strokeOpacity={0.2} />
          {remainingS > 0 && (
            <Circle
              {...circle}
              strokeLinecap="round"
              strokeDasharray={[(circumference * remainingMs) / durationMs, circumference]}
            />
          )}
        </Svg>
      </View>
      {remainingS > 0 ? (
        <Text
          variant="display"
          color="onAccent"
          isTabular
          allowFontScaling={false}
          style={{ fontSize: contentSize, lineHeight: center }}
        >
          {formatStopwatch(remainingS)}
        </Text>
      ) : (
        <Icon name="volume-high" size={contentSize} color="onAccent" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  circles: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
