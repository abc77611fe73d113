import { RADIUS, SPACING } from '@lodgepole/core/design/layout';
import { getCompassDirection } from '@lodgepole/core/geo/bearing';
import { capitalize } from 'es-toolkit';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getPhotoDataUri } from '../../lib/companion/usePhotoPicker';
import type { PickedPhoto } from '../../lib/platform/camera';
import { createStyleHook } from '../../lib/theme/theme';
import { Icon } from '../ui/Icon';
import { ScreenContent } from '../ui/Screen';
import { Text } from '../ui/Text';
import { CompactTextScale } from '../ui/textScale';
import { Touchable } from '../ui/Touchable';

/** The headings as they lie on a compass rose. Null is its center. */
const HEADING_ROWS = [
  [315, 0, 45],
  [270, null, 90],
  [225, 180, 135],
];

interface DirectionStepProps {
  photo: PickedPhoto;
  onSelect: (headingDeg: number) => void;
}

export function DirectionStep({ photo, onSelect }: DirectionStepProps): ReactElement {
  const styles = useStyles();

  function renderCell(headingDeg: number | null): ReactElement {
    if (headingDeg === null) {
      return (
        <View key="center" style={styles.cell}>
          <Icon name="compass-outline" size={36} color="accentText" />
        </View>
      );
    }
    return (
      <Touchable
        key={headingDeg}
        onPress={() => onSelect(headingDeg)}
        style={[styles.cell, styles.button]}
      >
        <CompactTextScale>
          <Text variant="sectionTitle">{capitalize(getCompassDirection(headingDeg))}</Text>
        </CompactTextScale>
      </Touchable>
    );
  }

  return (
    <ScreenContent>
      <Image
        source={getPhotoDataUri(photo)}
        accessibilityLabel="Your photo"
        cachePolicy="none"
        style={styles.photo}
      />
      <View>
        <Text variant="cardTitle" role="heading">
          Which way were you facing?
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          Roughly is fine. The photo must be from where you are now.
        </Text>
      </View>
      <View style={styles.grid}>
        {HEADING_ROWS.map((row, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {row.map(renderCell)}
          </View>
        ))}
      </View>
    </ScreenContent>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  photo: { aspectRatio: 16 / 9, borderRadius: RADIUS.card },
  grid: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  cell: { flex: 1, minHeight: 68, alignItems: 'center', justifyContent: 'center' },
  button: {
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
}));
