import { SPACING } from '@lodgepole/core/design/layout';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { OfflineRegion } from '../../lib/regions/region';
import { describePack } from '../../lib/regions/regionLabels';
import { useRegionDisplay } from '../../lib/regions/useRegionDisplay';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useIsTextLarge } from '../ui/textScale';
import { Touchable } from '../ui/Touchable';
import { RegionActionButton } from './RegionActionButton';
import { RegionOptionsSheet } from './RegionOptionsSheet';
import { RegionProgress } from './RegionProgress';
import { RegionThumbnail } from './RegionThumbnail';

export function RegionRow({ region }: { region: OfflineRegion }): ReactElement {
  const display = useRegionDisplay(region);
  const { status } = display;
  const isTextLarge = useIsTextLarge();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={styles.row}>
      <Touchable
        accessibilityHint="Shows this region’s options"
        onPress={() => setIsSheetOpen(true)}
        style={styles.content}
      >
        {!isTextLarge && <RegionThumbnail bbox={region.bbox} status={status} />}
        <View style={styles.text}>
          <Text weight="medium" numberOfLines={2}>
            {region.name}
          </Text>
          {region.pack && (
            <Text variant="footnote" color="textMuted">
              {describePack(region.pack)}
            </Text>
          )}
          <RegionProgress {...display} />
        </View>
        {status === 'ready' && <Icon name="ellipsis-horizontal" color="textSecondary" />}
      </Touchable>
      <RegionActionButton region={region} status={status} />
      {isSheetOpen && <RegionOptionsSheet region={region} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // At large text sizes, the button wraps onto its own line.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingVertical: 14,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 190,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
  text: { flex: 1 },
});
