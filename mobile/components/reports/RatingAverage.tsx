import { MAX_STARS } from '@lodgepole/core/api/ratings';
import { SPACING } from '@lodgepole/core/design/layout';
import { formatNumber } from '@lodgepole/core/units/quantity';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

interface RatingAverageProps {
  ratingAvg: number;
  ratingCount: number;
}

/** Rounds `fillFraction` to the nearest half star. */
function getStarIcon(fillFraction: number): IconName {
  if (fillFraction >= 0.75) return 'star';
  return fillFraction >= 0.25 ? 'star-half' : 'star-outline';
}

export function RatingAverage({ ratingAvg, ratingCount }: RatingAverageProps): ReactElement {
  const average = formatNumber(ratingAvg, 1);
  const countLabel = ratingCount === 1 ? '1 rating' : `${formatNumber(ratingCount)} ratings`;
  return (
    <View
      accessible
      role="img"
      aria-label={`Average ${average} from ${countLabel}`}
      style={styles.average}
    >
      <Text variant="heroTitle">{average}</Text>
      <View style={styles.details}>
        <View style={styles.stars}>
          {range(MAX_STARS).map((index) => (
            <Icon key={index} name={getStarIcon(ratingAvg - index)} size={15} color="accentText" />
          ))}
        </View>
        <Text variant="footnote" color="textMuted">
          {countLabel}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  average: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  details: { flex: 1, gap: 2, paddingTop: SPACING.xs },
  stars: { flexDirection: 'row', gap: 2 },
});
