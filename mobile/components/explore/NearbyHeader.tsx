import { SCREEN_MARGIN, SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../../lib/theme/theme';
import { IconButton } from '../ui/IconButton';
import { SheetHandle } from '../ui/SheetHandle';
import { Text } from '../ui/Text';
import { SortButton } from './SortButton';

export const NEARBY_HEADER_HEIGHT = 56;

interface NearbyHeaderProps {
  isRefreshing: boolean;
  isListOpen: boolean;
  onToggleList: () => void;
}

export function NearbyHeader({
  isRefreshing,
  isListOpen,
  onToggleList,
}: NearbyHeaderProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.header}>
      <SheetHandle />
      <View style={styles.row}>
        <View style={styles.title}>
          <Text variant="cardTitle" role="heading" numberOfLines={1} style={styles.titleText}>
            Trails nearby
          </Text>
          {isRefreshing && (
            <ActivityIndicator color={colors.textMuted} aria-label="Updating trails" />
          )}
        </View>
        <SortButton />
        <IconButton
          variant="plain"
          icon={isListOpen ? 'map-outline' : 'list-outline'}
          accessibilityLabel={isListOpen ? 'Show map' : 'Show list'}
          onPress={onToggleList}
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
