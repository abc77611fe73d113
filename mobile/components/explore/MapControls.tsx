import { SCREEN_MARGIN, SPACING } from '@lodgepole/core/design/layout';
import { router } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../ui/IconButton';
import { CompactTextScale } from '../ui/textScale';
import { LocationBanner } from './LocationBanner';
import { MapSearchBar } from './MapSearchBar';

interface MapControlsProps extends PropsWithChildren {
  /** The height at the bottom of the screen that the buttons keep clear of. */
  bottomInset: number;
  /** Reports how much of the map's top edge the search bar and the banners cover. */
  onCoveredHeightChange: (height: number) => void;
}

/** The search bar and banners at the top of the Map, and `children` in a column at the right. */
export function MapControls({
  bottomInset,
  onCoveredHeightChange,
  children,
}: MapControlsProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.controls, { bottom: bottomInset }]}>
      <View
        style={styles.stack}
        onLayout={({ nativeEvent: { layout } }) => {
          // The height is 0 while another screen hides this one.
          if (layout.height > 0) onCoveredHeightChange(layout.height);
        }}
      >
        <View style={[styles.searchRow, { marginTop: insets.top + SPACING.sm }]}>
          <MapSearchBar />
          <IconButton
            icon="settings-outline"
            variant="map"
            accessibilityLabel="Settings"
            onPress={() => router.navigate('/settings')}
          />
        </View>
        <CompactTextScale>
          <LocationBanner />
        </CompactTextScale>
      </View>
      <View style={[styles.stack, styles.buttonColumn]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    top: 0,
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  stack: { gap: SPACING.sm, pointerEvents: 'box-none' },
  searchRow: { flexDirection: 'row', gap: SPACING.sm },
  // On a small phone, the buttons that do not fit above `bottomInset` wrap into another column.
  buttonColumn: { flex: 1, flexWrap: 'wrap-reverse', alignContent: 'flex-start' },
});
