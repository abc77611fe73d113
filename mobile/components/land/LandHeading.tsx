import type { LandPointResponse } from '@lodgepole/core/api/land';
import { MIN_TOUCH_TARGET, SPACING } from '@lodgepole/core/design/layout';
import { OWNER_CLASSES } from '@lodgepole/core/land/ownerClasses';
import { getOwnershipTitle } from '@lodgepole/core/land/wording';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../ui/Text';
import { OwnershipSwatch } from './Swatch';

export function LandHeading({ land }: { land: LandPointResponse }): ReactElement {
  const title = getOwnershipTitle(land, land.designations);
  const kind = land.parcel && OWNER_CLASSES[land.parcel.ownerClass].title;
  return (
    <View style={styles.heading}>
      <View style={styles.overline}>
        <OwnershipSwatch ownership={land} />
        <Text variant="overline" color="textSecondary" style={styles.kind}>
          {kind && kind !== title ? kind : 'Land ownership'}
        </Text>
      </View>
      <Text variant="sheetTitle" role="heading" aria-live="polite">
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding clears the card's close button.
  heading: { gap: SPACING.xs, paddingRight: MIN_TOUCH_TARGET + SPACING.sm },
  overline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  kind: { flexShrink: 1 },
});
