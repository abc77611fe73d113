import { DURATION_MS, RADIUS } from '@lodgepole/core/design/layout';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme } from '../../lib/theme/theme';

const DOT_SIZE = 7;
const ACTIVE_DOT_WIDTH = 24;

interface PageIndicatorProps {
  pageIndex: number;
  pageCount: number;
}

export function PageIndicator({ pageIndex, pageCount }: PageIndicatorProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`Page ${pageIndex + 1} of ${pageCount}`}
      style={styles.row}
    >
      {range(pageCount).map((index) => (
        <Dot key={index} isActive={index === pageIndex} />
      ))}
    </View>
  );
}

function Dot({ isActive }: { isActive: boolean }): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isActive ? colors.accent : colors.borderStrong;
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(isActive ? ACTIVE_DOT_WIDTH : DOT_SIZE, { duration: DURATION_MS.normal }),
  }));
  return <Animated.View style={[styles.dot, { backgroundColor }, widthStyle]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: DOT_SIZE },
  dot: { height: DOT_SIZE, borderRadius: RADIUS.pill },
});
