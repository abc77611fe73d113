import type { TrailSummary } from '@lodgepole/core/api/trails';
import { SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatTrailArea, ROUTE_TYPE_LABELS } from '../../lib/trails/trailLabels';
import { Icon } from '../ui/Icon';
import { PageHeader } from '../ui/PageHeader';
import { Text } from '../ui/Text';
import { DifficultyLabel } from './DifficultyLabel';
import { RatingLabel } from './RatingLabel';
import { ROUTE_TYPE_ICONS } from './routeTypeIcons';

/** A longer name would take three lines at the page title's size. */
const MAX_LARGE_NAME_LENGTH = 36;

export function TrailHeading({ trail }: { trail: TrailSummary }): ReactElement {
  return (
    <View style={styles.heading}>
      <PageHeader
        overline={formatTrailArea(trail)}
        title={trail.name}
        variant={trail.name.length > MAX_LARGE_NAME_LENGTH ? 'sheetTitle' : 'pageTitle'}
      />
      <View style={styles.labels}>
        <DifficultyLabel trail={trail} />
        <RatingLabel trail={trail} hasCount />
        <View style={styles.routeType}>
          <Icon name={ROUTE_TYPE_ICONS[trail.routeType]} size={16} color="textSecondary" />
          <Text variant="footnote" weight="medium" color="textSecondary">
            {ROUTE_TYPE_LABELS[trail.routeType]}
          </Text>
        </View>
        {trail.trailNumber !== null && (
          <Text variant="footnote" color="textMuted">
            No. {trail.trailNumber}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 6, paddingTop: SPACING.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  routeType: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
