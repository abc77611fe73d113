import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { Trail } from '@lodgepole/core/api/trails';
import {
  DURATION_MS,
  FLOATING_SHADOW,
  RADIUS,
  SCREEN_MARGIN,
  SPACING,
} from '@lodgepole/core/design/layout';
import type { LatLon } from '@lodgepole/core/geo/coordinates';
import { router } from 'expo-router';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../lib/services';
import { createStyleHook } from '../../lib/theme/theme';
import { useExplore } from '../../lib/trails/exploreStore';
import type { TrailCards } from '../../lib/trails/useTrailCards';
import { TrailCard } from '../trails/TrailCard';
import { CompactTextScale } from '../ui/textScale';
import { Carousel, DRAG_THRESHOLD } from './Carousel';
import { FilterBar } from './FilterBar';
import { NEARBY_HEADER_HEIGHT, NearbyHeader } from './NearbyHeader';
import { NoTrailsCard } from './NoTrailsCard';
import { SNAP_INDEXES, useIsListOpen } from './sheetSnapping';

/** The height with the carousel at the default text size, until it has been measured. */
export const DEFAULT_SHEET_HEIGHT = 240;

const DRAG_OFFSETS: [number, number] = [-DRAG_THRESHOLD, DRAG_THRESHOLD];
const SNAP_TIMING = { duration: DURATION_MS.slow };

interface NearbySheetProps {
  cards: TrailCards;
  userLocation: LatLon | null;
  /** Receives the distance from the top of the screen to the sheet, on every frame. */
  animatedTop: SharedValue<number>;
  /** Reports how much of the map the sheet covers at rest. The list leaves the value as it is. */
  onCoveredHeightChange: (height: number) => void;
}

export function NearbySheet({
  cards,
  userLocation,
  animatedTop,
  onCoveredHeightChange,
}: NearbySheetProps): ReactElement {
  const { trails, selectedTrail } = cards;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { haptics } = useServices();
  const { selectCard } = useExplore();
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

  function handleSwipe(trail: Trail): void {
    haptics.playEffect('selection');
    selectCard(trail);
  }

  const openTrail = useCallback(
    (trail: Trail) => {
      selectCard(trail);
      router.push(`/trails/${trail.id}`);
    },
    [selectCard],
  );

  function renderCard(trail: Trail): ReactElement {
    return <TrailCard trail={trail} userLocation={userLocation} onPress={openTrail} />;
  }

  // The view in which a drag began stays mounted until the sheet rests, or the drag would be lost.
  const isRestingAtList = restingIndex === SNAP_INDEXES.list;
  // A new set of trails starts at its first card, with no scrolling to get there.
  const listKey = trails[0]?.id;
  return (
    <BottomSheet
      index={SNAP_INDEXES.carousel}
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
      onChange={handleSnap}
    >
      <View onLayout={({ nativeEvent }) => handleCarouselLayout(nativeEvent.layout.height)}>
        <CompactTextScale>
          <FilterBar />
          {!(isListOpen && isRestingAtList) && (
            <View testID="trail-carousel" style={isListOpen ? styles.hidden : styles.carousel}>
              {selectedTrail ? (
                <Carousel
                  key={listKey}
                  items={trails}
                  activeIndex={trails.indexOf(selectedTrail)}
                  renderItem={renderCard}
                  onSwipe={handleSwipe}
                />
              ) : (
                <View style={styles.message}>
                  <NoTrailsCard cards={cards} />
                </View>
              )}
            </View>
          )}
        </CompactTextScale>
      </View>
      {(isListOpen || isRestingAtList) && (
        <BottomSheetFlatList
          key={listKey}
          testID="trail-list"
          data={trails}
          keyExtractor={(trail: Trail) => trail.id}
          renderItem={({ item }: { item: Trail }) => renderCard(item)}
          ListEmptyComponent={<NoTrailsCard cards={cards} />}
          initialNumToRender={6}
          windowSize={3}
          contentContainerStyle={styles.list}
        />
      )}
    </BottomSheet>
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
  message: { paddingHorizontal: SCREEN_MARGIN },
  list: { gap: SPACING.sm, padding: SCREEN_MARGIN, paddingTop: SPACING.xs },
}));
