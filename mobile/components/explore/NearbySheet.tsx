import { DURATION_MS, FLOATING_SHADOW, RADIUS, SPACING } from '@lodgepole/core/design/layout';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '../../lib/theme/theme';
import { CompactTextScale } from '../ui/textScale';
import { DRAG_THRESHOLD } from './Carousel';
import { FilterBar } from './FilterBar';
import { NEARBY_HEADER_HEIGHT, NearbyHeader } from './NearbyHeader';
import { PersistentBottomSheet } from './PersistentBottomSheet';
import { SNAP_INDEXES, useIsListOpen } from './sheetSnapping';
import { TrailCarousel } from './TrailCarousel';
import { TrailList } from './TrailList';

/** The height with the carousel at the default text size, until it has been measured. */
export const DEFAULT_SHEET_HEIGHT = 240;

const DRAG_OFFSETS: [number, number] = [-DRAG_THRESHOLD, DRAG_THRESHOLD];
const SNAP_TIMING = { duration: DURATION_MS.slow };

interface NearbySheetProps {
  isHidden: boolean;
  /** Receives the distance from the top of the screen to the sheet, on every frame. */
  animatedTop: SharedValue<number>;
  /** Reports how much of the map the sheet covers at rest. The list leaves the value as it is. */
  onCoveredHeightChange: (height: number) => void;
}

export function NearbySheet({
  isHidden,
  animatedTop,
  onCoveredHeightChange,
}: NearbySheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const animatedIndex = useSharedValue(SNAP_INDEXES.carousel);
  const isListOpen = useIsListOpen(animatedIndex);
  const [restingIndex, setRestingIndex] = useState(SNAP_INDEXES.carousel);
  const [carouselSnapHeight, setCarouselSnapHeight] = useState(DEFAULT_SHEET_HEIGHT);
  const snapPoints = useMemo(
    () => [NEARBY_HEADER_HEIGHT, carouselSnapHeight, '100%'],
    [carouselSnapHeight],
  );

  function handleCarouselLayout(contentHeight: number): void {
    // The height is 0 while another screen hides this one.
    if (isListOpen || contentHeight === 0) return;
    const height = NEARBY_HEADER_HEIGHT + contentHeight;
    // It only grows, so that the sheet does not bounce between cards of different heights.
    if (height <= carouselSnapHeight) return;
    setCarouselSnapHeight(height);
    if (restingIndex !== SNAP_INDEXES.header) onCoveredHeightChange(height);
  }

  function handleSnap(index: number): void {
    setRestingIndex(index);
    onCoveredHeightChange(
      index === SNAP_INDEXES.header ? NEARBY_HEADER_HEIGHT : carouselSnapHeight,
    );
  }

  // The view in which a drag began stays mounted until the sheet rests, or the drag would be lost.
  const isRestingAtList = restingIndex === SNAP_INDEXES.list;
  return (
    <PersistentBottomSheet
      restingIndex={restingIndex}
      isHidden={isHidden}
      snapPoints={snapPoints}
      topInset={insets.top}
      enableDynamicSizing={false}
      animateOnMount={false}
      animationConfigs={SNAP_TIMING}
      animatedIndex={animatedIndex}
      animatedPosition={animatedTop}
      activeOffsetY={DRAG_OFFSETS}
      failOffsetX={DRAG_OFFSETS}
      handleComponent={NearbyHeader}
      backgroundComponent={null}
      // By default the sheet is one accessibility element, which hides its controls on iOS.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      style={styles.sheet}
      onSnap={handleSnap}
    >
      <View onLayout={({ nativeEvent }) => handleCarouselLayout(nativeEvent.layout.height)}>
        <CompactTextScale>
          <FilterBar />
          {!(isListOpen && isRestingAtList) && (
            <View testID="trail-carousel" style={isListOpen ? styles.hidden : styles.carousel}>
              <TrailCarousel />
            </View>
          )}
        </CompactTextScale>
      </View>
      {(isListOpen || isRestingAtList) && <TrailList />}
    </PersistentBottomSheet>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  sheet: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  carousel: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  hidden: { height: 0, overflow: 'hidden' },
}));
