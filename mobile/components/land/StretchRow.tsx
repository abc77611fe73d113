import type { LandStretch } from '@lodgepole/core/api/land';
import { SPACING } from '@lodgepole/core/design/layout';
import { getStretchLengthM } from '@lodgepole/core/land/stretches';
import { formatStretchLength } from '@lodgepole/core/land/stretchWarnings';
import { describeAccess, getOwnershipTitle } from '@lodgepole/core/land/wording';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUnits } from '../../lib/settings/settingsStore';
import { Text } from '../ui/Text';
import { useIsTextLarge } from '../ui/textScale';
import { OwnershipSwatch } from './Swatch';

const WARNING_COLORS = {
  private: 'errorText',
  closed: 'errorText',
  no_record: 'warningText',
} as const;

function getAccessLabel({ status, parcel }: LandStretch): string {
  if (parcel) return describeAccess(parcel).headline;
  return status === 'no_record' ? 'May be private' : 'Access unknown';
}

export function StretchRow({ stretch }: { stretch: LandStretch }): ReactElement {
  const { startM, warning } = stretch;
  const units = useUnits();
  const isTextLarge = useIsTextLarge();
  const start = startM === 0 ? 'from the start' : `after ${formatStretchLength(startM, units)}`;
  return (
    <View accessible testID="land-stretch" style={[styles.row, isTextLarge && styles.column]}>
      <OwnershipSwatch ownership={stretch} />
      <View style={!isTextLarge && styles.text}>
        <Text variant="bodySmall" weight="medium">
          {getOwnershipTitle(stretch)}
        </Text>
        <Text variant="footnote" color={warning ? WARNING_COLORS[warning] : 'textMuted'}>
          {getAccessLabel(stretch)} · {start}
        </Text>
      </View>
      <Text variant="bodySmall" weight="semibold" isTabular>
        {formatStretchLength(getStretchLengthM(stretch), units)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  column: { flexDirection: 'column', alignItems: 'flex-start', gap: SPACING.xs },
  text: { flex: 1 },
});
