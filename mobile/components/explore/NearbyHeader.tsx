import { useBottomSheet } from '@gorhom/bottom-sheet';
import { SCREEN_MARGIN, SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAndroidBack } from '../../lib/navigation/useAndroidBack';
import { useTheme } from '../../lib/theme/theme';
import { useTrailCards } from '../../lib/trails/useTrailCards';
import { IconButton } from '../ui/IconButton';
import { SheetHandle } from '../ui/SheetHandle';
import { Text } from '../ui/Text';
import { CompactTextScale } from '../ui/textScale';
import { SNAP_INDEXES, useIsListOpen } from './sheetSnapping';
import { SortButton } from './SortButton';

export const NEARBY_HEADER_HEIGHT = 56;

/** The sheet's handle: a drag on it moves the sheet even when the list is scrolled. */
export function NearbyHeader(): ReactElement {
  const { colors } = useTheme();
  const { trails, isLoading } = useTrailCards();
  const sheet = useBottomSheet();
  const isListOpen = useIsListOpen(sheet.animatedIndex);

  function toggleList(): void {
    sheet.snapToIndex(isListOpen ? SNAP_INDEXES.carousel : SNAP_INDEXES.list);
  }
  useAndroidBack(isListOpen, toggleList);

  return (
    <View style={styles.header}>
      <SheetHandle />
      <View style={styles.row}>
        <View style={styles.title}>
          <CompactTextScale>
            <Text variant="cardTitle" role="heading" numberOfLines={1} style={styles.titleText}>
              Trails nearby
            </Text>
          </CompactTextScale>
          {isLoading && trails.length > 0 && (
            <ActivityIndicator color={colors.textMuted} aria-label="Updating trails" />
          )}
        </View>
        <SortButton />
        <IconButton
          variant="plain"
          icon={isListOpen ? 'map-outline' : 'list-outline'}
          accessibilityLabel={isListOpen ? 'Show map' : 'Show list'}
          onPress={toggleList}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { height: NEARBY_HEADER_HEIGHT },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginTop: -SPACING.sm,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SPACING.xs,
  },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titleText: { flexShrink: 1 },
});
