import { DURATION_MS, SCREEN_MARGIN, SPACING } from '@lodgepole/core/design/layout';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

/** A drag belongs to the axis on which it first moves this far. */
export const DRAG_THRESHOLD = 10;

const ITEM_GAP = SPACING.sm;
/** The visible width of the next item, which shows that there is more to swipe to. */
const NEXT_ITEM_WIDTH = 20;
/** A flick counts as if the finger had kept its speed for this long. */
const FLICK_DURATION_S = 0.2;
/** The share of an item's width that a drag must cover to change the item. */
const MIN_SWIPE_FRACTION = 0.25;
/** The share of an item's width by which a drag can pass the first or last item. */
const MAX_OVERSCROLL_FRACTION = 0.15;
const SNAP_TIMING = { duration: DURATION_MS.slow, easing: Easing.out(Easing.cubic) };

interface TrackPosition {
  /** Fractional during a drag or an animation. */
  scrollIndex: SharedValue<number>;
  /** Where the track comes to rest. A swipe sets it on the UI thread, ahead of `activeIndex`. */
  targetIndex: SharedValue<number>;
  /** Keeps the render of a swipe's `index` from moving the track, which may be a swipe further. */
  recordSwipe: (index: number) => void;
}

/** Scrolls to `activeIndex` when anything but a swipe changes it. */
function useTrackPosition(activeIndex: number): TrackPosition {
  const scrollIndex = useSharedValue(activeIndex);
  const targetIndex = useSharedValue(activeIndex);
  const expectedIndex = useRef(activeIndex);

  useEffect(() => {
    if (activeIndex === expectedIndex.current) return;
    expectedIndex.current = activeIndex;
    targetIndex.set(activeIndex);
    // Items further away are not mounted, so a long move starts from the neighbor.
    scrollIndex.set(clamp(scrollIndex.get(), activeIndex - 1, activeIndex + 1));
    scrollIndex.set(withTiming(activeIndex, SNAP_TIMING));
  }, [activeIndex, scrollIndex, targetIndex]);

  function recordSwipe(index: number): void {
    expectedIndex.current = index;
  }

  return { scrollIndex, targetIndex, recordSwipe };
}

interface CarouselProps<Item> {
  items: Item[];
  activeIndex: number;
  renderItem: (item: Item) => ReactElement;
  onSwipe: (item: Item) => void;
}

/** Moves by one item per swipe. Only the active item and its neighbors are mounted. */
export function Carousel<Item extends { id: string }>({
  items,
  activeIndex,
  renderItem,
  onSwipe,
}: CarouselProps<Item>): ReactElement {
  const lastIndex = items.length - 1;
  const trailingWidth = lastIndex > 0 ? ITEM_GAP + NEXT_ITEM_WIDTH : SCREEN_MARGIN;
  const itemWidth = useSafeAreaFrame().width - SCREEN_MARGIN - trailingWidth;
  const stride = itemWidth + ITEM_GAP;
  const { scrollIndex, targetIndex, recordSwipe } = useTrackPosition(activeIndex);
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -scrollIndex.get() * stride }],
  }));

  function handleSwipe(index: number): void {
    recordSwipe(index);
    const item = items[index];
    if (item) onSwipe(item);
  }

  const gesture = Gesture.Pan()
    .withTestId('carousel')
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onChange(({ changeX }) => {
      const index = scrollIndex.get() - changeX / stride;
      scrollIndex.set(clamp(index, -MAX_OVERSCROLL_FRACTION, lastIndex + MAX_OVERSCROLL_FRACTION));
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const fraction = -(translationX + velocityX * FLICK_DURATION_S) / stride;
      const step =
        isCompleted && Math.abs(fraction) >= MIN_SWIPE_FRACTION ? Math.sign(fraction) : 0;
      const previousIndex = targetIndex.get();
      const index = clamp(previousIndex + step, 0, lastIndex);
      targetIndex.set(index);
      scrollIndex.set(withTiming(index, SNAP_TIMING));
      if (index !== previousIndex) scheduleOnRN(handleSwipe, index);
    });

  const firstIndex = Math.max(0, activeIndex - 1);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View
          style={[
            styles.track,
            // Android delivers touches only within a view's bounds, so the track spans all items.
            { width: items.length * stride, paddingLeft: firstIndex * stride },
            scrollStyle,
          ]}
        >
          {items.slice(firstIndex, activeIndex + 3).map((item) => (
            <View key={item.id} style={{ width: itemWidth }}>
              {renderItem(item)}
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  track: { flexDirection: 'row', gap: ITEM_GAP, marginLeft: SCREEN_MARGIN },
});
