import type { TrailSummary } from '@lodgepole/core/api/trails';
import { SPACING } from '@lodgepole/core/design/layout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../lib/services';
import { queueRating } from '../../lib/uploads/uploadActions';
import { useTrailUploads } from '../../lib/uploads/uploadStore';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { RatingAverage } from './RatingAverage';
import { StarPicker } from './StarPicker';
import { SyncBadge } from './SyncBadge';
import { SyncExplanation } from './SyncExplanation';

export function RatingSection({ trail }: { trail: TrailSummary }): ReactElement {
  const services = useServices();
  const ownRating = useTrailUploads(trail.id).find((upload) => upload.kind === 'rating');
  const { ratingAvg, ratingCount } = trail;

  function rateTrail(stars: number): void {
    services.haptics.playEffect('selection');
    void queueRating(services, trail.id, stars);
  }

  return (
    <Section title="Rating" caption={ratingAvg === null ? 'No ratings yet' : undefined}>
      <Card testID="rating">
        {ratingAvg !== null && (
          <>
            <RatingAverage ratingAvg={ratingAvg} ratingCount={ratingCount} />
            <Divider />
          </>
        )}
        <View>
          <View style={styles.header}>
            <Text variant="bodySmall" weight="semibold">
              {ownRating ? 'Your rating' : 'Rate this trail'}
            </Text>
            {ownRating && <SyncBadge syncState={ownRating.syncState} />}
          </View>
          <StarPicker stars={ownRating?.stars ?? 0} onChange={rateTrail} />
          {ownRating && (
            <SyncExplanation upload={ownRating} onRetry={() => rateTrail(ownRating.stars)} />
          )}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
