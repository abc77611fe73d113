import type { TrailPhoto } from '@lodgepole/core/api/trails';
import { COLORS } from '@lodgepole/core/design/colors';
import { RADIUS, SCREEN_MARGIN, SPACING } from '@lodgepole/core/design/layout';
import { clamp } from 'es-toolkit';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../ui/IconButton';
import { ModalWindow } from '../ui/ModalWindow';
import { Text } from '../ui/Text';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  trailName: string;
  photos: TrailPhoto[];
  initialIndex: number;
  onClose: () => void;
}

/** A full-screen pager, open while it is mounted. It is dark in both themes. */
export function PhotoViewer({
  trailName,
  photos,
  initialIndex,
  onClose,
}: PhotoViewerProps): ReactElement {
  const { width } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<TrailPhoto>>(null);
  const [index, setIndex] = useState(initialIndex);
  const lastIndex = photos.length - 1;

  return (
    <ModalWindow
      accessibilityLabel={`Photos of ${trailName}`}
      onClose={onClose}
      style={styles.viewer}
    >
      <StatusBar style="light" />
      <FlatList
        ref={listRef}
        data={photos}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        initialScrollIndex={initialIndex}
        getItemLayout={(_photos, itemIndex) => ({
          index: itemIndex,
          length: width,
          offset: width * itemIndex,
        })}
        keyExtractor={({ url }) => url}
        renderItem={({ item }) => (
          <ZoomablePhoto url={item.url} accessibilityLabel={`Photo near ${trailName}`} />
        )}
        onScroll={({ nativeEvent }) =>
          setIndex(clamp(Math.round(nativeEvent.contentOffset.x / width), 0, lastIndex))
        }
      />
      <View style={[styles.bar, { top: insets.top + SPACING.sm }]}>
        <IconButton icon="close" variant="map" accessibilityLabel="Close" onPress={onClose} />
        <View style={styles.label}>
          <Text variant="bodySmall" weight="semibold" color="onAccent" isTabular>
            {index + 1} of {photos.length}
          </Text>
        </View>
      </View>
      <View style={[styles.bar, { bottom: Math.max(insets.bottom, SPACING.lg) }]}>
        <IconButton
          icon="chevron-back"
          variant="map"
          accessibilityLabel="Previous photo"
          isDisabled={index === 0}
          onPress={() => listRef.current?.scrollToIndex({ index: index - 1 })}
        />
        <View style={styles.label}>
          <Text variant="bodySmall" weight="semibold" color="onAccent" align="center">
            {photos[index]?.credit}
          </Text>
          <Text variant="caption" color="onAccent" align="center">
            {photos[index]?.license}
          </Text>
        </View>
        <IconButton
          icon="chevron-forward"
          variant="map"
          accessibilityLabel="Next photo"
          isDisabled={index === lastIndex}
          onPress={() => listRef.current?.scrollToIndex({ index: index + 1 })}
        />
      </View>
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  viewer: { backgroundColor: COLORS.dark.background },
  bar: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  label: {
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.dark.scrim,
  },
});
