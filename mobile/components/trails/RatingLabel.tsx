import type { TrailSummary } from '@lodgepole/core/api/trails';
import { formatNumber } from '@lodgepole/core/units/quantity';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface RatingLabelProps {
  trail: TrailSummary;
  hasCount?: boolean;
}

/** Renders nothing for a trail with no ratings. */
export function RatingLabel({ trail, hasCount = false }: RatingLabelProps): ReactElement | null {
  if (trail.ratingAvg === null) return null;
  const average = formatNumber(trail.ratingAvg, 1);
  return (
    <View accessible role="img" aria-label={`Rated ${average} out of 5`} style={styles.label}>
      <Icon name="star" size={13} color="accentText" />
      <Text variant="footnote" weight="semibold">
        {average}
      </Text>
      {hasCount && (
        <Text variant="footnote" color="textMuted">
          ({formatNumber(trail.ratingCount)})
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ label: { flexDirection: 'row', alignItems: 'center', gap: 3 } });
