import { SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Text } from '../ui/Text';
import { PhotoImage } from './PhotoImage';

const MAX_SCALE = 4;

interface ZoomablePhotoProps {
  url: string;
  accessibilityLabel: string;
}

/** A full-screen photo that a pinch enlarges around the fingers until they lift. */
export function ZoomablePhoto({ url, accessibilityLabel }: ZoomablePhotoProps): ReactElement {
  const { width, height } = useSafeAreaFrame();
  const scale = useSharedValue(1);
  const focalOffset = useSharedValue({ x: 0, y: 0 });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: focalOffset.get().x * (1 - scale.get()) },
      { translateY: focalOffset.get().y * (1 - scale.get()) },
      { scale: scale.get() },
    ],
  }));
  const pinchGesture = Gesture.Pinch()
    .onStart(({ focalX, focalY }) =>
      focalOffset.set({ x: focalX - width / 2, y: focalY - height / 2 }),
    )
    .onUpdate((event) => scale.set(clamp(event.scale, 1, MAX_SCALE)))
    .onFinalize(() => scale.set(withTiming(1)));

  return (
    <GestureDetector gesture={pinchGesture} touchAction="pan-x">
      <View collapsable={false} style={{ width, height }}>
        <Animated.View style={[styles.photo, zoomStyle]}>
          <PhotoImage
            url={url}
            contentFit="contain"
            accessibilityLabel={accessibilityLabel}
            fallback={
              <Text color="onAccent" align="center">
                This photo didn’t load. Check your connection.
              </Text>
            }
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, justifyContent: 'center', padding: SPACING.xl },
});
