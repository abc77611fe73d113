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
import { type ReactElement, useCallback, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { type SharedValue, useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useAndroidBack } from '../../lib/navigation/useAndroidBack';
import { useServices } from '../../lib/services';
import { createStyleHook } from '../../lib/theme/theme';
import { useExplore } from '../../lib/trails/exploreStore';
import type { TrailCards } from '../../lib/trails/useTrailCards';
import { TrailCard } from '../trails/TrailCard';
import { Carousel, DRAG_THRESHOLD } from './Carousel';
import { FilterBar } from './FilterBar';
import { NEARBY_HEADER_HEIGHT, NearbyHeader } from './NearbyHeader';
import { NoTrailsCard } from './NoTrailsCard';

/** The height with the carousel at the default text size, until it has been measured. */
export const DEFAULT_SHEET_HEIGHT = 240;

const SNAP_INDEXES = { header: 0, carousel: 1, list: 2 };
/** The list replaces the carousel early in a pull, before a gap can open below the cards. */
const MIN_LIST_INDEX = SNAP_INDEXES.carousel + 0.08;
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
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(SNAP_INDEXES.carousel);
  const [isListOpen, setIsListOpen] = useState(false);
  const [carouselSnapHeight, setCarouselSnapHeight] = useState(DEFAULT_SHEET_HEIGHT);
  const snapPoints = useMemo(
    () => [NEARBY_HEADER_HEIGHT, carouselSnapHeight, '100%'],
    [carouselSnapHeight],
  );

  useAnimatedReaction(
    () => animatedIndex.get() > MIN_LIST_INDEX,
    (isOpen, wasOpen) => {
      if (isOpen !== wasOpen) scheduleOnRN(setIsListOpen, isOpen);
    },
  );

  function toggleList(): void {
    sheetRef.current?.snapToIndex(isListOpen ? SNAP_INDEXES.carousel : SNAP_INDEXES.list);
  }
  useAndroidBack(isListOpen, toggleList);

  function handleCarouselLayout(height: number): void {
    // The height is 0 while another screen hides this one.
    if (isListOpen || height === 0 || height === carouselSnapHeight) return;
    setCarouselSnapHeight(height);
    if (animatedIndex.get() !== SNAP_INDEXES.header) onCoveredHeightChange(height);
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

  return (
    <BottomSheet
      ref={sheetRef}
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
      handleComponent={null}
      backgroundComponent={null}
      // By default the sheet is one accessibility element, which hides its controls on iOS.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      style={styles.sheet}
      onChange={(index) =>
        onCoveredHeightChange(
          index === SNAP_INDEXES.header ? NEARBY_HEADER_HEIGHT : carouselSnapHeight,
        )
      }
    >
      <View onLayout={({ nativeEvent }) => handleCarouselLayout(nativeEvent.layout.height)}>
        <NearbyHeader
          isRefreshing={cards.isLoading && trails.length > 0}
          isListOpen={isListOpen}
          onToggleList={toggleList}
        />
        <FilterBar />
        {/* Hidden rather than unmounted, because the touch that pulls the sheet can be on it. */}
        <View
          testID="trail-carousel"
          aria-hidden={isListOpen}
          style={isListOpen ? styles.hidden : styles.carousel}
        >
          {selectedTrail ? (
            <Carousel
              key={trails[0]?.id}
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
      </View>
      {isListOpen && (
        <BottomSheetFlatList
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
